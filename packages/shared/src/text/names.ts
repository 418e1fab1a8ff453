import { distance } from 'fastest-levenshtein';
import { searchKey } from './search.ts';

const TITLES_AND_FORMS = new Set(
  `m mr mrs ms miss mister missus dr mme mlle monsieur madame mademoiselle docteur
   ltd limited llc inc plc gmbh sarl sas sasu eurl sa sci ei the and et`.split(/\s+/),
);

/** The words that tell one name from another: "Mme Dupont" gives ["dupont"]. */
export function nameWords(name: string): string[] {
  const words = searchKey(name)
    .split(/[\s.,&'()/-]+/)
    .filter(Boolean);
  const telling = words.filter((word) => !TITLES_AND_FORMS.has(word));
  return telling.length > 0 ? telling : words;
}

/** 1 for the same word, 0 once more than a quarter of the letters differ. */
function wordLikeness(a: string, b: string): number {
  const likeness = 1 - distance(a, b) / Math.max(a.length, b.length);
  return likeness >= 0.75 ? likeness : 0;
}

function nameLikeness(a: string[], b: string[]): number {
  const [fewer, more] = a.length <= b.length ? [a, b] : [b, a];
  let total = 0;
  for (const word of fewer) {
    const best = Math.max(...more.map((other) => wordLikeness(word, other)));
    // "Le Goff" may be heard as "Legoff", but "Jean Martin" is not "Paul Martin".
    if (best === 0) return a.join('') === b.join('') ? 1 : 0;
    total += best;
  }
  // Spelling counts first; words left over only break ties.
  return fewer.length === 0 ? 0 : total / fewer.length - (more.length - fewer.length) / 1000;
}

/** The records whose name resembles what was said, best first: "dupond" finds "Mme Dupont". */
export function similarlyNamed<Named extends { name: string }>(
  said: string,
  records: readonly Named[],
): Named[] {
  const saidWords = nameWords(said);
  const saidKey = searchKey(said);
  return records
    .map((record) => ({ record, likeness: nameLikeness(saidWords, nameWords(record.name)) }))
    .filter(({ likeness }) => likeness > 0)
    .map((match) => ({ ...match, edits: distance(saidKey, searchKey(match.record.name)) }))
    .sort((a, b) => b.likeness - a.likeness || a.edits - b.edits)
    .map(({ record }) => record);
}
