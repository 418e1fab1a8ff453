import { z } from 'zod';
import { dayField, idField, positiveCentsField, timestampField } from './fields.ts';

export const PAYMENT_METHODS = ['transfer', 'card', 'cash', 'cheque', 'other'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const paymentInputSchema = z.object({
  /** Made by the app, so that a repeated request records one payment. */
  id: idField.optional(),
  paid_on: dayField,
  amount_cents: positiveCentsField,
  method: z.enum(PAYMENT_METHODS).nullable().default(null),
});
export type PaymentInput = z.infer<typeof paymentInputSchema>;

/** Payments are never changed or deleted: a mistake gets a second, negative entry. */
export const paymentSchema = paymentInputSchema.extend({
  id: idField,
  document_id: idField,
  amount_cents: z.int(),
  reverses_id: idField.nullable(),
  created_at: timestampField,
});
export type Payment = z.infer<typeof paymentSchema>;
