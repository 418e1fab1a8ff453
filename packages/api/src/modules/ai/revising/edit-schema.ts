import type { AiLine } from '@saybill/shared';
import { z } from 'zod';
import { priceChoice, quantityChoice } from '../drafting/choices.ts';
import type { AnsweredLine } from '../drafting/draft-question.ts';
import { canBePrice, canBeQuantity } from '../reading/figures.ts';
import type { Reading } from '../reading/reading.ts';
import { EVERY_LINE, LESS, MORE, REMOVAL } from './intents.ts';
import { labelOf, namedLines } from './targets.ts';

/** `work` names the line, and a figure that wasn't said is 0. */
export interface Edit extends AnsweredLine {
  action: 'set' | 'more' | 'less' | 'add' | 'remove' | 'rename' | 'client';
  /** The new description, or the client's name. */
  name?: string;
}

export interface RevisionAnswer {
  edits: (Pick<Edit, 'action'> & Partial<Edit>)[];
}

function when<Value>(condition: boolean, value: Value): Value[] {
  return condition ? [value] : [];
}

function lineChoice(lines: readonly AiLine[]): z.ZodString {
  return z.string().meta({ enum: [...new Set(lines.map(labelOf))] });
}

/**
 * Only the edits that the request's words could ask for, and only as many. Offered more, a small
 * model goes on editing until it is cut off.
 */
export function editSchema(reading: Reading, lines: readonly AiLine[]): z.ZodType<RevisionAnswer> {
  const { folded, figures } = reading;
  const named = EVERY_LINE.test(folded) || lines.length === 1 ? lines : namedLines(reading, lines);
  const amounts = figures.filter((figure) => canBePrice(figure) || canBeQuantity(figure));

  const change = z.object({
    action: z.enum([
      'set',
      ...when(MORE.test(folded), 'more' as const),
      ...when(LESS.test(folded), 'less' as const),
    ]),
    work: lineChoice(lines),
    quantity: quantityChoice(reading, 0),
    price: priceChoice(reading, 0),
  });
  const edit = z.union([
    change.extend({ action: z.enum(['add']), work: z.string() }),
    z.object({ action: z.enum(['client']), name: z.string() }),
    ...when(
      lines.length > 0 && amounts.some(canBeQuantity),
      change.extend({ quantity: quantityChoice(reading) }),
    ),
    ...when(
      lines.length > 0 && amounts.some(canBePrice),
      change.extend({ price: priceChoice(reading) }),
    ),
    ...when(
      named.length > 0 && REMOVAL.test(folded),
      z.object({ action: z.enum(['remove']), work: lineChoice(named) }),
    ),
    ...when(
      named.length > 0,
      z.object({ action: z.enum(['rename']), work: lineChoice(named), name: z.string() }),
    ),
  ]);
  const maxItems = amounts.length + named.length + 1;
  return z.object({ edits: z.array(edit).meta({ maxItems }) });
}
