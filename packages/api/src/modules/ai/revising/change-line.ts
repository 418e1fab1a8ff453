import { fromCents, type AiLine, type Flag, type FlagField, type Unit } from '@saybill/shared';
import { toAmounts } from '../drafting/amounts.ts';
import { doubtsAboutFigures } from '../drafting/doubts.ts';
import { flag, flaggedFields, replaceFlags } from '../drafting/flags.ts';
import {
  figureWords,
  saidUnit,
  sourceText,
  toDescription,
  type LineContext,
} from '../drafting/lines.ts';
import type { Trace } from '../drafting/traces.ts';
import { includesVat, toBasisPoints } from '../drafting/vat.ts';
import { quote, type Reading } from '../reading/reading.ts';
import { overlap, spansOf, type Span } from '../reading/spans.ts';
import { countsThings, hasKin, keysOf } from '../reading/words.ts';
import type { Edit } from './edit-schema.ts';
import { LESS, MORE, ONE_OF_THEM } from './intents.ts';

const NEW_VALUE = /\b(?:to|at|a) $/;

/** What the words around a figure say to do with it. */
function saidAction(figure: Span, { passage }: Trace, { folded }: Reading): Edit['action'] {
  const words = folded.slice(passage?.start, passage?.end);
  if (NEW_VALUE.test(folded.slice(0, figure.start))) return 'set';
  if (LESS.test(words)) return 'less';
  return MORE.test(words) ? 'more' : 'set';
}

/** The "one" of "one more walk" is too common a word to be read as a figure. */
function quantityWords({ line, quantity, passage }: Trace, { folded }: Reading): Span | undefined {
  if (quantity || line.quantity !== 1) return quantity;
  return spansOf(folded, ONE_OF_THEM).find((words) => !passage || overlap(words, passage));
}

/** An edit's figures, or undefined for those that it leaves alone. */
function editedFigures({ line, quantity, price }: Trace): {
  quantity?: number;
  price?: number;
} {
  return {
    quantity: quantity?.value ?? (line.quantity || undefined),
    price: price?.value ?? (line.price || undefined),
  };
}

function apply({ action }: Edit, old: number, said: number | undefined): number {
  if (said === undefined) return old;
  if (action === 'set') return said;
  return action === 'more' ? old + said : old - said;
}

/** On three days at 250, "make it 700" and "take 20 off" may be about the line's total. */
function mayBeTotal(line: AiLine, { line: edit, price }: Trace<Edit>): boolean {
  if (!price || price.basis || line.quantity === 1) return false;
  return edit.action !== 'set' || Math.abs(price.value - line.unit_price) > line.unit_price / 2;
}

/** On 50 meals at 21, "buffet for 65" is nearer to the quantity than to the price. */
function mayBeQuantity(line: AiLine, { line: edit, quantity, price }: Trace<Edit>): boolean {
  if (edit.action !== 'set' || quantity || price?.kind !== 'number' || price.basis) return false;
  const distance = (old: number): number => Math.abs(Math.log(price.value / old));
  return line.quantity !== 1 && distance(line.quantity) < distance(line.unit_price);
}

