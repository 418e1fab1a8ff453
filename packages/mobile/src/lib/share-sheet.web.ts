import type { ShareSheet } from './share-sheet.types';

const DOWNLOAD_LINK_LIFE_MS = 60_000;

function download(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_LINK_LIFE_MS);
}

/** The browser's own sheet where it has one, and a download elsewhere. */
export function createShareSheet(): ShareSheet {
  return async ({ name, mimeType, bytes }) => {
    const file = new File([bytes], name, { type: mimeType });
    if (!navigator.canShare?.({ files: [file] })) return download(file);
    await navigator.share({ files: [file] }).catch((error: Error) => {
      // Browsers refuse the sheet when the file took too long to make after the tap.
      if (error.name !== 'AbortError') download(file);
    });
  };
}
