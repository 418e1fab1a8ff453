const en = {};

const fr: typeof en = {};

export const auth = { en, fr };
