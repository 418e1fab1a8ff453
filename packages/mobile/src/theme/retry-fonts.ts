import Ionicons from '@expo/vector-icons/Ionicons';
import { fontAssets } from './fonts';

const RETRY_MS = 3000;

/** A browser gives up on a font after one failed download, which would leave every icon a box. */
export function retryFailedFonts(): void {
  const addresses: Record<string, unknown> = { ...fontAssets, ...Ionicons.font };

  function retry(failed: FontFace): void {
    const font = new FontFace(failed.family, `url("${String(addresses[failed.family])}")`);
    document.fonts.delete(failed);
    document.fonts.add(font);
    // Another failure raises another event.
    font.load().catch(() => undefined);
  }

  document.fonts.addEventListener('loadingerror', ({ fontfaces }) => {
    setTimeout(() => fontfaces.forEach(retry), RETRY_MS);
  });
}
