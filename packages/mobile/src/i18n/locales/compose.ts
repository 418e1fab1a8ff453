const en = {};

const fr: typeof en = {};

export const compose = { en, fr };
