const en = {};

const fr: typeof en = {};

export const sync = { en, fr };
