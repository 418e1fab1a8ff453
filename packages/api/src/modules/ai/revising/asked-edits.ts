import { LIMITS, type AiLine } from '@saybill/shared';
import type { Reading } from '../reading/reading.ts';
import type { Edit, RevisionAnswer } from './edit-schema.ts';
import { EVERY_LINE } from './intents.ts';
import { lineLabelled, namedLines } from './targets.ts';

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
    .map((edit) =>
      withoutRepeatedFigures({ work: '', quantity: 0, price: 0, ...edit }, lines, reading),
    );
  if (EVERY_LINE.test(reading.folded)) return edits;

  const named = namedLines(reading, lines);
  const isSaidOnce = ({ quantity, price }: Edit): boolean =>
    reading.figures.filter(({ value }) => value === (price || quantity)).length === 1;
  return edits.filter((edit) => !(isSaidOnce(edit) && spreadsAnother(edit, edits, named)));
}
