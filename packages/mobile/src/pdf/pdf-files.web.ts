import type { PdfFiles } from './types';

/** A browser may be on a shared computer, so it holds PDFs in memory only. */
export function createPdfFiles(): PdfFiles {
  const pdfs = new Map<string, ArrayBuffer>();
  return {
    read: async (documentId) => pdfs.get(documentId) ?? null,
    write: async (documentId, pdf) => void pdfs.set(documentId, pdf),
  };
}
