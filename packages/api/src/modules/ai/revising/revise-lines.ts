import type { AiLine, AiRevision, Flag } from '@saybill/shared';
import { flag } from '../drafting/flags.ts';
import { buildLine, saidUnit, type LineContext } from '../drafting/lines.ts';
import { OTHER_PRICE } from '../drafting/qualifiers.ts';
import type { Trace } from '../drafting/traces.ts';
import { locate, quote, type Reading } from '../reading/reading.ts';
import { blankOut, overlap } from '../reading/spans.ts';
import { hasFigures } from './asked-edits.ts';
import { changeFigures, rename, withFlags } from './change-line.ts';
import type { Edit } from './edit-schema.ts';
import { ALL_BUT, KEEPING, MORE, REPLACING, UNWANTED } from './intents.ts';
import { judgeRemoval } from './removals.ts';
import { clausesOf } from './request.ts';
import { isScaling, saidScalings, scaleLine } from './scale-line.ts';
import { isNamed, lineLabelled, meantLine, onlyNames, saidAbout } from './targets.ts';

type RevisedLine = AiRevision['lines'][number];

/** So that the "off" of "take the gate off" isn't held against the figure that is said next. */
function onlyAboutFigures(reading: Reading, edits: readonly Edit[]): Reading {
  const others = edits
    .filter((edit) => !hasFigures(edit))
    .flatMap(({ words }) => locate(reading, words) ?? [])
    .filter((part) => !reading.figures.some((figure) => overlap(figure, part)));
  return {
    ...reading,
    folded: blankOut(reading.folded, others),
    words: reading.words.filter((word) => !others.some((part) => overlap(word, part))),
  };
}

/** For a line that no edit changed, though the request says "drop the skip" or "and the skip". */
function unappliedWishes(line: AiLine, lines: readonly AiLine[], reading: Reading): Flag[] {
  const folded = saidAbout(line, reading);
  if (ALL_BUT.test(folded)) return [];
  return clausesOf(reading).flatMap((clause) => {
    const words = folded.slice(clause.start, clause.end);
    if (KEEPING.test(words)) return [];
    const isRepriced = OTHER_PRICE.test(words);
    const goesOn =
      (/\b(?:and|et) $/.test(folded.slice(0, clause.start)) ||
        /^ (?:and|et) /.test(folded.slice(clause.end))) &&
      !line.uncertain.includes('vat_rate') &&
      onlyNames(clause, [line], reading);
    const isAsked =
      isRepriced || goesOn || UNWANTED.test(words) || saidScalings(reading, clause).length > 0;
    return isAsked && (isNamed(line, lines, reading, clause) || (isRepriced && lines.length === 1))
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

/** The lines after the edits. The flags are for work that may be missing from them. */
export function reviseLines(
  lines: RevisedLine[],
  edits: readonly Edit[],
  traces: readonly Trace<Edit>[],
  context: LineContext,
): { lines: RevisedLine[]; flags: Flag[] } {
  const { reading } = context;
  const aboutFigures = onlyAboutFigures(reading, edits);
  const targets = edits.map(({ action, work }) => action !== 'add' && lineLabelled(work, lines));
  const guessedRemovals: Flag[] = [];

  const kept = lines.flatMap((original) => {
    const own = edits.filter((_, index) => targets[index] === original);
    let line = original;
    for (const edit of own) {
      const part = locate(reading, edit.words) ?? { start: 0, end: reading.text.length };
      const trace = traces.find((one) => one.line === edit);
      if (trace) {
        const isMeant = meantLine(aboutFigures, lines, trace.passage, saidUnit(trace)) === original;
        line = changeFigures(line, trace, isMeant, { ...context, reading: aboutFigures });
      } else if (isScaling(edit.action)) {
        const isMeant = meantLine(reading, lines, part) === original;
        line = scaleLine(line, { scaling: edit.action, part, isMeant }, context);
      } else if (edit.action === 'rename') {
        line = rename(line, edit.name ?? '', reading);
      } else if (edit.action === 'remove') {
        const removal = judgeRemoval(original, lines, reading, part);
        const words = quote(reading, part);
        if (removal === 'guessed') guessedRemovals.push(flag('lines', 'unclear', words));
        if (removal === 'guessed' || removal === 'asked') return [];
        if (removal === 'unfounded') {
          line = withFlags(line, [], [flag('quantity', 'unclear', words)]);
        }
      }
    }
    const isRecalculated = own.some((edit) => hasFigures(edit) || isScaling(edit.action));
    return [withFlags(line, [], isRecalculated ? [] : unappliedWishes(original, lines, reading))];
  });

  const additions = traces.filter((trace) => trace.line.action === 'add');
  const misnamed = additions
    .flatMap(({ line, core }) => (core ? [] : (locate(reading, line.words) ?? [])))
    .map((part) => flag('lines', 'unclear', quote(reading, part)));
  const added = additions
    .filter(({ core }) => core)
    .map((trace) => ({ ...buildLine(trace, context, mayNotBeNew(trace, reading)), origin: null }));
  return { lines: [...kept, ...added], flags: [...guessedRemovals, ...misnamed] };
}
