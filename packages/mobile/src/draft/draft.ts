import {
  currencyField,
  documentTypeField,
  flagSchema,
  SUPPLY_KINDS,
  unitField,
  VAT_REGIMES,
  type Flag,
} from '@saybill/shared';
import { z } from 'zod';

// Figures are held as the text in their fields, so that a half-typed "1 25" is never lost or
// rewritten. Fields bear the names that flags use. Devices store this shape: see unfinished.store.

const draftLineSchema = z.object({
  id: z.string(),
  description: z.string(),
  quantity: z.string(),
  unit: unitField,
  unit_price: z.string(),
  /** Empty follows the document's rate. */
  vat_rate: z.string(),
  service_id: z.string().nullable(),
  source_text: z.string().nullable(),
  flags: z.array(flagSchema),
});
export type DraftLine = z.infer<typeof draftLineSchema>;

const draftClientSchema = z.object({
  id: z.string().nullable(),
  /** True while `id` is only the best match for `said`. */
  suggested: z.boolean(),
  /** Who the description named. */
  said: z.object({ name: z.string(), email: z.string().nullable() }).nullable(),
});
export type DraftClient = z.infer<typeof draftClientSchema>;

export const draftSchema = z.object({
  /** The record that this draft edits, as it was when the fields were filled. */
  saved: z.object({ id: z.string(), revision: z.int() }).nullable(),
  type: documentTypeField,
  client: draftClientSchema,
  lines: z.array(draftLineSchema),
  currency: currencyField,
  vat_rate: z.string(),
  vat_regime: z.enum(VAT_REGIMES),
  vat_reason: z.string(),
  issue_date: z.iso.date(),
  // Both terms are kept, so that switching between quote and invoice loses neither.
  validity_days: z.string(),
  due_date: z.iso.date(),
  discount: z.string(),
  discount_kind: z.enum(['percent', 'amount']),
  supply_date: z.iso.date().nullable(),
  supply_kind: z.enum(SUPPLY_KINDS).nullable(),
  work_site: z.string(),
  order_number: z.string(),
  notes: z.string(),
  ai_source_text: z.string().nullable(),
  flags: z.array(flagSchema),
});
export type Draft = z.infer<typeof draftSchema>;

export const NO_CLIENT: DraftClient = { id: null, suggested: false, said: null };

/** A line that was added and never filled in. Saving leaves it out instead of complaining. */
export function isBlank(line: DraftLine): boolean {
  const typed = line.description + line.unit_price + line.vat_rate;
  return typed.trim() === '' && ['', '1'].includes(line.quantity.trim());
}

export function chargesVat(draft: Pick<Draft, 'vat_regime'>): boolean {
  return draft.vat_regime === 'standard';
}

/** A flag on a field that this draft doesn't use could be neither seen nor cleared. */
export function flagsInUse(
  flags: readonly Flag[],
  draft: Pick<Draft, 'type' | 'vat_regime'>,
): Flag[] {
  return flags.filter(({ field }) => {
    if (field === 'vat_rate') return chargesVat(draft);
    if (field === 'validity_days') return draft.type === 'quote';
    return field !== 'due_date' || draft.type === 'invoice';
  });
}

/** Where the editor shows one of the document's own flags. */
export function placeOfFlag({ field }: Flag): keyof Draft {
  if (field === 'client_name' || field === 'client_email') return 'client';
  return field === 'vat_rate' || field === 'validity_days' || field === 'due_date'
    ? field
    : 'lines';
}

/** A line id or field name for each flag that is left, from the top of the editor down. */
export function flaggedPlaces(draft: Draft): string[] {
  const own = flagsInUse(draft.flags, draft).map(placeOfFlag);
  return [
    ...own.filter((place) => place === 'client'),
    ...own.filter((place) => place === 'lines'),
    ...draft.lines.flatMap((line) => flagsInUse(line.flags, draft).map(() => line.id)),
    ...own.filter((place) => place !== 'client' && place !== 'lines'),
  ];
}
