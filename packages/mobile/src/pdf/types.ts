import type { Printable } from '@saybill/shared';

export interface Printer {
  toPdf: (printable: Printable) => Promise<ArrayBuffer>;
  /** Only on a printer that needs the server for a PDF: its way to paper while offline. */
  openPrintDialog?: (printable: Printable) => Promise<void>;
}

/** The PDFs of sent documents, by document id. They never change, so a copy is never stale. */
export interface PdfFiles {
  read: (documentId: string) => Promise<ArrayBuffer | null>;
  write: (documentId: string, pdf: ArrayBuffer) => Promise<void>;
}
