import { CORRECTION, GOES_ON } from '../reading/cues.ts';
import { shownValue } from '../reading/figures.ts';
import type { Reading } from '../reading/reading.ts';
import { covering } from '../reading/spans.ts';
import { hasKin, keysOf } from '../reading/words.ts';
import type { AnsweredLine } from './draft-question.ts';
import { statesTotal } from './leftovers.ts';
import { traceLines, usedFigures, type Trace } from './traces.ts';

// Slips that small models keep making, and that the text leaves no doubt about.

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

/** The one earlier line that "actually, make the logo 340" comes back to. */
function restated(trace: Trace, earlier: readonly Trace[], { folded }: Reading): Trace | undefined {
  const words = folded.slice(trace.passage?.start, covering(usedFigures([trace])).end);
  if (!CORRECTION.test(words) || GOES_ON.test(words)) return undefined;
  if (!trace.anchor) return earlier.at(-1);
  const keys = keysOf(trace.line.work);
  const alike = earlier.filter(({ line }) => keysOf(line.work).some((key) => hasKin(key, keys)));
  return alike.length === 1 ? alike[0] : undefined;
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
