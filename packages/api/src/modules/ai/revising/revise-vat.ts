import type { AiLine, Flag } from '@saybill/shared';
import { flag } from '../drafting/flags.ts';
import { saidRates, toBasisPoints } from '../drafting/vat.ts';
import { quote, type Reading } from '../reading/reading.ts';
import { covering, overlap, pattern } from '../reading/spans.ts';
import { withFlags } from './change-line.ts';
import { clausesOf, namedLines } from './targets.ts';

const SAYS_WHERE = /\b(?:on|for|sur|pour)\b/;

/** "10 % VAT on the tiles" is that line's own rate. One that names no line is the document's. */
export function reviseVat<Line extends AiLine>(
  reading: Reading,
  lines: readonly Line[],
): { lines: Line[]; rate: number | null; flags: Flag[] } {
  const rates = saidRates(reading).map((figure) => {
    const clause = covering(clausesOf(reading).filter((one) => overlap(one, figure)));
    // Dictation runs on, so a line's name after the rate counts only if "on" or "for" leads to it.
    const leadsOn = pattern`^(?: \w+){0,3} ${SAYS_WHERE}`.test(reading.folded.slice(figure.reach));
    return {
      rate: toBasisPoints(figure.value) / 100,
      named: namedLines(reading, lines, leadsOn ? clause : { ...clause, end: figure.end }),
      // As in "add a boiler at 900 with 5 % VAT".
      mayBeNarrower:
        SAYS_WHERE.test(reading.folded.slice(clause.start, clause.end)) ||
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
