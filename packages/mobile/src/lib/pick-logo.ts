import { logoDataUriField } from '@saybill/shared';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';

/** Longest sides to try. The first prints sharply; at the last, even a noisy PNG fits the limit. */
const SIDES = [800, 480, 256];

async function encode(
  { uri, width, height, mimeType }: ImagePickerAsset,
  side: number,
): Promise<string> {
  // PNG keeps a transparent background, which a JPEG never has.
  const format = mimeType === 'image/jpeg' ? SaveFormat.JPEG : SaveFormat.PNG;
  const picture = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > side)
    picture.resize(width > height ? { width: side } : { height: side });
  const rendered = await picture.renderAsync();
  const { base64 } = await rendered.saveAsync({ format, compress: 0.9, base64: true });
  return `data:image/${format};base64,${base64 ?? ''}`;
}

/** Gives the chosen picture as a data URI that the server accepts, or null if the user cancels. */
export async function pickLogo(): Promise<string | null> {
  // The system's photo picker needs no permission.
  const asset = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
  if (!asset) return null;

  for (const side of SIDES) {
    const dataUri = await encode(asset, side);
    if (logoDataUriField.safeParse(dataUri).success) return dataUri;
  }
  throw new Error('The picture could not be made into a logo.');
}
