import type { AiLine } from '@saybill/shared';
import { z } from 'zod';
import { priceChoice, quantityChoice } from '../drafting/choices.ts';
import type { AnsweredLine } from '../drafting/draft-question.ts';
import { WITHDRAWAL } from '../reading/cues.ts';
import { canBePrice, canBeQuantity, type FigureKind } from '../reading/figures.ts';
import type { Reading } from '../reading/reading.ts';
import { LESS, MORE, NAMING, ONE_OF_THEM } from './intents.ts';
import { saidScalings, type Scaling } from './scale-line.ts';
import { labelOf, namedLines } from './targets.ts';

/** `work` names the line, and a figure that wasn't said is 0. */
export interface Edit extends AnsweredLine {
  /** The part of the request that asks for it. Having to quote, a model makes up fewer edits. */
  words: string;
  action: 'set' | 'more' | 'less' | 'add' | 'remove' | 'rename' | 'client' | 'none' | Scaling;
  /** The description of a new or renamed line, or the client's name. */
  name?: string;
}

export interface RevisionAnswer {
  edits: (Pick<Edit, 'words' | 'action'> & Partial<Edit>)[];
}

const TERMS: FigureKind[] = ['vat', 'due', 'validity', 'adjustment'];

function when<Value>(condition: boolean, value: Value): Value[] {
  return condition ? [value] : [];
}

function mayNameSomeone({ text, folded, figures }: Reading): boolean {
  const isAboutALine = figures.length > 0 || WITHDRAWAL.test(folded);
  return !isAboutALine || NAMING.test(folded) || / \p{Lu}\p{L}/u.test(text);
}

/** Only the figures of the request, and only the edits that its words could ask for. */
export function editSchema(
  reading: Reading,
  lines: readonly AiLine[],
  shown: readonly AiLine[],
): z.ZodType<RevisionAnswer> {
  const lineChoice = (choices: readonly AiLine[]): z.ZodString =>
    z.string().meta({ enum: choices.map((line) => labelOf(line, lines)) });
  const { folded, figures, emails } = reading;
  const words = z.string().trim();
  const name = z.string().trim();
  const work = lineChoice(shown);
  const named = lines.length === 1 ? lines : namedLines(reading, lines);
  const saysOne = ONE_OF_THEM.test(folded);
  const hasQuantity = saysOne || figures.some(canBeQuantity);
  const hasPrice = figures.some(canBePrice);
  // Code reads these by itself, but a model that has quoted one needs a way out.
  const hasTerms = emails.length > 0 || figures.some(({ kind }) => TERMS.includes(kind));
  const quantity = quantityChoice(reading, ...when(saysOne, 1));
  const price = priceChoice(reading);

  const sum = z.object({
    words,
    action: z.enum([
      'set',
      ...when(MORE.test(folded), 'more' as const),
      ...when(LESS.test(folded), 'less' as const),
    ]),
    work,
  });
  const editsOfALine = [
    ...when(hasQuantity && hasPrice, sum.extend({ quantity, price })),
    ...when(hasQuantity, sum.extend({ quantity })),
    ...when(hasPrice, sum.extend({ price })),
    z.object({ words, action: z.enum(['remove', ...saidScalings(reading)]), work }),
    ...when(
      named.length > 0,
      z.object({ words, action: z.enum(['rename']), work: lineChoice(named), name }),
    ),
  ];
  const edit = z.union([
    z.object({
      words,
      action: z.enum(['add']),
      name,
      quantity: quantityChoice(reading, 1),
      price: priceChoice(reading, 0),
    }),
    ...when(mayNameSomeone(reading), z.object({ words, action: z.enum(['client']), name })),
    ...when(hasTerms, z.object({ words, action: z.enum(['none']) })),
    ...(lines.length > 0 ? editsOfALine : []),
  ]);
  const said = figures.filter((figure) => canBePrice(figure) || canBeQuantity(figure));
  return z.object({ edits: z.array(edit).meta({ maxItems: said.length + lines.length + 2 }) });
}
