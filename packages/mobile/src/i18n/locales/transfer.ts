const en = {};

const fr: typeof en = {};

export const transfer = { en, fr };
