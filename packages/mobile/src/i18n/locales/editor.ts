const en = {};

const fr: typeof en = {};

export const editor = { en, fr };
