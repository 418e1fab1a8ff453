import { LIMITS, type AiLine } from '@saybill/shared';
import { OTHER_PRICE } from '../drafting/qualifiers.ts';
import { withoutEchoedPrice } from '../drafting/slips.ts';
import { canBeQuantity, shownValue } from '../reading/figures.ts';
import type { Reading } from '../reading/reading.ts';
import { fold } from '../reading/spans.ts';
import { hasKin, keysOf } from '../reading/words.ts';
import type { Edit, RevisionAnswer } from './edit-schema.ts';
import { EVERY_LINE, MORE, ONE_OF_THEM } from './intents.ts';
import { readRequest } from './request.ts';
import { labelOf, lineLabelled, namedLines } from './targets.ts';

/** To "add another handle" small models answer with a new line, where the handles have one already. */
function onExistingLine(edit: Edit, lines: readonly AiLine[], reading: Reading): Edit {
  const keys = keysOf(edit.work);
  const line = namedLines(reading, lines).find(({ description }) => {
    const own = keysOf(description);
    return keys.length > 0 && keys.length === own.length && keys.every((key) => hasKin(key, own));
  });
  if (edit.action !== 'add' || edit.price !== 0 || !line) return edit;
  if (MORE.test(reading.folded)) return { ...edit, action: 'more', work: labelOf(line) };
  return edit.quantity > 1 ? { ...edit, action: 'set', work: labelOf(line) } : edit;
}

/** To "take one window off" they answer by removing all the windows. */
function onlySome(edit: Edit, lines: readonly AiLine[]): Edit {
  const line = lineLabelled(edit.work, lines);
  if (edit.action !== 'remove' || !line) return edit;
  const quoted = readRequest(edit.words, lines.length);
  const saysOne = /\b(?:one|une?)\b/.test(ONE_OF_THEM.exec(quoted.folded)?.[0] ?? '');
  const counted = quoted.figures.find(canBeQuantity);
  const quantity = counted ? shownValue(counted) : Number(saysOne);
  return quantity > 0 && quantity < line.quantity ? { ...edit, action: 'less', quantity } : edit;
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
  return {
    ...edit,
    quantity: unlessKept(edit.quantity, line?.quantity),
    price: unlessKept(edit.price, line?.unit_price),
  };
}

/** A figure that was said for one line, they may give to other lines too. */
function spreadsAnother(edit: Edit, edits: Edit[], named: AiLine[]): boolean {
  const isNamed = ({ action, work }: Edit): boolean =>
    action === 'add' || lineLabelled(work, named) !== undefined;
  const hasSameFigure = ({ quantity, price }: Edit): boolean =>
    [quantity, price].includes(edit.price || edit.quantity);
  return !isNamed(edit) && edits.some((one) => hasSameFigure(one) && isNamed(one));
}

/** Each figure of the edits, beside the one that it replaces, if any. */
export function figureChanges(
  edits: readonly Edit[],
  lines: readonly AiLine[],
): { old?: number; value: number }[] {
  return edits
    .flatMap(({ action, work, quantity, price }) => {
      const line = action === 'set' ? lineLabelled(work, lines) : undefined;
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
    .map((edit) => onlySome(onExistingLine(edit, lines, reading), lines))
    .map((edit) => withoutRepeatedFigures(edit, lines, reading))
    // "10% off" and "offert" are about a price, and nobody's name.
    .filter(({ name = '' }) => !name.includes('%') && !OTHER_PRICE.test(fold(name)));
  if (EVERY_LINE.test(reading.folded)) return edits;

  const named = namedLines(reading, lines);
  const isSaidOnce = ({ quantity, price }: Edit): boolean =>
    reading.figures.filter(({ value }) => value === (price || quantity)).length === 1;
  return edits.filter((edit) => !(isSaidOnce(edit) && spreadsAnother(edit, edits, named)));
}