/** "2 days of plastering" is not about the painting, and "travel 50" hardly counts journeys. */
function mayCountOtherWork(line: AiLine, { quantity }: Trace, { folded }: Reading): boolean {
  if (!quantity) return false;
  const after = folded.slice(quantity.end);
  const [counted] = keysOf(/^ (?:of |de |d')[a-z]+/.exec(after)?.[0] ?? '');
  if (counted)
    return !/^(?:plus|moins)$/.test(counted) && !hasKin(counted, keysOf(line.description));
  return line.unit === 'flat' && quantity.kind === 'number' && !countsThings(after);
}

/** The fields that the change may have got wrong, or left out of step with the other. */
function unclearFields(
  line: AiLine,
  trace: Trace<Edit>,
  isMeant: boolean,
  reading: Reading,
): FlagField[] {
  if (mayBeQuantity(line, trace)) return ['quantity', 'unit_price'];
  const { action } = trace.line;
  const edited = editedFigures(trace);
  const isAsSaid = (figure?: Span): boolean =>
    isMeant && !!figure && saidAction(figure, trace, reading) === action;
  // "Make it 6 hours" leaves a price that was per day, and "50 an hour" a number of days.
  const unit = saidUnit(trace) ?? line.unit;
  const keepsUnit = unit === line.unit || unit === 'unit';
  const isCoherent = keepsUnit || action === 'set';

  const isQuantityClear =
    edited.quantity === undefined
      ? keepsUnit || unit === 'flat'
      : isAsSaid(quantityWords(trace, reading)) && isCoherent;
  const isPriceClear = edited.price === undefined ? keepsUnit : isAsSaid(trace.price) && isCoherent;
  return [
    ...(isQuantityClear && !mayCountOtherWork(line, trace, reading) ? [] : (['quantity'] as const)),
    ...(isPriceClear && !mayBeTotal(line, trace) ? [] : (['unit_price'] as const)),
  ];
}

export function withFlags<Line extends AiLine>(
  line: Line,
  changed: FlagField[],
  found: Flag[],
): Line {
  const flags = replaceFlags(line.flags, changed, found);
  return { ...line, flags, uncertain: flaggedFields({ flags }) };
}

/** A line with the quantity or price that an edit gives it, checked like a new line's. */
export function changeFigures<Line extends AiLine>(
  line: Line,
  trace: Trace<Edit>,
  isSurelyMeant: boolean,
  context: LineContext,
): Line {
  const { reading, traces, currency } = context;
  const edited = editedFigures(trace);
  const isSet = trace.line.action === 'set';
  const quantity =
    isSet && saidUnit(trace) === 'flat' ? 1 : apply(trace.line, line.quantity, edited.quantity);
  const keptUnit: Unit = line.unit === 'flat' && quantity !== line.quantity ? 'unit' : line.unit;

  const vat = includesVat(trace, reading, traces);
  const vatBp = line.vat_rate === null ? context.documentVatBp : toBasisPoints(line.vat_rate);
  const amounts = toAmounts(
    {
      quantity,
      price: apply(trace.line, line.unit_price, edited.price),
      includedVatBp: vat.isIncluded && context.chargesVat && isSet ? vatBp : 0,
      words: figureWords(trace, reading),
    },
    currency,
  );

  const changed: FlagField[] = [];
  if (edited.quantity !== undefined) changed.push('quantity');
  if (edited.price !== undefined) changed.push('unit_price');
  const unclear = unclearFields(line, trace, isSurelyMeant, reading);
  if (vat.isIncluded && !isSet) unclear.push('unit_price');
  const words = trace.passage && quote(reading, trace.passage);

  return withFlags(
    {
      ...line,
      quantity: amounts.quantity,
      unit: (isSet && saidUnit(trace)) || keptUnit,
      unit_price: fromCents(amounts.unit_price_cents, currency),
      source_text: sourceText(trace, reading, line.source_text),
    },
    // Adding to a doubtful figure doesn't make it sure.
    isSet ? changed : [],
    [
      ...doubtsAboutFigures(trace, reading, traces),
      ...unclear.map((field) => flag(field, 'unclear', words)),
      ...vat.flags,
      ...amounts.flags,
    ],
  );
}

export function rename<Line extends AiLine>(line: Line, name: string, reading: Reading): Line {
  const said = reading.words.map(({ key }) => key);
  const added = keysOf(name).filter((key) => !hasKin(key, keysOf(line.description)));
  if (!(added.length > 0 ? added : keysOf(name)).some((key) => hasKin(key, said))) return line;
  const isSaid = added.every((key) => hasKin(key, said));
  return withFlags(
    { ...line, description: toDescription(name) },
    ['description'],
    isSaid ? [] : [flag('description', 'not_said')],
  );
}
