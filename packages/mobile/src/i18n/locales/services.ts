const en = {};

const fr: typeof en = {};

export const services = { en, fr };
