import { LIMITS, type Flag, type FlagField, type FlagReason } from '@saybill/shared';

export function flag(field: FlagField, reason: FlagReason, words?: string): Flag {
  return words ? { field, reason, words } : { field, reason };
}

/** A field shows one reason, the first found. The lines as a whole can have one for each figure. */
export function withoutRepeats(flags: readonly Flag[]): Flag[] {
  const isSame = (a: Flag, b: Flag): boolean =>
    a.field === b.field && (a.field !== 'lines' || a.words === b.words);
  return flags
    .filter((one, index) => flags.findIndex((other) => isSame(one, other)) === index)
    .slice(0, LIMITS.maxLines);
}

export function flaggedFields(...holders: readonly { flags: readonly Flag[] }[]): FlagField[] {
  return [...new Set(holders.flatMap(({ flags }) => flags.map(({ field }) => field)))];
}

/** The flags after a change: a field that was set again loses those that it had. */
export function replaceFlags(
  old: readonly Flag[],
  changed: readonly FlagField[],
  found: readonly Flag[],
): Flag[] {
  return withoutRepeats([...found, ...old.filter(({ field }) => !changed.includes(field))]);
}
