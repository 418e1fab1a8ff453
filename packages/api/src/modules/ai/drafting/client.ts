import { LIMITS, nameWords, similarlyNamed, type Flag } from '@saybill/shared';
import { clip, quote, type Reading } from '../reading/reading.ts';
import { keysOf } from '../reading/words.ts';
import type { Account } from './account.ts';
import { flag } from './flags.ts';

interface Checked {
  value: string | null;
  flags: Flag[];
}

const INTRODUCES_A_NAME =
  /\b(?:client|cliente|customer|for|pour|chez|mr|mrs|ms|miss|mister|missus|dr|m|mme|monsieur|madame)\b(?: is| c'est)?[ .:]*$/;

const TITLE = String.raw`(?:M|[Mm](?:rs?|s|me|lle|iss|ister|issus|onsieur|adame)|Dr)\.?`;
const NAME_WORD = String.raw`\p{Lu}[\p{Ll}'’][\p{L}'’-]*`;
const TITLED_NAME = new RegExp(String.raw`(?<!\p{L})${TITLE}(?: ${NAME_WORD})+`, 'gu');
const LIKELY_NAME = new RegExp(
  String.raw`(?<!\p{L})(?:(?:${TITLE}|\p{Lu}[\p{L}'’-]*)(?: (?:& )?${NAME_WORD})+` +
    String.raw`|(?<=\b(?:for|pour|chez|client) (?:the )?)${NAME_WORD})`,
  'gu',
);

/** Words whose capitals suggest a name. */
export function likelyNames({ simplified }: Reading): string[] {
  return simplified.match(LIKELY_NAME) ?? [];
}

/** The one "Mrs Halloran" of a text, for when the model found no client in it. */
export function onlyTitledName({ simplified }: Reading): string | null {
  const [name = null, another] = simplified.match(TITLED_NAME) ?? [];
  return another ? null : name;
}

/** The client's name, if it is in the user's words and reads like a name there. */
export function checkClientName(
  answered: string | null,
  reading: Reading,
  clients: Account['clients'],
): Checked {
  const name = clip((answered ?? '').replace(/\s+/g, ' '), LIMITS.maxNameChars);
  const said = new Set(reading.folded.split(/[^\p{L}\d]+/u));
  const parts = nameWords(name).flatMap((word) => word.match(/[\p{L}\d]+/gu) ?? []);
  const isSaid = (part: string): boolean => said.has(part) || reading.text.includes(name);
  if (keysOf(name).length === 0 || !parts.some(isSaid)) return { value: null, flags: [] };
  if (!parts.every(isSaid)) return { value: name, flags: [flag('client_name', 'not_said')] };

  const isName =
    reading.words.some(
      ({ key, start }) =>
        parts.includes(key) &&
        (!/^\p{Ll}/u.test(reading.text.slice(start)) ||
          INTRODUCES_A_NAME.test(reading.folded.slice(0, start))),
    ) || similarlyNamed(name, clients).length > 0;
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
