const en = {};

const fr: typeof en = {};

export const errors = { en, fr };
