import { searchKey, type AiLine, type Unit } from '@saybill/shared';
import { clip, type Reading } from '../reading/reading.ts';
import { blankOut, overlap, type Span } from '../reading/spans.ts';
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

/** Each clause of a request ranks every line. */
const knownKeys = new WeakMap<AiLine, string[]>();

function keysOfLine(line: AiLine): string[] {
  const keys = knownKeys.get(line) ?? [...new Set(keysOf(line.description))];
  knownKeys.set(line, keys);
  return keys;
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
      const keys = keysOfLine(line);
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
function distinctlyNamed(reading: Reading, lines: readonly AiLine[], part: Span): AiLine[] {
  const placed = namedLines({ ...reading, words: [] }, lines, part);
  const named: AiLine[] = [];
  let unclaimed = reading.words.filter((word) => overlap(word, part));
  for (const line of namedLines(reading, lines, part)) {
    const rest = unclaimed.filter(({ key }) => !hasKin(key, keysOfLine(line)));
    const isTwin = named.some(({ description }) => description === line.description);
    if (rest.length < unclaimed.length || isTwin) named.push(line);
    unclaimed = rest;
  }
  return [...placed, ...named];
}

/** Every line asks about every clause, which would take seconds on a long draft. */
const knownNames = new WeakMap<readonly AiLine[], Map<string, AiLine[]>>();

/** `lines` must be those of this one request, since the answers are kept with them. */
export function isNamed(
  line: AiLine,
  lines: readonly AiLine[],
  reading: Reading,
  part: Span,
): boolean {
  const known = knownNames.get(lines) ?? new Map<string, AiLine[]>();
  const key = `${part.start}-${part.end}`;
  const named = known.get(key) ?? distinctlyNamed(reading, lines, part);
  knownNames.set(lines, known.set(key, named));
  return named.includes(line);
}

/** Whether a clause holds nothing but names or numbers of lines, as in "and the gate". */
export function onlyNames(clause: Span, lines: readonly AiLine[], reading: Reading): boolean {
  const said = reading.words.filter((word) => overlap(word, clause));
  const figures = reading.figures.filter((figure) => overlap(figure, clause));
  return (
    said.length + figures.length > 0 &&
    said.every(({ key }) => lines.some((line) => hasKin(key, keysOfLine(line)))) &&
    figures.every((figure) => isLineNumber(figure, reading.folded))
  );
}

/** The folded request, less the "no VAT" and the name "skip" that would read as a line's removal. */
export function saidAbout(line: AiLine, { folded, figures, words }: Reading): string {
  const names = words.filter(
    ({ key, start }) =>
      hasKin(key, keysOfLine(line)) && /\b(?:the|rename) $/.test(folded.slice(0, start)),
  );
  return blankOut(folded, [...figures.filter(({ kind }) => kind === 'vat'), ...names]);
}

export function lineLabelled(label: string, lines: readonly AiLine[]): AiLine | undefined {
  const wanted = searchKey(label);
  return lines
    .filter((line) => wanted.startsWith(searchKey(shortName(line))))
    .find((line) => searchKey(labelOf(line, lines)) === wanted);
}
