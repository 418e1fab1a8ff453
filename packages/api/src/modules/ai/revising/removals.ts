import type { AiLine } from '@saybill/shared';
import { canBePrice, canBeQuantity } from '../reading/figures.ts';
import type { Reading } from '../reading/reading.ts';
import { covering, overlap, type Span } from '../reading/spans.ts';
import { hasKin, keysOf } from '../reading/words.ts';
import { KEEPING, ONE_OF_THEM, REMOVAL } from './intents.ts';
import { clausesOf, namedLines } from './targets.ts';

/** "The wire brushes" has a word of the line "Brushes", but only as part of another's name. */
function isNamed(line: AiLine, lines: readonly AiLine[], reading: Reading, part: Span): boolean {
  const named = namedLines(reading, lines, part);
  const better = named.slice(0, named.indexOf(line)).flatMap((one) => keysOf(one.description));
  const words = reading.words.filter(({ key }) => !hasKin(key, better));
  return namedLines({ ...reading, words }, lines, part).includes(line);
}

/** As in "take one of the brushes off" and "keep the brushes". */
function keepsSome(line: AiLine, { folded, figures }: Reading, part: Span): boolean {
  const words = folded.slice(part.start, part.end);
  return (
    (KEEPING.test(words) && !REMOVAL.test(words)) ||
    (line.quantity > 1 && ONE_OF_THEM.test(words)) ||
    figures.some((one) => overlap(one, part) && canBeQuantity(one) && one.value < line.quantity)
  );
}

/**
 * What to make of the model's wish to remove a line, for which it `quoted` a part of the request.
 * It is `guessed` when that part calls the line by another name, or only implies that it goes.
 */
export function judgeRemoval(
  line: AiLine,
  lines: readonly AiLine[],
  reading: Reading,
  quoted: Span | undefined,
): 'asked' | 'guessed' | 'refused' {
  const { folded, figures } = reading;
  const says = (part: Span): boolean => REMOVAL.test(folded.slice(part.start, part.end));
  const hasOtherAmount = (part: Span): boolean =>
    figures.some(
      (figure) =>
        (canBeQuantity(figure) || canBePrice(figure)) &&
        overlap(figure, part) &&
        ![line.quantity, line.unit_price].includes(figure.value),
    );
  const { start, end } = quoted ?? { start: 0, end: folded.length };
  const around = clausesOf(reading).filter((clause) => overlap(clause, { start, end }));
  const naming = around.filter((clause) => isNamed(line, lines, reading, clause));
  if ((naming.length > 0 ? naming : around).some((clause) => keepsSome(line, reading, clause))) {
    return 'refused';
  }

  const own = naming
    .map((clause) => ({ start: Math.max(start, clause.start), end: Math.min(end, clause.end) }))
    .filter((part) => isNamed(line, lines, reading, part));
  if (own.length === 0) {
    const isOtherName = quoted && says(quoted) && namedLines(reading, lines, quoted).length === 0;
    return isOtherName ? 'guessed' : 'refused';
  }
  if (own.some(says)) return own.some(hasOtherAmount) ? 'guessed' : 'asked';
  if (naming.some(hasOtherAmount)) return 'refused';
  // In "drop the brushes and the gate", the second clause goes on from the first.
  return says({ start: 0, end: covering(own).end }) ? 'asked' : 'guessed';
}
