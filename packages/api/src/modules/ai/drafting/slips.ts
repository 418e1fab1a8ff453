import { keysBesidesCorrection } from '../reading/corrections.ts';
import { CORRECTION, GOES_ON } from '../reading/cues.ts';
import { shownValue } from '../reading/figures.ts';
import type { Reading } from '../reading/reading.ts';
import { blankOut, covering, fold, overlap } from '../reading/spans.ts';
import { hasKin, keysOf } from '../reading/words.ts';
import type { AnsweredLine } from './draft-question.ts';
import { statesTotal } from './leftovers.ts';
import type { MentionedService } from './saved-services.ts';
import { traceLines, usedFigures, type Trace } from './traces.ts';

// Slips that small models keep making. Mending one drops a figure, so each test is strict.

const ABOUT_TERMS =
  /^(?:pay|payment|payable|due|net|terms|weeks?|valid|paiement|reglement|echeance|valable|semaines?)$/;

/** A line such as "Total", "Payment due" or the client's name. */
function isPadding({ work }: AnsweredLine, client: string | null, { figures }: Reading): boolean {
  const clientKeys = keysOf(client ?? '');
  const hasTerms = figures.some(({ kind }) => kind === 'due' || kind === 'validity');
  return keysOf(work).every(
    (key) => clientKeys.includes(key) || (hasTerms && ABOUT_TERMS.test(key)),
  );
}

/** "Pads 39" is not 39 at 39. */
export function withoutEchoedPrice<Line extends AnsweredLine>(
  line: Line,
  { figures }: Reading,
): Line {
  const mentions = figures.filter((figure) => shownValue(figure) === line.price);
  return line.quantity === line.price && mentions.length === 1 ? { ...line, quantity: 1 } : line;
}

/** In "mowing 60, hedge 25 m at 6", the 25 stands between the hedge and its rate. */
function withoutBorrowedQuantity(trace: Trace, traces: readonly Trace[]): AnsweredLine {
  const { line, quantity } = trace;
  const isBorrowed = traces.some(
    ({ anchor, price }) =>
      !!quantity &&
      !!anchor &&
      anchor !== trace.anchor &&
      price?.basis === 'each' &&
      overlap(quantity, covering([anchor, price])),
  );
  return isBorrowed && trace.price && !trace.price.basis ? { ...line, quantity: 1 } : line;
}

/** A line with a word that wasn't said, when no word of the text is left for it. */
function isMadeUp(
  line: AnsweredLine,
  all: readonly AnsweredLine[],
  client: string | null,
  reading: Reading,
): boolean {
  const said = reading.words.map(({ key }) => key);
  const others = all.filter((other) => other !== line).map(({ work }) => work);
  const accountedFor = [client ?? '', ...others].flatMap(keysOf);
  return (
    keysOf(line.work).some((key) => !hasKin(key, said)) &&
    said.length <= accountedFor.length &&
    said.every((key) => hasKin(key, accountedFor))
  );
}

function isTotal(trace: Trace, traces: readonly Trace[], reading: Reading): boolean {
  const others = traces.filter((other) => other !== trace);
  return !!trace.price && !trace.quantity && statesTotal(trace.price, others, reading);
}

/** The one earlier line that "actually, make the logo 340" comes back to, saying nothing new. */
function restated(trace: Trace, earlier: readonly Trace[], reading: Reading): Trace | undefined {
  const { folded, figures } = reading;
  const { passage, line, anchor } = trace;
  const lead = folded.slice(passage?.start, covering(usedFigures([trace])).end);
  if (!passage || !CORRECTION.test(lead) || GOES_ON.test(lead)) return undefined;
  const remark = blankOut(folded, figures).slice(
    passage.start + lead.search(CORRECTION),
    passage.end,
  );
  const keys = keysBesidesCorrection(anchor ? `${remark} ${fold(line.work)}` : remark);
  const alike = earlier.filter((one) => keys.every((key) => hasKin(key, keysOf(one.line.work))));
  return keys.length === 0 || alike.length === 1 ? alike.at(-1) : undefined;
}

export function withoutSlips(
  answered: readonly AnsweredLine[],
  client: string | null,
  reading: Reading,
  services: readonly MentionedService[],
): AnsweredLine[] {
  const isSaved = ({ work }: AnsweredLine): boolean =>
    services.some(({ service, share }) => share === 1 && fold(work).includes(fold(service.name)));
  const isNoWork = (line: AnsweredLine): boolean =>
    line.quantity === 1 &&
    line.price === 0 &&
    !isSaved(line) &&
    (isPadding(line, client, reading) || isMadeUp(line, answered, client, reading));
  const unpadded = answered
    .filter((line) => !isNoWork(line))
    .map((line) => withoutEchoedPrice(line, reading));
  const asAnswered = traceLines(reading, unpadded);
  const traces = traceLines(
    reading,
    asAnswered.map((trace) => withoutBorrowedQuantity(trace, asAnswered)),
  );
  const lines = new Map<Trace, AnsweredLine>();
  for (const trace of traces) {
    if (isTotal(trace, traces, reading)) continue;
    const first = restated(trace, [...lines.keys()], reading) ?? trace;
    const line = lines.get(first) ?? trace.line;
    lines.set(first, {
      ...line,
      quantity: trace.quantity && first !== trace ? shownValue(trace.quantity) : line.quantity,
      price: trace.price ? trace.line.price : line.price,
    });
  }
  return [...lines.values()];
}
