import {
  basisPointsField,
  centsField,
  parseAmount,
  parsePercent,
  parseScaled,
  type Parsed,
} from '@saybill/shared';
import { z } from 'zod';

type TypedNumber = z.ZodType<number, string>;

/** Reads a field's text as people type numbers, then applies the rule that the server applies. */
function typedNumber(
  parse: (text: string) => Parsed,
  rule: z.ZodType<number, number>,
): TypedNumber {
  return z
    .string()
    .transform((text, context) => {
      const parsed = parse(text);
      if (parsed.ok) return parsed.value;
      context.addIssue({ code: 'custom', message: parsed.error });
      return z.NEVER;
    })
    .pipe(rule);
}

/** Gives minor units. */
export function typedAmount(
  currency: string,
  rule: z.ZodType<number, number> = centsField,
): TypedNumber {
  return typedNumber((text) => parseAmount(text, currency), rule);
}

/** Gives basis points. */
export const typedPercent = typedNumber(parsePercent, basisPointsField);

export function typedInteger(rule: z.ZodType<number, number>): TypedNumber {
  return typedNumber((text) => parseScaled(text, 0), rule);
}

/** An empty field gives null. */
export function orBlank(field: TypedNumber): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(field.nullable());
}
