import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import {
  blankAsNull,
  countryField,
  emailField,
  languageField,
  nullableText,
  pageQuerySchema,
  recordFields,
  replayFields,
  requiredText,
} from './fields.ts';

export const CLIENT_KINDS = ['private', 'business'] as const;
export type ClientKind = (typeof CLIENT_KINDS)[number];

const contact = z.object({
  name: requiredText(LIMITS.maxNameChars),
  email: blankAsNull(emailField).default(null),
  phone: nullableText(40).default(null),
  address: nullableText(LIMITS.maxAddressChars).default(null),
  /** The VAT number. */
  tax_id: nullableText(40).default(null),
});

const legalDetails = z.object({
  kind: z.enum(CLIENT_KINDS),
  registration_number: nullableText(60),
  // Null means the same as the business's.
  country: blankAsNull(countryField),
  language: languageField.nullable(),
});

/** An optional field that is left out keeps its stored value; null clears it. */
export const clientInputSchema = z.object({
  ...replayFields,
  ...contact.shape,
  ...legalDetails.partial().shape,
  archived: z.boolean().optional(),
});
export type ClientInput = z.infer<typeof clientInputSchema>;

/** The client as a document prints it. */
export const buyerSchema = z.object({ ...contact.shape, ...legalDetails.shape });
export type Buyer = z.infer<typeof buyerSchema>;

export const clientSchema = z.object({
  ...recordFields,
  ...buyerSchema.shape,
  archived: z.boolean(),
});
export type Client = z.infer<typeof clientSchema>;

/** Clients are listed by name; archived ones only when asked for. */
export const clientQuerySchema = pageQuerySchema.extend({ archived: z.stringbool().optional() });
export type ClientQuery = z.infer<typeof clientQuerySchema>;
