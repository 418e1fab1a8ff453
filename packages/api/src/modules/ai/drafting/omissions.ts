import { CORRECTION, ENDS_AN_ITEM, GOES_ON, WITHDRAWAL } from '../reading/cues.ts';
import { quote, type Reading } from '../reading/reading.ts';
import { overlap, pattern, splitAt, type Span } from '../reading/spans.ts';
import { hasKin, keysOf } from '../reading/words.ts';
import type { DraftAnswer } from './draft-question.ts';
import type { MentionedService } from './saved-services.ts';

// Work with no price leaves no unused figure behind to show that the model skipped it.

const PRICE_TO_COME = pattern`\b(?:tb[acd]|to be (?:confirmed|agreed|priced)|no price|price to
  |a (?:chiffrer|confirmer|definir|voir)|(?:sans|pas de) prix)\b|\b(?:price|prix) ?\?`;
const OPENS_AN_ITEM = pattern`(?:${GOES_ON}|\n)$`;
/** "And she pays cash" and "et tu lui envoies" are remarks, not items. */
const REMARK = pattern`^ ?(?:he|she|they|it|that|his|her|their|you|ils?|elles?|tu|c|ca|son|sa)\b
  |\b(?:send|e?-?mail|name|is|are|thanks?|envoie|est|merci)\b|${CORRECTION}|${WITHDRAWAL}`;

/** The items that the text leaves to be priced, if the answer has no line for them. */
function skippedUnpriced({ folded }: Reading, { lines }: DraftAnswer): Span[] {
  if (lines.some(({ price }) => price === 0)) return [];
  return splitAt(folded, ENDS_AN_ITEM).filter(({ start, end }) =>
    PRICE_TO_COME.test(folded.slice(start, end)),
  );
}

/** The items of the text's list that have no figure, and of which the answer has no word. */
function unreadItems({ folded, words, figures, emails }: Reading, read: readonly string[]): Span[] {
  return splitAt(folded, ENDS_AN_ITEM).filter((item) => {
    // Dictation may run on from an item to the client's name, so only its first words count.
    const own = words.filter((word) => overlap(word, item)).slice(0, 4);
    // The price of "inside and out, 48" comes after the comma.
    const hasFigure = [...figures, ...emails].some(
      (one) => overlap(one, item) || folded.slice(item.end, one.start) === ', ',
    );
    return (
      own.length > 0 &&
      !hasFigure &&
      OPENS_AN_ITEM.test(folded.slice(0, item.start)) &&
      !REMARK.test(folded.slice(item.start, item.end)) &&
      !own.some(({ key }) => hasKin(key, read))
    );
  });
}

/** Each item that seems to want a line, and has none. */
export function omittedItems(reading: Reading, answer: DraftAnswer): Span[] {
  const unpriced = skippedUnpriced(reading, answer);
  const accountedFor = [
    answer.client ?? '',
    ...answer.lines.map(({ work }) => work),
    ...unpriced.map((item) => quote(reading, item)),
  ];
  return [...unpriced, ...unreadItems(reading, accountedFor.flatMap(keysOf))];
}

/** Saved services that the text names in full. It may not mean to bill them: "including travel". */
export function omittedServices(
  services: readonly MentionedService[],
  accountedFor: readonly string[],
): string[] {
  const known = accountedFor.flatMap(keysOf);
  return services
    .filter(({ share, keys }) => share === 1 && !keys.every((key) => hasKin(key, known)))
    .map(({ service }) => service.name);
}
