import { z } from 'zod';
import { documentTypeField } from './document.ts';
import { emailField, requiredText, revisionField, textField } from './fields.ts';

export const numberRequestSchema = z.object({
  revision: revisionField.optional(),
  channel: z.enum(['email', 'share']).optional(),
});
export type NumberRequest = z.infer<typeof numberRequestSchema>;

/** The body of `remind`, and of `send` by e-mail. */
export const mailRequestSchema = z.object({
  recipient: emailField,
  subject: requiredText(300),
  message: textField(5000),
});
export type MailRequest = z.infer<typeof mailRequestSchema>;

export const resendRequestSchema = mailRequestSchema.partial().default({});

export const sendRequestSchema = z.discriminatedUnion('channel', [
  mailRequestSchema.extend({
    channel: z.literal('email').optional(),
    revision: revisionField.optional(),
  }),
  z.object({ channel: z.literal('share'), revision: revisionField.optional() }),
]);
export type SendRequest = z.infer<typeof sendRequestSchema>;

/** `PUT /series/{type}`: where this year's series starts, for someone who comes from another app. */
export const seriesInputSchema = z.object({
  next_number: z.int('not_a_number').min(1, 'must_be_positive').max(999_999, 'too_large'),
});
export type SeriesInput = z.infer<typeof seriesInputSchema>;

/** `GET /series` lists one per document type. */
export const seriesSchema = seriesInputSchema.extend({
  type: documentTypeField,
  year: z.int(),
  in_use: z.boolean(),
});
export type Series = z.infer<typeof seriesSchema>;
