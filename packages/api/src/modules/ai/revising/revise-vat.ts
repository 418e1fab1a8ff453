import type { AiLine, Flag } from '@saybill/shared';
import { flag } from '../drafting/flags.ts';
import { saidRates, toBasisPoints } from '../drafting/vat.ts';
import type { Figure } from '../reading/figures.ts';
import { quote, type Reading } from '../reading/reading.ts';
import { overlap, type Span } from '../reading/spans.ts';
import { withFlags } from './change-line.ts';
import type { Edit } from './edit-schema.ts';
import { ALL_BUT } from './intents.ts';
import { clauseAround, clausesOf } from './request.ts';
import { isNamed, lineLabelled, namedLines, onlyNames } from './targets.ts';

const SAYS_WHERE = /^(?: \w+){0,3} (?:on|for|to|from|sur|pour|du)\b(?! everything| tout\b)/;

/** The words that say what a rate is for, as in "10 % VAT on the tiles, the grout and the trim". */
function scopeOf(rate: Figure, reading: Reading, lines: readonly AiLine[]): Span {
  const clauses = clausesOf(reading);
  const own = clauseAround(reading, rate);
  const isOther = (clause: Span): boolean => !onlyNames(clause, lines, reading);
  const start = clauses.findLast((one) => one.end < own.start && isOther(one))?.end ?? 0;
  const end = clauses.find((one) => one.start > own.end && isOther(one))?.start;
  // Dictation runs on, so a name after the rate counts only if "on" or "for" leads to it.
  const leadsOn =
    SAYS_WHERE.test(reading.folded.slice(rate.reach)) ||
    /off$/.test(reading.folded.slice(0, rate.reach));
  return { start, end: leadsOn ? (end ?? reading.text.length) : rate.reach };
}

/** "10 % VAT on the tiles" is that line's own rate. One that names no line is the document's. */
export function reviseVat<Line extends AiLine>(
  reading: Reading,
  lines: readonly Line[],
  edits: readonly Edit[],
): { lines: Line[]; rate: number | null; flags: Flag[] } {
  // A line with an edit may be named for that reason alone.
  const edited = edits.flatMap(({ work }) => lineLabelled(work, lines) ?? []);
  const hasException = ALL_BUT.test(reading.folded);
  const rates = saidRates(reading).map((figure) => {
    const scope = scopeOf(figure, reading, lines);
    const named = namedLines(reading, lines, scope).filter((line) =>
      isNamed(
        line,
        lines,
        reading,
        edited.includes(line) ? { ...scope, start: figure.reach } : scope,
      ),
    );
    const clause = clauseAround(reading, figure);
    return {
      rate: toBasisPoints(figure.value) / 100,
      named: hasException ? [] : named,
      mayBeNarrower:
        scope.end > figure.reach ||
        namedLines(reading, lines, clause).length > 0 ||
        reading.figures.some((other) => other !== figure && overlap(other, clause)),
      isAmbiguous: figure.isAmbiguous,
      flags: [flag('vat_rate', 'unclear', quote(reading, clause))],
    };
  });

  const [general, another] = rates.filter(({ named }) => named.length === 0);
  const accountedFor = [...edited, ...rates.flatMap(({ named }) => named)];
  const mayBeForOneLine =
    hasException ||
    edits.some(({ action }) => action === 'add') ||
    namedLines(reading, lines).some((line) => !accountedFor.includes(line));
  const isClear = !another && !mayBeForOneLine && !general?.mayBeNarrower && !general?.isAmbiguous;
  return {
    rate: general?.rate ?? null,
    flags: general && !isClear ? general.flags : [],
    lines: lines.map((line) => {
      const own = rates.find(({ named }) => named.includes(line));
      if (!own) {
        const keepsAnotherRate = general && (line.vat_rate ?? general.rate) !== general.rate;
        return keepsAnotherRate ? withFlags(line, [], general.flags) : line;
      }
      const isSure = own.named.length === 1 && !own.isAmbiguous;
      return withFlags({ ...line, vat_rate: own.rate }, ['vat_rate'], isSure ? [] : own.flags);
    }),
  };
}
