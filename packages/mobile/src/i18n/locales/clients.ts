const en = {};

const fr: typeof en = {};

export const clients = { en, fr };
