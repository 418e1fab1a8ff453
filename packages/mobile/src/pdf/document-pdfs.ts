import {
  documentLanguage,
  printedTitle,
  type BillingDocument,
  type Printable,
} from '@saybill/shared';
import type { onlineManager } from '@tanstack/react-query';
import { hasCode, isOutOfReach } from '@/api/api-error';
import type { PdfsApi } from '@/api/endpoints/pdfs';
import type { SharedFile } from '@/lib/share-sheet.types';
import type { PdfFiles, Printer } from './types';

/** A whole document with both parties: the frozen ones once it is numbered, else today's. */
export interface Addressed extends Printable {
  document: BillingDocument;
}

interface PdfSources {
  printer: Printer;
  files: PdfFiles;
  server: PdfsApi;
  loadLogo: (logoId: string | null) => Promise<string | null>;
  connection: Pick<typeof onlineManager, 'isOnline' | 'subscribe'>;
}

export function addressed(
  document: BillingDocument,
  current: Pick<Printable, 'seller' | 'buyer'>,
): Addressed {
  return {
    document,
    seller: document.seller ?? current.seller,
    buyer: document.buyer ?? current.buyer,
  };
}

/** An undelivered number may still go to another document, so it must not leave the app unrecorded. */
export function withoutUnsentNumber(subject: Addressed): Addressed {
  const { document } = subject;
  return document.status === 'draft'
    ? { ...subject, document: { ...document, number: null } }
    : subject;
}

export function pdfFile(subject: Printable, bytes: ArrayBuffer): SharedFile {
  const name = subject.document.number ?? printedTitle(subject.document, documentLanguage(subject));
  return { name: `${name.replace(/[^\w-]/g, '-')}.pdf`, mimeType: 'application/pdf', bytes };
}

/** Where a document's PDF comes from: this device's files, the server, or the printer. */
export class DocumentPdfs {
  private readonly sources: PdfSources;

  constructor(sources: PdfSources) {
    this.sources = sources;
  }

  get printsOffline(): boolean {
    return this.sources.printer.openPrintDialog === undefined;
  }

  async print(subject: Printable): Promise<ArrayBuffer> {
    return this.sources.printer.toPdf(await this.withLogo(subject));
  }

  async openPrintDialog(subject: Addressed): Promise<void> {
    await this.sources.printer.openPrintDialog?.(await this.withLogo(withoutUnsentNumber(subject)));
  }

  /** A draft as it stands. A sent document as the client got it, or failing that, a reprint. */
  async get(subject: Addressed): Promise<ArrayBuffer> {
    const { id, status } = subject.document;
    if (status === 'draft') return this.print(subject);
    return (await this.sources.files.read(id)) ?? (await this.download(id)) ?? this.print(subject);
  }

  async keep(documentId: string, pdf: ArrayBuffer): Promise<void> {
    // The server has the original, so a full disk costs only the offline copy.
    await this.sources.files.write(documentId, pdf).catch(() => undefined);
  }

  async withLogo(subject: Printable): Promise<Printable> {
    const logo = await this.sources.loadLogo(subject.seller.logo_id).catch((error: unknown) => {
      // Only the current logo is on the device, and an offline reprint may be from before it.
      if (this.sources.connection.isOnline()) throw error;
      return null;
    });
    return { ...subject, logo };
  }

  private async download(documentId: string): Promise<ArrayBuffer | null> {
    const { connection, server } = this.sources;
    if (!connection.isOnline()) return null;
    // A dead signal is noticed long before a file's download would time out.
    const request = new AbortController();
    const stopWatching = connection.subscribe(() => request.abort());
    try {
      const pdf = await server.download(documentId, { signal: request.signal });
      await this.keep(documentId, pdf);
      return pdf;
    } catch (error) {
      if (isOutOfReach(error) || hasCode(error, 'cancelled')) return null;
      throw error;
    } finally {
      stopWatching();
    }
  }
}
