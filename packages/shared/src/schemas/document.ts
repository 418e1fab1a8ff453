import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { buyerSchema } from './client.ts';
import {
  basisPointsField,
  centsField,
  currencyField,
  dayField,
  idField,
  nullableText,
  pageQuerySchema,
  positiveCentsField,
  quantityField,
  recordFields,
  replayFields,
  requiredText,
  timestampField,
  unitField,
  validityDaysField,
  VAT_REGIMES,
} from './fields.ts';
import { flagsField } from './flags.ts';
import { paymentSchema } from './payment.ts';
import { sellerSchema } from './profile.ts';

export const DOCUMENT_TYPES = ['quote', 'invoice', 'credit_note'] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

/** `expired` is never stored: it is how a sent quote reads after its last valid day. */
export const DOCUMENT_STATUSES = [
  'draft',
  'sent',
  'accepted',
  'declined',
  'expired',
  'paid',
] as const;
export type DocumentStatus = (typeof DOCUMENT_STATUSES)[number];

export const SUPPLY_KINDS = ['services', 'goods', 'both'] as const;
export type SupplyKind = (typeof SUPPLY_KINDS)[number];

export const documentTypeField = z.enum(DOCUMENT_TYPES);
const documentStatusField = z.enum(DOCUMENT_STATUSES);

export const lineInputSchema = z.object({
  id: idField.optional(),
  description: requiredText(LIMITS.maxLineChars),
  quantity: quantityField,
  unit: unitField,
  unit_price_cents: centsField,
  /** Null follows the document's rate. */
  vat_bp: basisPointsField.nullable().default(null),
  service_id: idField.nullable().default(null),
  ai_flagged: z.boolean().default(false),
  flags: flagsField.default([]),
  /** The user's words that the AI made this line from. */
  source_text: nullableText(LIMITS.maxDescriptionChars).default(null),
});
export type LineInput = z.infer<typeof lineInputSchema>;

export const lineSchema = lineInputSchema.extend({
  id: idField,
  document_id: idField,
  position: z.int(),
});
export type Line = z.infer<typeof lineSchema>;

/** A part of an amount: a discount (before VAT), or a deposit or credit (VAT included). */
export const portionSchema = z.union([
  z.strictObject({ percent_bp: basisPointsField.min(1, 'must_be_positive') }),
  z.strictObject({ amount_cents: positiveCentsField }),
]);
export type Portion = z.infer<typeof portionSchema>;

/** Made by the app, so that a repeated request makes one draft. */
const partId = { id: idField.optional() };
const [percentage, amount] = portionSchema.options;

export const depositRequestSchema = z.union([percentage.extend(partId), amount.extend(partId)]);
export type DepositRequest = z.infer<typeof depositRequestSchema>;

/** No body, or one without a portion, asks for all that is left to credit. */
export const creditRequestSchema = z
  .union([...depositRequestSchema.options, z.strictObject(partId)])
  .default({});
export type CreditRequest = z.infer<typeof creditRequestSchema>;

export const rateTotalSchema = z.object({
  vat_bp: basisPointsField,
  net_cents: z.int(),
  vat_cents: z.int(),
});
export type RateTotal = z.infer<typeof rateTotalSchema>;

/** A deposit invoice, net of its credit notes, that a final invoice subtracts. */
export const deductionSchema = z.object({
  document_id: idField,
  number: requiredText(40),
  issue_date: dayField,
  rates: z.array(rateTotalSchema),
});
export type Deduction = z.infer<typeof deductionSchema>;

const settings = z.object({
  client_id: idField.nullable(),
  issue_date: dayField,
  validity_days: validityDaysField.nullable(),
  due_date: dayField.nullable(),
  vat_bp: basisPointsField,
  currency: currencyField,
  notes: nullableText(LIMITS.maxNotesChars),
  ai_source_text: nullableText(LIMITS.maxDescriptionChars),
  flags: flagsField,
  vat_regime: z.enum(VAT_REGIMES),
  vat_reason: nullableText(300),
  discount: portionSchema.nullable(),
  supply_date: dayField.nullable(),
  supply_kind: z.enum(SUPPLY_KINDS).nullable(),
  work_site: nullableText(LIMITS.maxAddressChars),
  order_number: nullableText(60),
});
export type DocumentSettings = z.infer<typeof settings>;

/** A setting that is left out keeps its stored value, or takes the profile's on a new draft. */
export const documentInputSchema = z.object({
  ...replayFields,
  ...settings.partial().shape,
  type: documentTypeField,
  client_id: settings.shape.client_id.default(null),
  notes: settings.shape.notes.default(null),
  lines: z.array(lineInputSchema).max(LIMITS.maxLines, 'too_many_lines').default([]),
});
export type DocumentInput = z.infer<typeof documentInputSchema>;

