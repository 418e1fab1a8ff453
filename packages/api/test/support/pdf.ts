import jsQR from 'jsqr';
import { getDocument, type PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

async function reading<Result>(
  bytes: Uint8Array,
  read: (pdf: PDFDocumentProxy) => Promise<Result>,
) {
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  try {
    return await read(pdf);
  } finally {
    await pdf.destroy();
  }
}

/** Each page's size, pieces of text, and whole text with every run of spaces as one space. */
export function pdfPages(bytes: Uint8Array) {
  return reading(bytes, (pdf) =>
    Promise.all(
      Array.from({ length: pdf.numPages }, async (_, index) => {
        const page = await pdf.getPage(index + 1);
        const items = (await page.getTextContent()).items.filter((item) => 'str' in item);
        const text = items.map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str)).join('');
        return {
          width: page.view[2],
          height: page.view[3],
          text: text.replace(/\s+/g, ' '),
          pieces: items
            .filter(({ str }) => str.trim())
            .map(({ str, width, transform: [, , , , x, y] }) => ({ text: str, x, y, width })),
        };
      }),
    ),
  );
}

export async function pdfText(bytes: Uint8Array) {
  return (await pdfPages(bytes)).map(({ text }) => text).join(' ');
}

/** Draws the last page, and reads its QR code as a camera would. */
export function scanQrCode(bytes: Uint8Array) {
  return reading(bytes, async (pdf) => {
    const page = await pdf.getPage(pdf.numPages);
    const viewport = page.getViewport({ scale: 3 });
    const { canvas, context } = pdf.canvasFactory.create(viewport.width, viewport.height);
    await page.render({ canvasContext: context, viewport }).promise;
    const { data, width, height } = context.getImageData(0, 0, canvas.width, canvas.height);
    return jsQR(data, width, height)?.data ?? null;
  });
}

export function attachedText(bytes: Uint8Array, name: string) {
  return reading(bytes, async (pdf) =>
    Buffer.from((await pdf.getAttachments())[name].content).toString(),
  );
}
