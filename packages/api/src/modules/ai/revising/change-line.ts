import { fromCents, type AiLine, type Flag, type FlagField } from '@saybill/shared';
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
import type { Figure } from '../reading/figures.ts';
import { quote, type Reading } from '../reading/reading.ts';
import { hasKin, keysOf } from '../reading/words.ts';
import type { Edit } from './revision-question.ts';

const SIGNS = { set: 0, more: 1, less: -1 };
const MORE =
  /\b(?:more|extra|another|additional|add|up|raise|increase|r?ajoute[rz]?|augmente[rz]?|(?:de|en) plus|supplementaires?)\b|\+/;
const LESS =
  /\b(?:less|fewer|off|down|lower|reduce|cut|remove|moins|baisse[rz]?|reduis|diminue[rz]?|enleve[rz]?|retire[rz]?)\b/;
const NEW_VALUE = /\b(?:to|at|a) $/;

/** Whether the words around a figure say to add it (1), take it off (-1) or use it as it is (0). */
function saidSign(figure: Figure, { passage }: Trace, { folded }: Reading): number {
  const words = folded.slice(passage?.start, passage?.end);
  if (NEW_VALUE.test(folded.slice(0, figure.start))) return 0;
  return LESS.test(words) ? -1 : Number(MORE.test(words));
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
  const { line: edit, passage } = trace;
  const sign = SIGNS[edit.action as keyof typeof SIGNS];
  const apply = (old: number, said: number): number => (sign === 0 ? said : old + sign * said);
  const hasQuantity = edit.quantity !== 0;
  const hasPrice = edit.price !== 0 || trace.price !== undefined;

  const vat = includesVat(trace, reading, traces);
  const vatBp = line.vat_rate === null ? context.documentVatBp : toBasisPoints(line.vat_rate);
  const amounts = toAmounts(
    {
      quantity: hasQuantity
        ? apply(line.quantity, trace.quantity?.value ?? edit.quantity)
        : line.quantity,
      price: hasPrice ? apply(line.unit_price, trace.price?.value ?? edit.price) : line.unit_price,
      includedVatBp: vat.isIncluded && context.chargesVat && sign === 0 ? vatBp : 0,
      words: figureWords(trace, reading),
    },
    currency,
  );

  const unit =
    saidUnit(trace) ??
    (line.unit === 'flat' && amounts.quantity !== line.quantity ? 'unit' : line.unit);
  const isUnclear = (figure?: Figure): boolean =>
    !isSurelyMeant || (!!figure && saidSign(figure, trace, reading) !== sign);
  // "Make it 6 hours" leaves a price that was per day, and "50 an hour" a number of days.
  const isOtherUnit = unit !== line.unit && unit !== 'unit';
  const unclear = {
    quantity: hasQuantity
      ? isUnclear(trace.quantity) || !trace.quantity || (isOtherUnit && sign !== 0)
      : isOtherUnit && (unit !== 'flat' || line.quantity !== 1),
    unit_price: hasPrice ? isUnclear(trace.price) || (vat.isIncluded && sign !== 0) : isOtherUnit,
  };
  const words = passage && quote(reading, passage);

  return withFlags(
    {
      ...line,
      quantity: amounts.quantity,
      unit,
      unit_price: fromCents(amounts.unit_price_cents, currency),
      source_text: sourceText(trace, reading, line.source_text),
    },
    [...(hasQuantity ? ['quantity' as const] : []), ...(hasPrice ? ['unit_price' as const] : [])],
    [
      ...doubtsAboutFigures(trace, reading, traces),
      ...(['quantity', 'unit_price'] as const)
        .filter((field) => unclear[field])
        .map((field) => flag(field, 'unclear', words)),
      ...vat.flags,
      ...amounts.flags,
    ],
  );
}

export function rename<Line extends AiLine>(line: Line, name: string, reading: Reading): Line {
  const known = [...reading.words.map(({ key }) => key), ...keysOf(line.description)];
  const isSaid = keysOf(name).every((key) => hasKin(key, known));
  return withFlags(
    { ...line, description: toDescription(name) || line.description },
    ['description'],
    isSaid ? [] : [flag('description', 'not_said')],
  );
}
