import { formatNumber, relatedAs, searchKey, yearOf, type BillingDocument } from '@saybill/shared';
import type { Books } from '../documents/books.ts';
import { DocumentPdfEntity } from '../documents/document-pdf.entity.ts';
import { refreshDeductions } from '../documents/draft-writes.ts';
import { paidEarlier } from '../documents/earlier-versions.ts';
import { partiesOf } from '../documents/parties.ts';
import { hasAttempt } from './attempts.ts';
import { requireComplete, requireDateInOrder, requireLinksSettled } from './sendable.ts';
import { readSeries, setLastNumber } from './series.ts';

/** Checks that the draft can be sent, gives it the next number and freezes both parties. */
export async function takeNumber(
  books: Books,
  draft: BillingDocument,
  options?: { keepPdf: boolean },
): Promise<void> {
  const parties = await partiesOf(books, draft);
  const series = await readSeries(books, draft.type, yearOf(draft.issue_date));
  requireComplete({ document: draft, ...parties });
  await requireLinksSettled(books, draft);
  requireDateInOrder(draft, books.today, series.latest?.issue_date);

  const next = series.last_number + 1;
  const number = formatNumber(series.type, series.year, next);
  const search_key = searchKey(`${number} ${parties.buyer?.name}`);
  const prepaid_cents = await paidEarlier(books, relatedAs('replaces', draft)?.id, draft);
  await setLastNumber(books, series, next);
  await books.revise(draft, { number, search_key, prepaid_cents, ...parties }, options);
}

/** Leaves an ordinary draft, unless that would leave a gap or free a number that a client saw. */
export async function giveNumberBack(books: Books, document: BillingDocument): Promise<boolean> {
  if (document.status !== 'draft' || (await hasAttempt(books, document))) return false;
  const series = await readSeries(books, document.type, yearOf(document.issue_date));
  if (series.latest?.id !== document.id) return false;

  const keepPdf = await books.manager.existsBy(DocumentPdfEntity, {
    ...books.keyOf(document),
    shows_number: false,
  });
  await setLastNumber(books, series, series.last_number - 1);
  await books.revise(
    document,
    { number: null, search_key: null, seller: null, buyer: null },
    { keepPdf },
  );
  await refreshDeductions(books, document.id);
  return true;
}
