export const PNG_PIXEL = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8DwHwAFBQIAX8jx0gAAAABJRU5ErkJggg==',
  'base64',
);

export function aLogo(bytes: Buffer = PNG_PIXEL, type = 'png') {
  return { data_uri: `data:image/${type};base64,${bytes.toString('base64')}` };
}
