import { LIMITS, type AiLine } from '@saybill/shared';
import { OTHER_PRICE } from '../drafting/qualifiers.ts';
import { withoutEchoedPrice } from '../drafting/slips.ts';
import { locate, type Reading } from '../reading/reading.ts';
import { fold } from '../reading/spans.ts';
import { hasKin, keysOf } from '../reading/words.ts';
import type { Edit, RevisionAnswer } from './edit-schema.ts';
import { EVERY_LINE, MORE } from './intents.ts';
import { countOf } from './removals.ts';
import { labelOf, lineLabelled, namedLines } from './targets.ts';

/** To "add another handle" small models answer with a new line, where the handles have one already. */
function onExistingLine(edit: Edit, lines: readonly AiLine[], reading: Reading): Edit {
  const keys = keysOf(edit.work);
  const line = namedLines(reading, lines).find(({ description }) => {
    const own = keysOf(description);
    return keys.length > 0 && keys.length === own.length && keys.every((key) => hasKin(key, own));
  });
  if (edit.action !== 'add' || edit.price !== 0 || !line) return edit;
  if (MORE.test(reading.folded)) return { ...edit, action: 'more', work: labelOf(line, lines) };
  return edit.quantity > 1 ? { ...edit, action: 'set', work: labelOf(line, lines) } : edit;
}

/** To "take one window off" they answer by removing all the windows. */
function onlySome(edit: Edit, lines: readonly AiLine[], reading: Reading): Edit {
  const line = lineLabelled(edit.work, lines);
  const part = locate(reading, edit.words);
  if (edit.action !== 'remove' || !line || !part) return edit;
  const quantity = countOf(line, reading, part) ?? line.quantity;
  return quantity < line.quantity ? { ...edit, action: 'less', quantity } : edit;
}

/** They repeat the figures that a line already has. Those are no change. */
function withoutRepeatedFigures(edit: Edit, lines: readonly AiLine[], reading: Reading): Edit {
  if (edit.action === 'add')
    return withoutEchoedPrice({ ...edit, quantity: edit.quantity || 1 }, reading);
  const line = lineLabelled(edit.work, lines);
  const unlessKept = (value: number, old?: number): number =>
    !line ||
    (edit.action === 'set' &&
      value === old &&
      !reading.figures.some((figure) => figure.value === value))
      ? 0
      : value;
  const quantity = unlessKept(edit.quantity, line?.quantity);
  // "2 more brushes at 9" adds nothing to their price. The 9 is then pointed out as unused.
  const isRateOfThose = edit.action !== 'set' && quantity !== 0;
  return { ...edit, quantity, price: isRateOfThose ? 0 : unlessKept(edit.price, line?.unit_price) };
}

/** A figure that was said for one line, they may give to other lines too. */
function spreadsAnother(edit: Edit, edits: Edit[], named: string[]): boolean {
  const isNamed = ({ action, work }: Edit): boolean => action === 'add' || named.includes(work);
  const hasSameFigure = ({ quantity, price }: Edit): boolean =>
    [quantity, price].includes(edit.price || edit.quantity);
  return !isNamed(edit) && edits.some((one) => hasSameFigure(one) && isNamed(one));
}

/** "10% off" and "offert" are about a price, and the name of nobody and nothing. */
function namesAPrice({ action, name = '', price }: Edit): boolean {
  if (price > 0) return false;
  const folded = fold(name);
  const isFreeWork = action === 'add' && keysOf(folded.replace(OTHER_PRICE, '')).length > 0;
  return folded.includes('%') || (OTHER_PRICE.test(folded) && !isFreeWork);
}

/** Each figure of the edits, beside the one that it replaces, if any. */
export function figureChanges(
  edits: readonly Edit[],
  lines: readonly AiLine[],
): { old?: number; value: number }[] {
  return edits
    .flatMap(({ action, work, quantity, price }) => {
      const line = action === 'add' ? undefined : lineLabelled(work, lines);
      // "2 more hours at 45" may repeat the rate.
      if (line && action !== 'set') return [{ old: line.unit_price, value: quantity || price }];
      return [
        { old: line?.quantity, value: quantity },
        { old: line?.unit_price, value: price },
      ];
    })
    .filter(({ value }) => value !== 0);
}

export function hasFigures({ action }: Edit): boolean {
  return ['set', 'more', 'less', 'add'].includes(action);
}

/** The model's edits, without those that it made up on the way. */
export function askedEdits(
  answer: RevisionAnswer,
  lines: readonly AiLine[],
  reading: Reading,
): Edit[] {
  const distinct = new Map(
    answer.edits.map((edit) => [JSON.stringify({ ...edit, words: '' }), edit]),
  );
  const edits = [...distinct.values()]
    .slice(0, LIMITS.maxLines)
    .map((edit) => ({
      work: edit.action === 'add' ? (edit.name ?? '') : '',
      quantity: 0,
      price: 0,
      ...edit,
    }))
    .map((edit) => onlySome(onExistingLine(edit, lines, reading), lines, reading))
    .map((edit) => withoutRepeatedFigures(edit, lines, reading))
    .filter((edit) => !namesAPrice(edit));
  if (EVERY_LINE.test(reading.folded)) return edits;

  const named = namedLines(reading, lines).map((line) => labelOf(line, lines));
  const isSaidOnce = ({ quantity, price }: Edit): boolean =>
    reading.figures.filter(({ value }) => value === (price || quantity)).length === 1;
  return edits.filter((edit) => !(isSaidOnce(edit) && spreadsAnother(edit, edits, named)));
}
