import { z } from 'zod';
import { canBePrice, canBeQuantity, shownValue, type Figure } from '../reading/figures.ts';
import type { Reading } from '../reading/reading.ts';

/**
 * A number that the server lets the model choose only from the figures in the text. Any other
 * still parses, so that a server which ignores schemas gives a flagged draft instead of none.
 */
function oneOf(figures: readonly Figure[], ...always: number[]): z.ZodNumber {
  return z.number().meta({ enum: [...new Set([...always, ...figures.map(shownValue)])] });
}

export function quantityChoice({ figures }: Reading, ...unsaid: number[]): z.ZodNumber {
  return oneOf(figures.filter(canBeQuantity), ...unsaid);
}

export function priceChoice({ figures }: Reading, ...unsaid: number[]): z.ZodNumber {
  return oneOf(figures.filter(canBePrice), ...unsaid);
}

export function vatChoice({ figures }: Reading): z.ZodNumber {
  return oneOf(figures.filter((figure) => figure.kind === 'vat'));
}

/** Enough for any honest answer, and little enough to stop a model that repeats itself. */
export function tokenBudget({ simplified, figures }: Reading): number {
  return 80 + Math.ceil(simplified.length / 2) + 16 * figures.length;
}
