import { LIMITS, type AiLine } from '@saybill/shared';
import { OTHER_PRICE } from '../drafting/qualifiers.ts';
import type { Reading } from '../reading/reading.ts';
import { fold } from '../reading/spans.ts';
import { hasKin, keysOf } from '../reading/words.ts';
import type { Edit, RevisionAnswer } from './edit-schema.ts';
import { EVERY_LINE, MORE } from './intents.ts';
import { labelOf, lineLabelled, namedLines } from './targets.ts';

/** To "add another handle" they answer with a new line, where the handles have one already. */
function onExistingLine(edit: Edit, lines: readonly AiLine[], reading: Reading): Edit {
  const keys = keysOf(edit.work);
  const line = lines.find(({ description }) => {
    const own = keysOf(description);
    return keys.length > 0 && keys.length === own.length && keys.every((key) => hasKin(key, own));
  });
  if (edit.action !== 'add' || edit.price !== 0 || !line) return edit;
  if (MORE.test(reading.folded)) {
    return { ...edit, action: 'more', work: labelOf(line), quantity: edit.quantity || 1 };
  }
  return edit.quantity > 1 ? { ...edit, action: 'set', work: labelOf(line) } : edit;
}

/** Small models repeat the figures that a line already has. Those are no change. */
function withoutRepeatedFigures(edit: Edit, lines: readonly AiLine[], reading: Reading): Edit {
  if (edit.action === 'add') return { ...edit, quantity: edit.quantity || 1 };
  const line = lineLabelled(edit.work, lines);
  const unlessKept = (value: number, old?: number): number =>
    !line || (value === old && !reading.figures.some((figure) => figure.value === value))
      ? 0
      : value;
  return {
    ...edit,
    quantity: unlessKept(edit.quantity, line?.quantity),
    price: unlessKept(edit.price, line?.unit_price),
  };
}

/** Asked for one line's new price, they may give it to the other lines too. */
function spreadsAnother(edit: Edit, edits: Edit[], named: AiLine[]): boolean {
  const isNamed = ({ work }: Edit): boolean => lineLabelled(work, named) !== undefined;
  const isAlike = ({ action, quantity, price }: Edit): boolean =>
    action === edit.action && quantity === edit.quantity && price === edit.price;
  return (
    edit.action !== 'add' && !isNamed(edit) && edits.some((one) => isAlike(one) && isNamed(one))
  );
}

/** The model's edits, without those that it made up on the way. */
export function askedEdits(
  answer: RevisionAnswer,
  lines: readonly AiLine[],
  reading: Reading,
): Edit[] {
  const distinct = new Map(answer.edits.map((edit) => [JSON.stringify(edit), edit]));
  const edits = [...distinct.values()]
    .slice(0, LIMITS.maxLines)
    .map((edit) => onExistingLine({ work: '', quantity: 0, price: 0, ...edit }, lines, reading))
    .map((edit) => withoutRepeatedFigures(edit, lines, reading))
    // "10% off" and "offert" are about a price, and nobody's name.
    .filter(({ name = '' }) => !name.includes('%') && !OTHER_PRICE.test(fold(name)));
  if (EVERY_LINE.test(reading.folded)) return edits;

  const named = namedLines(reading, lines);
  const isSaidOnce = ({ quantity, price }: Edit): boolean =>
    reading.figures.filter(({ value }) => value === (price || quantity)).length === 1;
  return edits.filter((edit) => !(isSaidOnce(edit) && spreadsAnother(edit, edits, named)));
}
