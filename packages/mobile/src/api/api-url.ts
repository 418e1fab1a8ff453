// Left unset, the address is relative: the browser build talks to the server that served it.
const origin = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/(\/api\/v1)?\/*$/, '');

export const API_URL = `${origin}/api/v1`;
