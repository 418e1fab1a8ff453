const en = {};

const fr: typeof en = {};

export const overview = { en, fr };