export const documentUpdateSchema = documentInputSchema.partial({ type: true });
export type DocumentUpdate = z.infer<typeof documentUpdateSchema>;

export const statusEventSchema = z.object({
  id: idField,
  document_id: idField,
  /** Mailing again and reminding are in the history too, with an unchanged status. */
  kind: z.enum(['status', 'resend', 'reminder']),
  from_status: documentStatusField,
  to_status: documentStatusField,
  at: timestampField,
  channel: z.enum(['email', 'share', 'manual']).nullable(),
  recipient: z.string().nullable(),
});
export type StatusEvent = z.infer<typeof statusEventSchema>;

/** One row of the list. */
export const documentSummarySchema = z.object({
  ...recordFields,
  ...settings.pick({ client_id: true, issue_date: true, due_date: true, currency: true }).shape,
  type: documentTypeField,
  is_deposit: z.boolean(),
  /** A draft with a number is locked, and has not been delivered yet. */
  number: requiredText(40).nullable(),
  status: documentStatusField,
  /** Frozen once numbered. */
  client_name: z.string().nullable(),
  valid_until: z.iso.date().nullable(),
  /** Excluding VAT, after the discount and any deposits. */
  subtotal_cents: z.int(),
  vat_cents: z.int(),
  total_cents: z.int(),
  paid_cents: z.int(),
  credited_cents: z.int(),
  /** What is still due on a sent invoice; negative when the client is owed a refund. */
  balance_cents: z.int(),
  source_quote_id: idField.nullable(),
  /** On a converted quote. */
  final_invoice_id: idField.nullable(),
  /** On a credit note. */
  credited_invoice_id: idField.nullable(),
  pdf_path: z.string().nullable(),
  /** In the `received` and `to_invoice` lists, what this row adds to the overview's figure. */
  counted_cents: z.int().optional(),
});
export type DocumentSummary = z.infer<typeof documentSummarySchema>;

export const relatedDocumentSchema = documentSummarySchema
  .pick({
    id: true,
    number: true,
    status: true,
    issue_date: true,
    total_cents: true,
    credited_cents: true,
  })
  .extend({
    relation: z.enum([
      'quote',
      'deposit',
      'final_invoice',
      'credit_note',
      'credited_invoice',
      'replaces',
      'replaced_by',
    ]),
  });
export type RelatedDocument = z.infer<typeof relatedDocumentSchema>;
export type Relation = RelatedDocument['relation'];

export const documentSchema = z.object({
  ...documentSummarySchema.shape,
  ...settings.shape,
  lines: z.array(lineSchema),
  vat_breakdown: z.array(rateTotalSchema),
  deductions: z.array(deductionSchema),
  /** VAT that a deposit or credit note takes from its source instead of rounding its own net. */
  pinned_vat: z.array(rateTotalSchema),
  /** On a correction, what the client has paid on the invoices it replaces. Frozen once numbered. */
  prepaid_cents: centsField.optional(),
  /** Both parties are frozen when the document is numbered, and null until then. */
  seller: sellerSchema.nullable(),
  buyer: buyerSchema.nullable(),
  related: z.array(relatedDocumentSchema),
  history: z.array(statusEventSchema),
  payments: z.array(paymentSchema),
});
export type BillingDocument = z.infer<typeof documentSchema>;

/** The lists behind the overview's figures. `received` goes with `from` and `to`. */
export const DOCUMENT_VIEWS = ['owed', 'overdue', 'expiring', 'to_invoice', 'received'] as const;
export const documentFilterField = z.enum([...DOCUMENT_STATUSES, ...DOCUMENT_VIEWS]);
export type DocumentFilter = z.infer<typeof documentFilterField>;

/** Documents are listed newest first, by creation time. */
export const documentQuerySchema = pageQuerySchema.extend({
  type: documentTypeField.optional(),
  status: documentFilterField.optional(),
  client_id: idField.optional(),
  currency: currencyField.optional(),
  from: dayField.optional(),
  to: dayField.optional(),
  /** Whole documents instead of rows, for the app's offline copy. */
  full: z.stringbool().optional(),
});
export type DocumentQuery = z.infer<typeof documentQuerySchema>;

export const statusRequestSchema = z.object({
  status: documentStatusField,
  confirm_expired: z.boolean().optional(),
});
export type StatusRequest = z.infer<typeof statusRequestSchema>;

/** The reply of `POST /documents/{id}/correct`. */
export const correctionSchema = z.object({ credit_note: documentSchema, draft: documentSchema });
export type Correction = z.infer<typeof correctionSchema>;
