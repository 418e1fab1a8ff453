import { searchKey, type AiLine, type Unit } from '@saybill/shared';
import { clip, type Reading } from '../reading/reading.ts';
import { overlap, type Span } from '../reading/spans.ts';
import { hasKin, keysOf } from '../reading/words.ts';
import { isLineNumber } from './request.ts';

const MAX_LABEL_CHARS = 60;
const POSITIONS: [RegExp, number][] = [
  [/\b(?:first|1st|premiere?|1ere?)\b/, 0],
  [/\b(?:seconde?|2nd|deuxieme|2eme)\b/, 1],
  [/\b(?:third|3rd|troisieme|3eme)\b/, 2],
  [/\b(?:fourth|4th|quatrieme|4eme)\b/, 3],
  [/\b(?:last|derniere?)\b/, -1],
];

/** Some servers build a broken grammar from quotes and backslashes. */
function shortName({ description }: AiLine): string {
  return clip(description.replace(/["\\\s]+/g, ' '), MAX_LABEL_CHARS) || '?';
}

/** What the model calls one of a draft's lines. A second of the same name is "Travel (2)". */
export function labelOf(line: AiLine, lines: readonly AiLine[]): string {
  const name = shortName(line);
  const twins = lines.slice(0, lines.indexOf(line)).filter((other) => shortName(other) === name);
  return twins.length > 0 ? `${name} (${twins.length + 1})` : name;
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

/** "The wire brushes" has a word of the line "Brushes", but only as part of another's name. */
export function isNamed(
  line: AiLine,
  lines: readonly AiLine[],
  reading: Reading,
  part: Span,
): boolean {
  const named = namedLines(reading, lines, part);
  if (!named.includes(line)) return false;
  const better = named
    .slice(0, named.indexOf(line))
    .filter(({ description }) => description !== line.description)
    .flatMap(({ description }) => keysOf(description));
  const words = reading.words.filter(({ key }) => !hasKin(key, better));
  return namedLines({ ...reading, words }, lines, part).includes(line);
}

export function lineLabelled(label: string, lines: readonly AiLine[]): AiLine | undefined {
  const wanted = searchKey(label);
  return lines
    .filter((line) => wanted.startsWith(searchKey(shortName(line))))
    .find((line) => searchKey(labelOf(line, lines)) === wanted);
}
