import { keysBesidesCorrection } from '../reading/corrections.ts';
import { CORRECTION, WITHDRAWAL } from '../reading/cues.ts';
import type { Reading } from '../reading/reading.ts';
import { covering, gap, pattern, spansOf, type Span } from '../reading/spans.ts';
import { hasKin, keysOf } from '../reading/words.ts';
import type { AnsweredLine } from './draft-question.ts';

const NEARBY_CHARS = 30;
/** "Remove the old sink" may be work. After "actually" or "ah non", it takes work back. */
const CHANGE_OF_MIND = pattern`(?:${CORRECTION}|\b(?:oh|ah|second thoughts?)),?[ ]
  (?:${WITHDRAWAL}|(?=(?:the |l[ea]s? |l')[a-z]+,? ${WITHDRAWAL}))`;

function remarks(cue: RegExp, work: string, { words, folded }: Reading): Span[] {
  const keys = keysOf(work);
  const mentions = words.filter((word) => hasKin(word.key, keys));
  return spansOf(folded, cue).flatMap((opening) => {
    const earlier = mentions.filter((word) => word.end <= opening.start).map((word) => word.key);
    const next = words.find(
      ({ start, key }) => start >= opening.end && keysBesidesCorrection(key).length > 0,
    );
    const isAboutWork = next && gap(opening, next) < NEARBY_CHARS && hasKin(next.key, earlier);
    return isAboutWork ? [covering([opening, next])] : [];
  });
}

/** Where the user came back to a piece of work: "scrap the doorbell", "actually the fan is 150". */
export function afterthoughts(work: string, reading: Reading): Span[] {
  return remarks(pattern`${WITHDRAWAL}|${CORRECTION}`, work, reading);
}

/** Drops a line that the user plainly took back. Its price is then pointed out as unused. */
export function withoutWithdrawn(lines: readonly AnsweredLine[], reading: Reading): AnsweredLine[] {
  const withdrawn = lines.filter(({ work }) =>
    remarks(CHANGE_OF_MIND, work, reading).some((remark) =>
      reading.figures.every(
        (figure) => figure.end <= remark.start || gap(figure, remark) > NEARBY_CHARS,
      ),
    ),
  );
  return lines.filter((line) => withdrawn.length > 1 || !withdrawn.includes(line));
}
