import { resolveSettings, type BillingDocument, type DocumentSettings } from '@saybill/shared';
import type { Books } from './books.ts';
import type { DraftContent } from './draft-writes.ts';

/** The content of a new draft made from another document, dated today. */
export function copyOf(
  books: Books,
  source: BillingDocument,
  changes: Partial<DocumentSettings & Pick<BillingDocument, 'type'>> = {},
): DraftContent {
  const { profile, today } = books;
  const type = changes.type ?? source.type;
  // Whatever the AI guessed on a numbered document, its user has since vouched for.
  const isVouchedFor = source.number !== null;
  const flags = isVouchedFor ? [] : source.flags;
  return {
    ...resolveSettings(
      { flags, ...changes, type, issue_date: today },
      { profile, today, stored: source },
    ),
    type,
    lines: source.lines.map(({ id, document_id, position, ...line }) =>
      isVouchedFor ? { ...line, ai_flagged: false, flags: [] } : line,
    ),
  };
}
