import type { AiLine, AiRevision, Flag } from '@saybill/shared';
import { flag } from '../drafting/flags.ts';
import { buildLine, saidUnit, type LineContext } from '../drafting/lines.ts';
import { OTHER_PRICE } from '../drafting/qualifiers.ts';
import type { Trace } from '../drafting/traces.ts';
import { quote, type Reading } from '../reading/reading.ts';
import { blankOut, fold, overlap, type Span } from '../reading/spans.ts';
import { hasFigures } from './asked-edits.ts';
import { changeFigures, rename, withFlags } from './change-line.ts';
import type { Edit } from './edit-schema.ts';
import { MORE, REMOVAL, REPLACING } from './intents.ts';
import { judgeRemoval } from './removals.ts';
import { isScaling, scaleLine } from './scale-line.ts';
import { clausesOf, labelOf, lineLabelled, meantLine, namedLines } from './targets.ts';

type RevisedLine = AiRevision['lines'][number];

function quotedPart({ words }: Edit, { folded }: Reading): Span | undefined {
  const start = words ? folded.indexOf(fold(words)) : -1;
  return start < 0 ? undefined : { start, end: start + words.length };
}

/** So that the "off" of "take the gate off" isn't held against the figure that is said next. */
function withoutRemovals(reading: Reading, edits: readonly Edit[]): Reading {
  const parts = edits
    .filter((edit) => !hasFigures(edit))
    .flatMap((edit) => quotedPart(edit, reading) ?? [])
    .filter((part) => !reading.figures.some((figure) => overlap(figure, part)));
  return {
    ...reading,
    folded: blankOut(reading.folded, parts),
    words: reading.words.filter((word) => !parts.some((part) => overlap(word, part))),
  };
}

/** Flags for what a request asks of a line and no edit did: "travel is free", "take one off". */
function unappliedWishes(line: AiLine, isAlone: boolean, own: Edit[], reading: Reading): Flag[] {
  return clausesOf(reading).flatMap((clause) => {
    const words = reading.folded.slice(clause.start, clause.end);
    const isRepriced = OTHER_PRICE.test(words) && !own.some(({ action }) => isScaling(action));
    const isReduced = REMOVAL.test(words) && own.some(({ action }) => action === 'remove');
    return (isRepriced || isReduced) && (isAlone || namedLines(reading, [line], clause).length > 0)
      ? [flag(isRepriced ? 'unit_price' : 'quantity', 'unclear', quote(reading, clause))]
      : [];
  });
}

/** "Change the fuse box to 520" is about a line of another name, and would be billed twice. */
function mayNotBeNew({ passage }: Trace, reading: Reading): Flag[] {
  const words = reading.folded.slice(passage?.start, passage?.end);
  return passage && REPLACING.test(words) && !MORE.test(words)
    ? [flag('unit_price', 'unclear', quote(reading, passage))]
    : [];
}

/** The lines after the edits. The flags name work that may be missing from them. */
export function reviseLines(
  lines: RevisedLine[],
  edits: readonly Edit[],
  context: LineContext & { traces: readonly Trace<Edit>[] },
): { lines: RevisedLine[]; flags: Flag[] } {
  const { reading } = context;
  const traces: readonly Trace<Edit>[] = context.traces;
  const aboutFigures = withoutRemovals(reading, edits);
  const flags: Flag[] = [];

  const kept = lines.flatMap((original) => {
    const own = edits.filter(
      (edit) => edit.action !== 'add' && lineLabelled(edit.work, lines) === original,
    );
    let line = original;
    for (const edit of own) {
      const quoted = quotedPart(edit, reading);
      const trace = traces.find((one) => one.line === edit);
      if (trace) {
        const isMeant = meantLine(aboutFigures, lines, trace.passage, saidUnit(trace)) === original;
        line = changeFigures(line, trace, isMeant, { ...context, reading: aboutFigures });
      } else if (isScaling(edit.action)) {
        const part = quoted ?? { start: 0, end: reading.text.length };
        const isMeant = meantLine(reading, lines, part) === original;
        line = scaleLine(line, { scaling: edit.action, part, isMeant }, context);
      } else if (edit.action === 'rename') {
        line = rename(line, edit.name ?? '', reading);
      } else if (edit.action === 'remove') {
        const removal = judgeRemoval(original, lines, reading, quoted);
        if (removal === 'guessed') flags.push(flag('lines', 'unclear', labelOf(original)));
        if (removal !== 'refused') return [];
      }
    }
    return [withFlags(line, [], unappliedWishes(original, lines.length === 1, own, reading))];
  });
  const additions = traces.filter((trace) => trace.line.action === 'add');
  const misnamed = additions
    .flatMap(({ line, core }) => (core ? [] : (quotedPart(line, reading) ?? [])))
    .map((part) => flag('lines', 'unclear', quote(reading, part)));
  const added = additions
    .filter(({ core }) => core)
    .map((trace) => ({ ...buildLine(trace, context, mayNotBeNew(trace, reading)), origin: null }));
  return { lines: [...kept, ...added], flags: [...flags, ...misnamed] };
}
