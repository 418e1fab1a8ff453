import { Injectable } from '@nestjs/common';
import type { BillingDocument } from '@saybill/shared';
import { EntityManager } from 'typeorm';
import { API_PREFIX, ApiError, type Owner } from '../../common/index.ts';
import { BooksService } from '../documents/books.service.ts';
import { DocumentPdfEntity } from '../documents/document-pdf.entity.ts';
import { conflict, requireRevision } from '../documents/refusals.ts';
import { requireUnclaimed } from '../numbering/attempts.ts';

interface PdfFile {
  filename: string;
  content: Buffer;
}

/** Readers look for the end mark this far back. A file without it was cut short. */
const TRAILER_BYTES = 1024;

function isWholePdf(body: unknown): body is Buffer {
  return (
    Buffer.isBuffer(body) &&
    body.toString('latin1', 0, 5) === '%PDF-' &&
    body.subarray(-TRAILER_BYTES).includes('%%EOF')
  );
}

@Injectable()
export class StoredPdfsService {
  constructor(
    private readonly books: BooksService,
    private readonly manager: EntityManager,
  ) {}

  store(owner: Owner, id: string, content: unknown, revision?: number): Promise<BillingDocument> {
    return this.books.change(owner, id, async (books, document) => {
      if (!isWholePdf(content)) {
        throw new ApiError(400, 'invalid_pdf', 'Send a whole PDF file as application/pdf.');
      }
      if (document.status !== 'draft') throw conflict('document_locked', document);
      requireRevision(document, revision);
      // The file that is kept must be the one that is being mailed.
      await requireUnclaimed(books, document);

      const pdf = { ...books.keyOf(document), shows_number: document.number !== null, content };
      await books.manager.upsert(DocumentPdfEntity, pdf, ['document_id']);
      await books.update(document, { pdf_path: `${API_PREFIX}/documents/${id}/pdf` });
    });
  }

  /** Inside a transaction, pass its manager. */
  async find(ownerId: string, id: string, manager = this.manager): Promise<PdfFile | undefined> {
    const [file]: PdfFile[] = await manager.query(
      `SELECT coalesce(d.number, 'draft') || '.pdf' AS filename, pdf.content
       FROM documents d JOIN document_pdfs pdf ON pdf.document_id = d.id
       WHERE d.owner_id = $1 AND d.id = $2`,
      [ownerId, id],
    );
    return file;
  }
}
