import { LIMITS } from '@saybill/shared';
import { imageSize } from 'image-size';
import { ApiError } from '../../common/index.ts';
import type { LogoEntity } from './logo.entity.ts';

/** A small file can unpack into a picture that exhausts a phone's memory. */
const MAX_SIDE_PX = 4096;

// The end marker tells a whole file from a cut one, which would print as half a logo.
const FORMATS = [
  { media_type: 'image/png', start: '89504e470d0a1a0a', end: '49454e44ae426082' },
  { media_type: 'image/jpeg', start: 'ffd8ff', end: 'ffd9' },
];

function hasPrintableSize(content: Buffer): boolean {
  try {
    const { width, height } = imageSize(content);
    return [width, height].every((side) => side >= 1 && side <= MAX_SIDE_PX);
  } catch {
    return false;
  }
}

/** The bytes decide what the picture is, not the type that the data URI claims. */
export function readLogo(dataUri: string): Pick<LogoEntity, 'media_type' | 'content'> {
  const content = Buffer.from(dataUri.slice(dataUri.indexOf(',') + 1), 'base64');
  const format = FORMATS.find(
    ({ start, end }) => content.indexOf(start, 0, 'hex') === 0 && content.includes(end, 0, 'hex'),
  );
  if (format && content.length <= LIMITS.maxLogoBytes && hasPrintableSize(content)) {
    return { media_type: format.media_type, content };
  }
  const limits = `${LIMITS.maxLogoBytes / 1024} kB and ${MAX_SIDE_PX} pixels a side`;
  throw new ApiError(400, 'invalid_logo', `A logo is a whole PNG or JPEG of at most ${limits}.`);
}
