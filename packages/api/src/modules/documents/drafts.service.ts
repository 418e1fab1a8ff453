import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import {
  inheritedFields,
  relatedAs,
  resolveSettings,
  type BillingDocument,
  type DocumentInput,
  type DocumentUpdate,
} from '@saybill/shared';
import { ApiError, type Owner } from '../../common/index.ts';
import { IS_RETIRED, retiredIdRefusal, retireId } from '../../common/records/deleted-ids.ts';
import { violatedConstraint } from '../../database/errors.ts';
import { queryPrepared } from '../../database/prepared.ts';
import { BooksService } from './books.service.ts';
import type { Books } from './books.ts';
import { copyOf } from './copies.ts';
import { DocumentEntity } from './document.entity.ts';
import { insertDraft, replaceDraft, type DraftContent } from './draft-writes.ts';
import { fitPart } from './parts.ts';
import { conflict, isStale, requireAllowed, requireEditable, requireRevision } from './refusals.ts';

function contentOf(books: Books, input: DocumentInput, stored?: BillingDocument): DraftContent {
  const { profile, today } = books;
  const { type, lines } = input;
  return { ...resolveSettings(input, { profile, today, stored }), type, lines };
}

function holds(record: object | undefined, fields: object): boolean {
  return isDeepStrictEqual({ ...record, ...fields }, record);
}

function isStored({ lines, ...settings }: DraftContent, stored: BillingDocument): boolean {
  return (
    holds(stored, settings) &&
    lines.length === stored.lines.length &&
    // The server may have replaced either id.
    lines.every(({ id, service_id, ...line }, index) => holds(stored.lines[index], line))
  );
}

function requireLinksKept(content: DraftContent, stored?: BillingDocument): void {
  // A credit note is only ever made from its invoice.
  if (content.type === 'credit_note' && stored?.type !== 'credit_note') {
    throw ApiError.invalid({ type: 'invalid' });
  }
  const changed = stored && inheritedFields(stored).find((name) => content[name] !== stored[name]);
  if (changed) throw ApiError.invalid({ [changed]: 'invalid' });
}

/** Whether an earlier request made this document. Refuses one that has been deleted since. */
async function wasCreated(books: Books, id: string): Promise<boolean> {
  const [found] = await queryPrepared<{ stored: boolean; retired: boolean }>(
    books.manager,
    `SELECT EXISTS (SELECT FROM documents WHERE owner_id = $1 AND id = $2) AS stored,
       ${IS_RETIRED} AS retired`,
    [books.ownerId, id],
  );
  if (found?.stored) return true;
  if (found?.retired) throw retiredIdRefusal();
  return false;
}

/** Leaving these two checks to the database saves a query on every save, and cannot race. */
function explainConstraint(error: unknown): never {
  const constraint = violatedConstraint(error);
  if (constraint === 'documents_pkey') throw conflict('id_taken');
  if (constraint !== 'documents_client_fk') throw error;
  throw new ApiError(404, 'unknown_client', 'There is no such client.');
}

@Injectable()
export class DraftsService {
  constructor(private readonly books: BooksService) {}

  /** A repeat of the same `id` creates nothing, and gives the document as it now is. */
  create(owner: Owner, input: DocumentInput): Promise<BillingDocument> {
    const { id } = input;
    return this.books
      .open(owner, async (books) => {
        if (id && (await wasCreated(books, id))) return books.get(id);
        const content = contentOf(books, input);
        requireLinksKept(content);
        return insertDraft(books, content, id);
      })
      .catch(explainConstraint);
  }

  update(owner: Owner, id: string, input: DocumentUpdate): Promise<BillingDocument> {
    return this.books
      .change(owner, id, async (books, stored) => {
        const content = contentOf(books, { ...input, type: input.type ?? stored.type }, stored);
        // A repeat of the write that already won, whose reply was lost.
        if (isStale(stored, input.revision) && isStored(content, stored)) return;
        requireEditable(stored);
        requireRevision(stored, input.revision);
        requireLinksKept(content, stored);
        const pinned_vat = await fitPart(books, stored, content);
        await replaceDraft(books, stored, {
          ...content,
          pinned_vat,
          deductions: stored.deductions,
        });
      })
      .catch(explainConstraint);
  }

  duplicate(owner: Owner, id: string): Promise<BillingDocument> {
    return this.books.open(owner, async (books) => {
      const source = await books.get(id);
      requireAllowed('duplicate', source, books.today);
      // A second invoice bills other work, done on another day.
      const changes = source.type === 'invoice' ? { supply_date: null } : {};
      return insertDraft(books, copyOf(books, source, changes));
    });
  }

  remove(owner: Owner, id: string, revision?: number): Promise<void> {
    return this.books.open(owner, async (books) => {
      const draft = await books.get(id);
      requireEditable(draft);
      requireRevision(draft, revision);
      if (draft.source_quote_id !== null && !draft.is_deposit) {
        // The quote is free again, or goes back to the invoice that this draft was to replace.
        const final_invoice_id = relatedAs('replaces', draft)?.id ?? null;
        await books.update(await books.get(draft.source_quote_id), { final_invoice_id });
      }
      await books.manager.delete(DocumentEntity, { owner_id: owner.id, id });
      await retireId(books.manager, owner.id, id);
      await books.touchRelated(draft);
    });
  }
}
