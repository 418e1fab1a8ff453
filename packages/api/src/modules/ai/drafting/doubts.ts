import type { Flag } from '@saybill/shared';
import { CORRECTION, WITHDRAWAL } from '../reading/cues.ts';
import { canBePrice, canBeQuantity, type Figure } from '../reading/figures.ts';
import { quote, type Reading } from '../reading/reading.ts';
import { covering, fold, overlap, spansOf } from '../reading/spans.ts';
import { hasKin, keysOf, nextTellingWord, startsWithPlural } from '../reading/words.ts';
import { flag } from './flags.ts';
import { usedFigures, type Trace } from './traces.ts';

// A figure can be in the text and still be in the wrong place. These checks look for the signs.

type Doubt = (trace: Trace, reading: Reading, all: readonly Trace[]) => Flag[];

const untraced: Doubt = ({ line, quantity, price }) => [
  ...(!quantity && line.quantity !== 1 ? [flag('quantity', 'not_said')] : []),
  ...(!price && line.price !== 0 ? [flag('unit_price', 'not_said')] : []),
];

const inventedWork: Doubt = ({ line, anchor }, { folded }) => {
  const isSaid = anchor ?? (line.work.trim() !== '' && folded.includes(fold(line.work.trim())));
  return isSaid ? [] : [flag('description', 'not_said')];
};

const ambiguousOrUsedTwice: Doubt = ({ quantity, price }, reading, all) => {
  const used = usedFigures(all);
  const check = (field: 'quantity' | 'unit_price', figure?: Figure): Flag[] =>
    figure && (figure.isAmbiguous || used.indexOf(figure) !== used.lastIndexOf(figure))
      ? [flag(field, 'unclear', quote(reading, figure))]
      : [];
  return [...check('quantity', quantity), ...check('unit_price', price)];
};

/** A line that reaches across another line's words may have taken that line's figures. */
const tangled: Doubt = (trace, reading, all) => {
  const { core, quantity } = trace;
  if (!core || !all.some((other) => other !== trace && other.core && overlap(core, other.core))) {
    return [];
  }
  const words = quote(reading, core);
  return [
    flag('unit_price', 'unclear', words),
    ...(quantity ? [flag('quantity', 'unclear', words)] : []),
  ];
};

const mismatched: Doubt = ({ quantity, price }, reading) => {
  if (!price) return [];
  if (!quantity) return price.per ? [flag('quantity', 'not_said')] : [];

  const words = quote(reading, covering([quantity, { ...price, end: price.reach }]));
  if (price.per && price.per !== (quantity.unit ?? 'unit')) {
    return [flag('quantity', 'unclear', words)];
  }
  // "5 panels 400" may be 400 for each or for all, and "40 x 3" three at 40 or forty at 3.
  const mayBeSwapped =
    quantity.kind === 'number' &&
    price.kind === 'number' &&
    (quantity.start > price.start ||
      (quantity.value > price.value &&
        /^ ?[x*] ?$/.test(reading.folded.slice(quantity.end, price.start))));
  return quantity.value !== 1 && (!price.basis || mayBeSwapped)
    ? [flag('quantity', 'unclear', words), flag('unit_price', 'unclear', words)]
    : [];
};

/** "Paint 2 rooms" counts something that the work is about, and isn't billed by. */
function describesWork(figure: Figure, trace: Trace, { folded }: Reading): boolean {
  const after = folded.slice(figure.end);
  const noun = nextTellingWord(after);
  if (figure.kind !== 'number' || figure.basis || !noun) return false;
  const isSettled = trace.quantity?.unit !== undefined || trace.price?.basis === 'whole';
  // "2 painters, 3 days at 200" and "3 visits of 2 hours" multiply the time.
  const multiplies =
    /^(?:people|person|men|guys|gars|times|fois|visit|session|seance|lesson|cours|passage|of|de|ouvrier)|ers$/;
  return isSettled && startsWithPlural(after) && !multiplies.test(noun);
}

function unusedFigures(reading: Reading, all: readonly Trace[]): Figure[] {
  const used = usedFigures(all);
  return reading.figures.filter(
    (figure) =>
      (canBePrice(figure) || canBeQuantity(figure)) &&
      !used.includes(figure) &&
      !all.some(
        (trace) =>
          trace.passage && overlap(trace.passage, figure) && describesWork(figure, trace, reading),
      ),
  );
}

function looksLikePrice(figure: Figure, { folded }: Reading): boolean {
  const isCount = figure.kind === 'number' && startsWithPlural(folded.slice(figure.end));
  return canBePrice(figure) && !isCount;
}

/** A figure left over in a line's own words may be the one that it should have had. */
const passedOver: Doubt = ({ passage }, reading, all) =>
  unusedFigures(reading, all)
    .filter((figure) => passage && overlap(figure, passage))
    .flatMap((figure) => [
      ...(canBeQuantity(figure) ? [flag('quantity', 'unclear', quote(reading, figure))] : []),
      ...(looksLikePrice(figure, reading)
        ? [flag('unit_price', 'unclear', quote(reading, figure))]
        : []),
    ]);

const AFTERTHOUGHT_CHARS = 30;

/** "Scrap the doorbell" or "actually the fan is 150", said after the line itself. */
const secondThoughts: Doubt = ({ line, anchor }, reading) => {
  if (!anchor) return [];
  const keys = keysOf(line.work);
  const said = reading.words.filter((word) => hasKin(word.key, keys));
  return [WITHDRAWAL, CORRECTION]
    .flatMap((cue) => spansOf(reading.folded, cue))
    .flatMap((cue) => {
      const earlier = said.filter((word) => word.end <= cue.start).map((word) => word.key);
      const [next] = reading.words.filter((word) => word.start >= cue.end);
      const isAboutLine =
        next && next.start < cue.end + AFTERTHOUGHT_CHARS && hasKin(next.key, earlier);
      return isAboutLine
        ? [flag('unit_price', 'unclear', quote(reading, covering([cue, next])))]
        : [];
    });
};

function allOf(...doubts: Doubt[]): Doubt {
  return (trace, reading, all) => doubts.flatMap((doubt) => doubt(trace, reading, all));
}

/** For a change to a line, which need not say all that a new line does. */
export const doubtsAboutFigures = allOf(untraced, ambiguousOrUsedTwice, passedOver, tangled);
export const doubtsAboutLine = allOf(doubtsAboutFigures, mismatched, secondThoughts, inventedWork);

/** Whatever the user said that bears on the amount and is on no line. */
export function doubtsAboutOmissions(reading: Reading, all: readonly Trace[]): Flag[] {
  const unused = unusedFigures(reading, all).map((figure) =>
    flag(
      'lines',
      looksLikePrice(figure, reading) ? 'unused_price' : 'unclear',
      quote(reading, figure),
    ),
  );
  const notApplied = [
    ...reading.figures.filter((figure) => figure.kind === 'adjustment'),
    ...reading.commands.filter((command) => !command.isQuoted),
  ];
  return [...unused, ...notApplied.map((span) => flag('lines', 'unclear', quote(reading, span)))];
}
