const en = {};

const fr: typeof en = {};

export const profile = { en, fr };
