const en = {};

const fr: typeof en = {};

export const payments = { en, fr };
