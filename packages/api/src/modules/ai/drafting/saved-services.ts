import { searchKey, type Unit } from '@saybill/shared';
import type { Reading } from '../reading/reading.ts';
import { hasKin, keysOf } from '../reading/words.ts';
import type { SavedService } from './account.ts';

const MAX_CONSIDERED = 40;
const MAX_SHOWN = 8;
const MAX_SHOWN_CHARS = 80;

export interface MentionedService {
  service: SavedService;
  keys: string[];
  /** How much of its name is in the text, up to 1. */
  share: number;
}

/** The services whose name has a word in the text, the most fully named first. */
export function mentionedServices(
  reading: Reading,
  services: readonly SavedService[],
): MentionedService[] {
  const said = [...new Set(reading.words.map((word) => word.key))];
  return services
    .map((service) => {
      const keys = keysOf(service.name);
      // "Day rate" has no telling word.
      const share =
        keys.length === 0
          ? Number(reading.folded.includes(searchKey(service.name)))
          : keys.filter((key) => hasKin(key, said)).length / keys.length;
      return { service, keys, share };
    })
    .filter(({ share }) => share > 0)
    .sort((a, b) => b.share - a.share || b.keys.length - a.keys.length);
}

/**
 * The services that the text singles out. Shown every one that shares the word "paint", a small
 * model makes a line of each.
 */
export function namesToShow({ words }: Reading, mentioned: readonly MentionedService[]): string[] {
  const said = [...new Set(words.map(({ key }) => key))];
  const isSingledOut = (one: MentionedService): boolean => {
    const shared = said.filter((key) => hasKin(key, one.keys));
    return mentioned.every(
      (other) => other === one || !shared.every((key) => hasKin(key, other.keys)),
    );
  };
  return mentioned
    .slice(0, MAX_CONSIDERED)
    .filter((one) => one.share === 1 || (one.share >= 0.5 && isSingledOut(one)))
    .map(({ service }) => service.name);
}

/** A few names, so that the model calls the work what the user saved it as. It sees no price. */
export function listForModel(serviceNames: readonly string[]): string {
  const names = serviceNames
    .slice(0, MAX_SHOWN)
    .map((name) => name.replace(/\s+/g, ' ').slice(0, MAX_SHOWN_CHARS));
  return names.length > 0 ? `Saved names: ${names.join('; ')}\n` : '';
}

export interface ServiceMatch {
  service: SavedService;
  /** False when the user said only part of its name, or may mean other work. */
  isCertain: boolean;
  /** The description has words of its name that the user didn't say. */
  addsWords?: boolean;
}

/** "The photo booth" may be the saved "Photo booth with prints", if it can be no other. */
function shortenedName(
  described: readonly string[],
  candidates: readonly MentionedService[],
): ServiceMatch | null {
  const [only, another] = candidates.filter(
    ({ keys }) => described.length > 0 && described.every((key) => hasKin(key, keys)),
  );
  return only && !another ? { service: only.service, isCertain: false } : null;
}

/** The saved service that a line's description names. */
export function serviceFor(
  description: string,
  saidUnit: Unit | undefined,
  mentioned: readonly MentionedService[],
): ServiceMatch | null {
  const described = keysOf(description);
  const candidates = mentioned.filter(
    ({ service }) => !saidUnit || saidUnit === 'unit' || saidUnit === service.unit,
  );
  const [best, second] = candidates
    .filter(({ service, keys }) =>
      keys.length === 0
        ? searchKey(service.name) === searchKey(description)
        : keys.every((key) => hasKin(key, described)),
    )
    .map((match) => ({
      ...match,
      isExact: searchKey(match.service.name) === searchKey(description),
    }))
    .sort((a, b) => Number(b.isExact) - Number(a.isExact) || b.keys.length - a.keys.length);
  if (!best) return shortenedName(described, candidates);

  // "Pipe 15 mm" and "Pipe 22 mm" have the same words.
  const hasTwin = second?.keys.length === best.keys.length;
  const mayDifferInSize = !best.isExact && /\d/.test(best.service.name);
  const addsNothing = described.every((key) => hasKin(key, best.keys));
  const isSameWork = addsNothing || saidUnit === best.service.unit;
  return {
    service: best.service,
    addsWords: best.share < 1,
    isCertain: best.share === 1 && isSameWork && !hasTwin && !mayDifferInSize,
  };
}
