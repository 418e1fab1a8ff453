import type { AiLine } from '@saybill/shared';
import { canBeQuantity, shownValue } from '../reading/figures.ts';
import type { Reading } from '../reading/reading.ts';
import { overlap, spansOf, type Span } from '../reading/spans.ts';
import { hasKin, keysOf } from '../reading/words.ts';
import { ALL_BUT, KEEPING, NOT_REMOVING, ONE, REMOVAL } from './intents.ts';
import { clausesOf } from './request.ts';
import { isNamed, namedLines, onlyNames, saidAbout } from './targets.ts';

/** How many of a line a part of the request counts: "one window", "2 of the tiles", "a day". */
export function countOf(
  line: AiLine,
  { folded, figures }: Reading,
  part: Span,
): number | undefined {
  const isCounted = ({ end }: Span): boolean =>
    keysOf(/^ (?:of the |des? )?[a-z]+/.exec(folded.slice(end))?.[0] ?? '').some((key) =>
      hasKin(key, keysOf(line.description)),
    );
  const count = figures
    .filter((figure) => canBeQuantity(figure) && overlap(figure, part))
    .find((figure) => (figure.unit ? figure.unit === line.unit : isCounted(figure)));
  if (count) return shownValue(count);
  const ones = spansOf(folded, /(?<!add |ajoute[rsz]? )\b(?:one|an?|une?)\b/).filter((word) =>
    overlap(word, part),
  );
  return ones.some(isCounted) ? 1 : undefined;
}

/**
 * What to make of the model's wish to remove a line, for which it `quoted` a part of the request.
 * It is `guessed` when that part calls the line by another name or only implies that it goes,
 * `unfounded` when it is about something else, and `denied` when the request says to keep the line.
 */
export function judgeRemoval(
  line: AiLine,
  lines: readonly AiLine[],
  reading: Reading,
  quoted: Span,
): 'asked' | 'guessed' | 'unfounded' | 'denied' {
  const { figures } = reading;
  const folded = saidAbout(line, reading);
  const has =
    (cue: RegExp) =>
    (part: Span): boolean =>
      cue.test(folded.slice(part.start, part.end));
  const saysToGo = has(REMOVAL);
  const hasOtherAmount = (part: Span): boolean =>
    figures.some(
      (figure) =>
        figure.kind !== 'label' &&
        overlap(figure, part) &&
        ![line.quantity, line.unit_price].includes(figure.value),
    );

  const naming = clausesOf(reading).filter((clause) => isNamed(line, lines, reading, clause));
  const [exception] = spansOf(folded, ALL_BUT);
  if (exception) {
    return isNamed(line, lines, reading, { ...exception, end: folded.length })
      ? 'denied'
      : 'guessed';
  }
  if (naming.some(has(NOT_REMOVING))) return 'denied';

  const own = naming
    .map(({ start, end }) => ({
      start: Math.max(start, quoted.start),
      end: Math.min(end, quoted.end),
    }))
    .filter((part) => part.start < part.end && isNamed(line, lines, reading, part));
  if ([...naming, ...own].some((part) => has(KEEPING)(part) && !saysToGo(part))) return 'denied';
  if (own.length === 0) {
    const isOtherName = saysToGo(quoted) && namedLines(reading, lines, quoted).length === 0;
    return isOtherName ? 'guessed' : 'unfounded';
  }
  if (line.quantity > 1 && own.some(has(ONE))) return 'unfounded';
  if (!own.some(saysToGo) && naming.some(hasOtherAmount)) return 'unfounded';

  const hasTwin = lines.some((other) => other !== line && other.description === line.description);
  // In "drop the brushes and the gate", the second clause goes on from the first.
  const goesOn = naming.some(
    (one) => onlyNames(one, lines, reading) && saysToGo({ ...one, start: 0 }),
  );
  const isPlain = !hasTwin && !own.some(hasOtherAmount) && !own.some(has(KEEPING));
  return isPlain && (goesOn || own.some(saysToGo)) ? 'asked' : 'guessed';
}
