import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import {
  basisPointsField,
  centsField,
  recordFields,
  replayFields,
  requiredText,
  unitField,
} from './fields.ts';

const offer = {
  name: requiredText(LIMITS.maxLineChars),
  unit: unitField,
  unit_price_cents: centsField,
  /** Null follows the document's rate. */
  vat_bp: basisPointsField.nullable().default(null),
};

export const serviceInputSchema = z.object({ ...replayFields, ...offer });
export type ServiceInput = z.infer<typeof serviceInputSchema>;

export const serviceSchema = z.object({ ...recordFields, ...offer });
export type Service = z.infer<typeof serviceSchema>;
