import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  computeTotals,
  draftProblems,
  isEditable,
  relatedAs,
  type BillingDocument,
  type DocumentSettings,
  type LineInput,
  type Priced,
} from '@saybill/shared';
import { ApiError } from '../../common/index.ts';
import { insertRows } from '../../database/json-rows.ts';
import type { Books } from './books.ts';
import { deductionsOf } from './deposits.ts';
import { DocumentEntity } from './document.entity.ts';
import { paidEarlier } from './earlier-versions.ts';
import { writeLines } from './line-writes.ts';

type Amounts = Pick<
  DocumentEntity,
  'vat_breakdown' | 'subtotal_cents' | 'vat_cents' | 'total_cents'
>;

export type DraftContent = DocumentSettings &
  Pick<DocumentEntity, 'type' | 'valid_until'> &
  Partial<Pick<DocumentEntity, 'deductions' | 'pinned_vat'>> & { lines: LineInput[] };

export type DraftLinks = Partial<
  Pick<DocumentEntity, 'is_deposit' | 'source_quote_id' | 'credited_invoice_id' | 'replaces_id'>
>;

function checkedAmounts(draft: Priced & DocumentSettings): Amounts {
  const totals = computeTotals(draft);
  const problems = draftProblems(draft, totals);
  if (Object.keys(problems).length > 0) throw ApiError.invalid(problems);
  const { vat_breakdown, subtotal_cents, vat_cents, total_cents } = totals;
  return { vat_breakdown, subtotal_cents, vat_cents, total_cents };
}

export async function insertDraft(
  books: Books,
  draft: DraftContent & DraftLinks,
  id: string = randomUUID(),
): Promise<BillingDocument> {
  const { lines, ...columns } = draft;
  const row = {
    ...columns,
    ...checkedAmounts(draft),
    prepaid_cents: await paidEarlier(books, draft.replaces_id, draft),
    id,
    owner_id: books.ownerId,
    created_at: books.now,
    updated_at: books.now,
  };
  await insertRows<DocumentEntity>(books.manager, DocumentEntity, [row]);
  await writeLines(books, id, lines);
  const document = await books.get(id);
  await books.touchRelated(document);
  return document;
}

export async function replaceDraft(
  books: Books,
  stored: BillingDocument,
  draft: DraftContent,
): Promise<void> {
  const { lines, ...columns } = draft;
  const prepaid_cents = await paidEarlier(books, relatedAs('replaces', stored)?.id, draft);
  await books.revise(stored, { ...columns, ...checkedAmounts(draft), prepaid_cents });
  await writeLines(books, stored.id, lines);
}

/** Keeps a final invoice in step with its deposits for as long as it has no number. */
export async function refreshDeductions(books: Books, id: string): Promise<void> {
  const invoice = await books.get(id);
  if (!isEditable(invoice) || invoice.is_deposit || invoice.source_quote_id === null) return;
  const deductions = await deductionsOf(books, invoice.source_quote_id);
  if (isDeepStrictEqual(deductions, invoice.deductions)) return;
  await books.revise(invoice, { deductions, ...checkedAmounts({ ...invoice, deductions }) });
}
