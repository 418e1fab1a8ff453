import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { buyerSchema } from './client.ts';
import { documentSchema, lineSchema, relatedDocumentSchema } from './document.ts';
import { textField, type Language } from './fields.ts';
import { logoDataUriField, sellerSchema } from './profile.ts';

// A preview prints a draft as it stands, so a line may still lack its words or its quantity.
const printedLineSchema = lineSchema
  .pick({ unit: true, unit_price_cents: true, vat_bp: true })
  .extend({
    description: textField(LIMITS.maxLineChars),
    quantity: z.number().min(0).max(LIMITS.maxQuantity, 'too_large'),
  });

const printedDocumentSchema = documentSchema
  .pick({
    type: true,
    is_deposit: true,
    number: true,
    issue_date: true,
    valid_until: true,
    due_date: true,
    currency: true,
    vat_bp: true,
    vat_regime: true,
    vat_reason: true,
    discount: true,
    pinned_vat: true,
    prepaid_cents: true,
    supply_date: true,
    supply_kind: true,
    work_site: true,
    order_number: true,
    notes: true,
  })
  .extend({
    lines: z.array(printedLineSchema).max(LIMITS.maxLines, 'too_many_lines'),
    deductions: documentSchema.shape.deductions.max(LIMITS.maxLines, 'too_many_lines'),
    related: z.array(
      relatedDocumentSchema.pick({ relation: true, number: true, issue_date: true }),
    ),
  });
export type PrintedDocument = z.infer<typeof printedDocumentSchema>;

/** All that a PDF shows, and the body of `POST /pdf`. Amounts are worked out from the lines. */
export const printableSchema = z.object({
  document: printedDocumentSchema,
  seller: sellerSchema,
  buyer: buyerSchema.nullable(),
  logo: logoDataUriField.nullish(),
});
export type Printable = z.infer<typeof printableSchema>;

/** The language of the PDF and of its mail. */
export function documentLanguage({ seller, buyer }: Pick<Printable, 'seller' | 'buyer'>): Language {
  return buyer?.language ?? seller.language;
}
