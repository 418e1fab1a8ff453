import { LIMITS, nameWords, similarlyNamed, type Flag } from '@saybill/shared';
import { CORRECTION } from '../reading/cues.ts';
import { clip, quote, type Reading } from '../reading/reading.ts';
import { fold, pattern } from '../reading/spans.ts';
import { hasKin, keysOf } from '../reading/words.ts';
import type { Account } from './account.ts';
import type { AnsweredLine } from './draft-question.ts';
import { flag } from './flags.ts';

interface Checked {
  value: string | null;
  flags: Flag[];
}

const INTRODUCES_A_NAME =
  /\b(?:client|cliente|customer|for|pour|pr|chez|mr|mrs|ms|miss|mister|missus|dr|m|mme|monsieur|madame)\b(?: is| c'est)?[ .:]*$/;

/** "Bill Turner" is a name, and "Bill Ashgrove Mutual" an order. */
const LEADING_ORDER = /^(?:bill(?= \S+ \S)|invoice|quote|facture|devis|cliente?) /i;

const TITLE = String.raw`(?:M|[Mm](?:rs?|s|me|lle|iss|ister|issus|onsieur|adame)|Dr)\.?`;
const NAME_WORD = String.raw`\p{Lu}[\p{Ll}'’][\p{L}'’-]*`;
const PLAIN_NAME = new RegExp(
  String.raw`(?:(?<!\p{L})${TITLE}|(?<=^(?:\p{Ll}{2,5} )?|\b(?:for|pour|chez) )${NAME_WORD})` +
    `(?: ${NAME_WORD})+`,
  'gu',
);
const OPENING_NAME = new RegExp(`^(?:${TITLE}|${NAME_WORD})(?: ${NAME_WORD})+`, 'u');
const CORRECTS_A_NAME = pattern`^(?:,? ${CORRECTION})+,? `;

/**
 * For when the model found no client: the text's one name that has a title, follows "for" or opens
 * the text without describing work.
 */
export function overlookedName({ simplified }: Reading, lines: readonly AnsweredLine[]): Checked {
  const isTitled = (name: string): boolean => new RegExp(`^${TITLE} `).test(name);
  const described = lines.flatMap(({ work }) => keysOf(work));
  const [name, another] = (simplified.match(PLAIN_NAME) ?? []).filter(
    (found) =>
      isTitled(found) ||
      /\b(?:for|pour|chez) $/.test(simplified.slice(0, simplified.indexOf(found))) ||
      !keysOf(found).some((key) => hasKin(key, described)),
  );
  if (!name || another) return { value: null, flags: [] };
  const value = clip(name, LIMITS.maxNameChars);
  return { value, flags: isTitled(name) ? [] : [flag('client_name', 'unclear', value)] };
}

/** A model may miscopy a name, so one that nearly stands in the text is taken from there. */
function asWritten(name: string, text: string, said: ReadonlySet<string>): string {
  const wanted = nameWords(name);
  if (wanted.every((word) => said.has(word))) return name;
  const words = text.split(/[\s,;:()"«»“”]+/);
  const { length } = name.split(' ');
  const phrases = words
    .map((_, index) => ({
      name: words
        .slice(index, index + length)
        .join(' ')
        .replace(/[.!?]$/, ''),
    }))
    .filter((phrase) => nameWords(phrase.name).length === wanted.length);
  return similarlyNamed(name, phrases)[0]?.name ?? name;
}

/** The second name in "madame Girard, non pardon, madame Giraud". */
function correctedName(name: string, { text, folded }: Reading): string | undefined {
  const start = folded.lastIndexOf(fold(name));
  const correction = CORRECTS_A_NAME.exec(folded.slice(start + name.length))?.[0];
  if (start < 0 || !correction) return undefined;
  const next = OPENING_NAME.exec(text.slice(start + name.length + correction.length))?.[0];
  return next && clip(next, LIMITS.maxNameChars);
}

/** The client's name, if it is in the user's words and reads like a name there. */
export function checkClientName(
  answered: string | null,
  reading: Reading,
  clients: Account['clients'],
): Checked {
  const said = new Set(reading.folded.split(/[^\p{L}\d]+/u));
  const tidied = (answered ?? '').replace(/\s+/g, ' ').replace(LEADING_ORDER, '');
  const name = clip(asWritten(tidied, reading.text, said), LIMITS.maxNameChars);
  const parts = nameWords(name).flatMap((word) => word.match(/[\p{L}\d]+/gu) ?? []);
  const isSaid = (part: string): boolean => said.has(part) || reading.text.includes(name);
  if (keysOf(name).length === 0 || !parts.some(isSaid)) return { value: null, flags: [] };
  if (!parts.every(isSaid)) return { value: name, flags: [flag('client_name', 'not_said')] };

  const corrected = correctedName(name, reading);
  if (corrected) return { value: corrected, flags: [flag('client_name', 'unclear', corrected)] };

  const signsOff = new RegExp(`[,.\\n-] ?${parts.join('.')}$`).test(reading.folded);
  const isName =
    signsOff ||
    reading.words.some(
      ({ key, start }) =>
        parts.includes(key) &&
        (!/^\p{Ll}/u.test(reading.text.slice(start)) ||
          INTRODUCES_A_NAME.test(reading.folded.slice(0, start))),
    ) ||
    similarlyNamed(name, clients).length > 0;
  return { value: name, flags: isName ? [] : [flag('client_name', 'unclear', name)] };
}

/** Code finds addresses by itself, so the model can't misspell one. */
export function checkClientEmail(reading: Reading): Checked {
  const [email] = reading.emails;
  if (!email) return { value: null, flags: [] };
  const isClear =
    !email.isAmbiguous && reading.emails.every((one) => one.address === email.address);
  return {
    value: email.address,
    flags: isClear ? [] : [flag('client_email', 'unclear', quote(reading, email))],
  };
}
