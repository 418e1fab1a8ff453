import { searchKey, type AiLine, type Flag, type Unit } from '@saybill/shared';
import { flag } from '../drafting/flags.ts';
import { OTHER_PRICE } from '../drafting/qualifiers.ts';
import { canBeQuantity } from '../reading/figures.ts';
import { clip, quote, type Reading } from '../reading/reading.ts';
import { overlap, splitAt, type Span } from '../reading/spans.ts';
import { hasKin, keysOf } from '../reading/words.ts';
import { KEEPING, ONE_OF_THEM, REMOVAL } from './intents.ts';

const BETWEEN_CLAUSES = /[,;.](?: |$)|\n| (?:and|but|et|mais) /;
const MAX_LABEL_CHARS = 60;
const POSITIONS: [RegExp, number][] = [
  [/\b(?:first|premiere?)\b/, 0],
  [/\b(?:second|seconde|deuxieme)\b/, 1],
  [/\b(?:third|troisieme)\b/, 2],
  [/\b(?:fourth|quatrieme)\b/, 3],
  [/\b(?:last|derniere?)\b/, -1],
];

/** What the model calls a line. Some servers build a broken grammar from quotes and backslashes. */
export function labelOf({ description }: AiLine): string {
  return clip(description.replace(/["\\\s]+/g, ' '), MAX_LABEL_CHARS) || '?';
}

/** The lines that the request, or a part of it, names by a word or by position. Likeliest first. */
function rank(
  reading: Reading,
  lines: readonly AiLine[],
  part?: Span,
): { line: AiLine; score: number }[] {
  const said = reading.words.filter((word) => !part || overlap(word, part)).map(({ key }) => key);
  const text = reading.folded.slice(part?.start, part?.end);
  const placed = POSITIONS.filter(([words]) => words.test(text)).map(([, at]) => lines.at(at));
  return lines
    .map((line) => {
      const keys = keysOf(line.description);
      const named = keys.filter((key) => hasKin(key, said)).length;
      return { line, score: named + named / (keys.length + 1) + (placed.includes(line) ? 0.5 : 0) };
    })
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score);
}

export function namedLines(reading: Reading, lines: readonly AiLine[], part?: Span): AiLine[] {
  return rank(reading, lines, part).map(({ line }) => line);
}

/** The one line that a part of the request can mean: by its name, its unit, or being alone. */
export function meantLine(
  reading: Reading,
  lines: readonly AiLine[],
  part?: Span,
  unit?: Unit,
): AiLine | undefined {
  const [best, second] = rank(reading, lines, part);
  if (best) return best.score === second?.score ? undefined : best.line;
  const alike = lines.length > 1 && unit ? lines.filter((line) => line.unit === unit) : lines;
  return alike.length === 1 ? alike[0] : undefined;
}

export function clausesOf({ folded }: Reading): Span[] {
  return splitAt(folded, BETWEEN_CLAUSES);
}

/** A removed line can't carry a flag, so one goes only if the request names it best and says to. */
export function isAskedToGo(line: AiLine, lines: readonly AiLine[], reading: Reading): boolean {
  const { folded, figures } = reading;
  return clausesOf(reading).some((clause) => {
    const ranked = rank(reading, lines, clause);
    const words = folded.slice(clause.start, clause.end);
    const own = figures.filter((figure) => overlap(figure, clause));
    const isPartial =
      (line.quantity > 1 && ONE_OF_THEM.test(words)) ||
      own.some((figure) => canBeQuantity(figure) && figure.value < line.quantity);
    // In "drop the brushes and the gate", the second clause goes on from the first.
    const goesOn = own.length === 0 && !KEEPING.test(words);
    return (
      ranked.some((one) => one.line === line && one.score === ranked[0]?.score) &&
      !isPartial &&
      REMOVAL.test(goesOn ? folded : words)
    );
  });
}

/** Flags for what a request asks of a line and no edit did: "travel is free", "take one off". */
export function unappliedWishes(
  line: AiLine,
  lines: readonly AiLine[],
  wasToBeRemoved: boolean,
  reading: Reading,
): Flag[] {
  return clausesOf(reading).flatMap((clause) => {
    const words = reading.folded.slice(clause.start, clause.end);
    const isFree = OTHER_PRICE.test(words);
    const isAsked = isFree || (wasToBeRemoved && REMOVAL.test(words));
    return isAsked && (lines.length === 1 || namedLines(reading, [line], clause).length > 0)
      ? [flag(isFree ? 'unit_price' : 'quantity', 'unclear', quote(reading, clause))]
      : [];
  });
}

export function lineLabelled(label: string, lines: readonly AiLine[]): AiLine | undefined {
  return lines.find((line) => searchKey(labelOf(line)) === searchKey(label));
}
