interface Vocabulary {
  small: ReadonlyMap<string, number>;
  hundred: RegExp;
  thousand: RegExp;
  point: string;
  french: boolean;
}

/** A number, and the index of the first word after it. */
interface Counted {
  value: number;
  next: number;
}

function numbered(words: string, first: number, step: number): [string, number][] {
  return words
    .split(/\s+/)
    .flatMap((spellings, index) =>
      spellings.split('/').map((word): [string, number] => [word, first + index * step]),
    );
}

const ENGLISH: Vocabulary = {
  small: new Map([
    ...numbered('zero/nought one two three four five six seven eight nine ten eleven twelve', 0, 1),
    ...numbered('thirteen fourteen fifteen sixteen seventeen eighteen nineteen', 13, 1),
    ...numbered('twenty thirty forty/fourty fifty sixty seventy eighty ninety', 20, 10),
  ]),
  hundred: /^hundred$/,
  thousand: /^(thousand|grand)$/,
  point: 'point',
  french: false,
};

const FRENCH: Vocabulary = {
  small: new Map([
    ...numbered('zero un/une deux trois quatre cinq six sept huit neuf dix onze douze', 0, 1),
    ...numbered('treize quatorze quinze seize', 13, 1),
    ...numbered('vingt trente quarante cinquante soixante septante huitante nonante', 20, 10),
  ]),
  hundred: /^cents?$/,
  thousand: /^milles?$/,
  point: 'virgule',
  french: true,
};

/** "Trente et un euros" is 31, but in "trente et un joint" the last word starts another item. */
const FOLLOWS_A_COUNT = /^$|[sx]$|^(a|de|du|et|euro|ht|l|la|le|mille|par|piece|pour|ttc|virgule)$/;

function isArticle(words: readonly string[], at: number): boolean {
  return /^une?$/.test(words[at] ?? '') && !FOLLOWS_A_COUNT.test(words[at + 1] ?? '');
}

function belowHundred(words: readonly string[], at: number, language: Vocabulary): Counted | null {
  const isEighty = words[at] === 'quatre' && /^vingts?$/.test(words[at + 1] ?? '');
  const value = language.french && isEighty ? 80 : language.small.get(words[at] ?? '');
  if (value === undefined) return null;
  const tens = { value, next: at + (isEighty ? 2 : 1) };
  if (value % 10 !== 0 || value < (language.french ? 10 : 20)) return tens;

  const isJoined = words[tens.next] === 'et' && /^(une?|onze)$/.test(words[tens.next + 1] ?? '');
  const restAt = tens.next + (isJoined ? 1 : 0);
  const rest = isArticle(words, restAt) ? null : belowHundred(words, restAt, language);
  const least = value === 10 ? 7 : 1;
  const most = language.french && (value === 60 || value === 80) ? 19 : 9;
  return rest && rest.value >= least && rest.value <= most
    ? { value: value + rest.value, next: rest.next }
    : tens;
}

/** Reads "<lower> hundred and <lower>", or the same with "thousand". */
function scaled(
  words: readonly string[],
  at: number,
  language: Vocabulary,
  size: 100 | 1000,
): Counted | null {
  const name = size === 100 ? language.hundred : language.thousand;
  const lower = (from: number): Counted | null =>
    size === 100 ? belowHundred(words, from, language) : scaled(words, from, language, 100);

  const head = lower(at);
  const nameAt = head?.next ?? (!language.french && words[at] === 'a' ? at + 1 : at);
  const isAdjective = nameAt === at && words[at] === 'grand';
  const isNextNumber = language.french && size === 100 && (head?.value ?? 0) > 19;
  if (!name.test(words[nameAt] ?? '') || isAdjective || isNextNumber) return head;

  const round = { value: (head?.value ?? 1) * size, next: nameAt + 1 };
  const restAt = round.next + (words[round.next] === 'and' ? 1 : 0);
  const rest = isArticle(words, restAt) ? null : lower(restAt);
  return rest && rest.value < size && !name.test(words[rest.next] ?? '')
    ? { value: round.value + rest.value, next: rest.next }
    : round;
}

function withDecimals(words: readonly string[], language: Vocabulary): Counted | null {
  const whole = scaled(words, 0, language, 1000);
  if (!whole || words[whole.next] !== language.point) return whole;

  let decimals = '';
  let next = whole.next + 1;
  while (decimals.length < 2) {
    const part = belowHundred(words, next, language);
    if (!part) break;
    decimals += part.value;
    next = part.next;
    // French says its decimals as one number, and English digit by digit.
    if (language.french && part.value > 0) break;
  }
  return decimals ? { value: Number(`${whole.value}.${decimals}`), next } : whole;
}

/** The number that folded text starts with, spelled out in English or French. */
export function readNumberWords(text: string): { value: number; length: number } | null {
  const words = /^[a-z]+(?:[ -][a-z]+){0,15}/.exec(text)?.[0].split(/[ -]/) ?? [];
  const english = withDecimals(words, ENGLISH);
  const french = withDecimals(words, FRENCH);
  const longest = (french?.next ?? 0) > (english?.next ?? 0) ? french : english;
  return longest && { value: longest.value, length: words.slice(0, longest.next).join(' ').length };
}
