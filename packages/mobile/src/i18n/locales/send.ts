const en = {};

const fr: typeof en = {};

export const send = { en, fr };
