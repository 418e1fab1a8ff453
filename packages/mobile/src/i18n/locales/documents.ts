const en = {};

const fr: typeof en = {};

export const documents = { en, fr };
