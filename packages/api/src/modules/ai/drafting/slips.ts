import { keysBesidesCorrection } from '../reading/corrections.ts';
import { CORRECTION, GOES_ON } from '../reading/cues.ts';
import { shownValue } from '../reading/figures.ts';
import type { Reading } from '../reading/reading.ts';
import { blankOut, covering, fold } from '../reading/spans.ts';
import { hasKin, keysOf } from '../reading/words.ts';
import type { AnsweredLine } from './draft-question.ts';
import { statesTotal } from './leftovers.ts';
import { traceLines, usedFigures, type Trace } from './traces.ts';

// Slips that small models keep making. Mending one drops a figure, so each test is strict.

/** An unpriced line such as "Total" or the client's name. */
function isPadding({ work, quantity, price }: AnsweredLine, client: string | null): boolean {
  const clientKeys = keysOf(client ?? '');
  return quantity === 1 && price === 0 && keysOf(work).every((key) => clientKeys.includes(key));
}

/** "Pads 39" is not 39 at 39. */
function withoutEchoedPrice(line: AnsweredLine, { figures }: Reading): AnsweredLine {
  const mentions = figures.filter((figure) => shownValue(figure) === line.price);
  return line.quantity === line.price && mentions.length === 1 ? { ...line, quantity: 1 } : line;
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
): AnsweredLine[] {
  const traces = traceLines(
    reading,
    answered
      .filter((line) => !isPadding(line, client))
      .map((line) => withoutEchoedPrice(line, reading)),
  );
  const lines = new Map<Trace, AnsweredLine>();
  for (const trace of traces.filter((one) => !isTotal(one, traces, reading))) {
    const first = restated(trace, [...lines.keys()], reading) ?? trace;
    const line = lines.get(first) ?? trace.line;
    lines.set(first, {
      ...line,
      quantity: trace.quantity ? shownValue(trace.quantity) : line.quantity,
      price: trace.price ? trace.line.price : line.price,
    });
  }
  return [...lines.values()];
}
