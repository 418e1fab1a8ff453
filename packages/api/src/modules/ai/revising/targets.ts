import { searchKey, type AiLine, type Unit } from '@saybill/shared';
import { clip, type Reading } from '../reading/reading.ts';
import { overlap, splitAt, type Span } from '../reading/spans.ts';
import { hasKin, keysOf } from '../reading/words.ts';
import { isLineNumber } from './request.ts';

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

/** The lines that the request, or a part of it, names by a word, place or old figure. Best first. */
function rank(
  reading: Reading,
  lines: readonly AiLine[],
  part?: Span,
): { line: AiLine; score: number }[] {
  const said = reading.words.filter((word) => !part || overlap(word, part)).map(({ key }) => key);
  const text = reading.folded.slice(part?.start, part?.end);
  const placed = [
    ...POSITIONS.filter(([words]) => words.test(text)).map(([, at]) => lines.at(at)),
    ...reading.figures
      .filter((figure) => figure.kind === 'label' && (!part || overlap(figure, part)))
      .flatMap((figure) =>
        isLineNumber(figure, reading.folded)
          ? [lines[figure.value - 1]]
          : lines.filter((line) => [line.quantity, line.unit_price].includes(figure.value)),
      ),
  ];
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

export function lineLabelled(label: string, lines: readonly AiLine[]): AiLine | undefined {
  return lines.find((line) => searchKey(labelOf(line)) === searchKey(label));
}
