import { Column } from 'typeorm';

/** pg reads a bigint as text. Amounts are capped far below 2^53, so a number holds them exactly. */
export function CentsColumn(): PropertyDecorator {
  return Column('bigint', { transformer: { from: Number, to: (cents: unknown) => cents } });
}

export function NullableText(): PropertyDecorator {
  return Column('text', { nullable: true });
}
