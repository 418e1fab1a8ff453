import * as cues from './cues.ts';
import type { Span } from './spans.ts';
import { readUnit, type SaidUnit } from './units.ts';
import { hasKin, tellingWords } from './words.ts';

/** What a figure pays for, if it is a price. */
export interface Pricing {
  /** "At 40" is for each one, and "40 for the lot" for the whole. A bare "40" doesn't say. */
  basis?: 'each' | 'whole';
  per?: SaidUnit;
  /** Where the figure ends, counting words such as "an hour". */
  reach: number;
}

function readPer(before: string, after: string): { per: SaidUnit; length: number } | null {
  const each = cues.EACH_AFTER.exec(after)?.[0];
  if (each) return { per: 'unit', length: each.length };
  const hourly = cues.HOURLY_AFTER.exec(after)?.[0];
  if (hourly) return { per: 'hour', length: hourly.length };

  const link = cues.PER.exec(after)?.[0];
  if (!link) return null;
  const unit = readUnit(after.slice(link.length));
  if (unit) return { per: unit.meaning, length: link.length + unit.length };

  // "8 a bag" is a rate where bags are mentioned. In "140 a doorbell 80", another item starts.
  const noun = /^[a-z]+/.exec(after.slice(link.length))?.[0];
  const plurals = tellingWords(`${before} ${after.slice(0, 40)}`)
    .map(({ key }) => key)
    .filter((key) => /[sx]$/.test(key));
  return noun && (/^\/$|per|par/.test(link) || hasKin(noun, plurals))
    ? { per: 'unit', length: link.length + noun.length }
    : null;
}

export function readPricing(folded: string, { start, end }: Span): Pricing {
  const before = folded.slice(Math.max(0, start - 80), start);
  const taxNote = cues.TAX_NOTE.exec(folded.slice(end))?.[0] ?? '';
  const after = folded.slice(end + taxNote.length);

  const rate = readPer(before, after);
  if (rate) return { basis: 'each', per: rate.per, reach: end + taxNote.length + rate.length };
  if (cues.HOURLY_BEFORE.test(before)) return { basis: 'each', per: 'hour', reach: end };
  if (cues.DAILY_BEFORE.test(before)) return { basis: 'each', per: 'day', reach: end };
  if (cues.WHOLE_BEFORE.test(before) || cues.WHOLE_AFTER.test(after)) {
    return { basis: 'whole', reach: end };
  }
  return { basis: cues.AT_BEFORE.test(before) ? 'each' : undefined, reach: end };
}
