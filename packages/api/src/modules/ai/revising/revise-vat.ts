import type { AiLine, Flag } from '@saybill/shared';
import { flag } from '../drafting/flags.ts';
import { saidRates, toBasisPoints } from '../drafting/vat.ts';
import type { Figure } from '../reading/figures.ts';
import { quote, type Reading } from '../reading/reading.ts';
import { overlap, type Span } from '../reading/spans.ts';
import { withFlags } from './change-line.ts';
import { ALL_BUT } from './intents.ts';
import { clauseAround } from './request.ts';
import { namedLines } from './targets.ts';

/** What follows the rate in "10 % VAT on the tiles and the grout". */
const SAYS_WHERE =
  /^(?: \w+){0,3} (?:on|for|to|from|sur|pour|du)\b[^,;.\n]*?(?: (?:and|et) (?:(?:the|l[ea]s?) |l')?\w+)*(?=$|[,;.\n]| (?:and|but|et|mais) )/;

/** Dictation runs on, so a line's name after the rate counts only if "on" or "for" leads to it. */
function scopeOf(rate: Figure, reading: Reading): Span {
  const where = SAYS_WHERE.exec(reading.folded.slice(rate.reach))?.[0] ?? '';
  return { start: clauseAround(reading, rate).start, end: rate.reach + where.length };
}

/**
 * "10 % VAT on the tiles" is that line's own rate. One that names no line is the document's. A line
 * that is `edited` may be named for that reason alone.
 */
export function reviseVat<Line extends AiLine>(
  reading: Reading,
  lines: readonly Line[],
  edited: readonly AiLine[],
): { lines: Line[]; rate: number | null; flags: Flag[] } {
  const hasException = ALL_BUT.test(reading.folded);
  const rates = saidRates(reading).map((figure) => {
    const clause = clauseAround(reading, figure);
    const scope = scopeOf(figure, reading);
    const namedAfter = namedLines(reading, lines, { ...scope, start: figure.reach });
    const isForVat = (line: AiLine): boolean => namedAfter.includes(line) || !edited.includes(line);
    return {
      rate: toBasisPoints(figure.value) / 100,
      named: hasException ? [] : namedLines(reading, lines, scope).filter(isForVat),
      // As in "add a boiler at 900 with 5 % VAT".
      mayBeNarrower:
        hasException ||
        scope.end > figure.reach ||
        namedLines(reading, lines, clause).length > 0 ||
        reading.figures.some((other) => other !== figure && overlap(other, clause)),
      isAmbiguous: figure.isAmbiguous,
      flags: [flag('vat_rate', 'unclear', quote(reading, clause))],
    };
  });
  const [general, another] = rates.filter(({ named }) => named.length === 0);
  return {
    rate: general?.rate ?? null,
    flags:
      general && (another || general.mayBeNarrower || general.isAmbiguous) ? general.flags : [],
    lines: lines.map((line) => {
      const own = rates.find(({ named }) => named.includes(line));
      if (!own) return line;
      const isClear = own.named.length === 1 && !own.isAmbiguous;
      return withFlags({ ...line, vat_rate: own.rate }, ['vat_rate'], isClear ? [] : own.flags);
    }),
  };
}
