import { colorString, PDFDocument, StandardFonts } from '@cantoo/pdf-lib';
import type { Printable } from '@saybill/shared';
import { footerWords, PAGE } from '@saybill/shared/template';

/** Writes the document's name and n/N in each page's bottom margin, as the template's CSS would. */
export async function stampFooters(pdf: ArrayBuffer, printable: Printable): Promise<ArrayBuffer> {
  const { name, pageLabel } = footerWords(printable);
  const { margins, footer } = PAGE;
  const document = await PDFDocument.load(new Uint8Array(pdf), { updateMetadata: false });
  const font = await document.embedFont(StandardFonts.Helvetica);
  const line = {
    font,
    size: footer.size,
    color: colorString(footer.color).rgb,
    y: (margins.bottom - font.heightAtSize(footer.size, { descender: false })) / 2,
  };

  const pages = document.getPages();
  for (const [index, page] of pages.entries()) {
    const count = `${pageLabel} ${index + 1}/${pages.length}`;
    const countWidth = font.widthOfTextAtSize(count, footer.size);
    page.drawText(name, { ...line, x: margins.left });
    page.drawText(count, { ...line, x: page.getWidth() - margins.right - countWidth });
  }
  return new Uint8Array(await document.save()).buffer;
}
