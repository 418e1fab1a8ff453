import type { Flag } from '@saybill/shared';
import { CORRECTION, ENDS_AN_ITEM } from '../reading/cues.ts';
import { canBeQuantity, isLikelyPrice, looksLikePrice, type Figure } from '../reading/figures.ts';
import { quote, type Reading } from '../reading/reading.ts';
import { covering, fold, gap, overlap } from '../reading/spans.ts';
import { countsThings, hasKin, keysOf } from '../reading/words.ts';
import { afterthoughts } from './afterthoughts.ts';
import { flag } from './flags.ts';
import { isTotalOf, unusedFigures } from './leftovers.ts';
import { qualified } from './qualifiers.ts';
import { joinsTwoItems, plainlyMultiplies, usedFigures, type Trace } from './traces.ts';

// A figure can be in the text and still be in the wrong place. These checks look for the signs.

const ADJACENT_CHARS = 6;

type Doubt = (trace: Trace, reading: Reading, all: readonly Trace[]) => Flag[];

const untraced: Doubt = ({ line, quantity, price }) => [
  ...(!quantity && ![0, 1].includes(line.quantity) ? [flag('quantity', 'not_said')] : []),
  ...(!price && line.price !== 0 ? [flag('unit_price', 'not_said')] : []),
];

/** A size, age or date taken for a price. Its line then repeats it, or has no words of its own. */
const unlikelyPrice: Doubt = (trace, reading, all) => {
  const { price, line, anchor } = trace;
  if (!price) return [];
  const others = all.filter((other) => other !== trace).flatMap((other) => keysOf(other.line.work));
  const hasOwnWords =
    !!anchor && (!hasKin(anchor.key, others) || gap(anchor, price) < ADJACENT_CHARS);
  const isInDescription = line.work.split(/[^\d.]+/).includes(String(price.value));
  const isStray = price.kind === 'number' && !price.basis && (isInDescription || !hasOwnWords);
  return isStray || !isLikelyPrice(price, reading.folded, reading.figures)
    ? [flag('unit_price', 'unclear', quote(reading, price))]
    : [];
};

/** Only its place says that a bare number is a price, so it must stand beside its own work. */
const strandedPrice: Doubt = ({ price, anchor, line }, reading, all) => {
  if (!price || !anchor || price.kind !== 'number' || price.basis || all.length === 1) return [];
  const between = reading.words.filter((word) => overlap(word, covering([anchor, price])));
  const isBeside = between.every(({ key }) => hasKin(key, keysOf(line.work)));
  const isOddOneOut =
    !/^ (?:for|pour|de) /.test(reading.folded.slice(price.end)) &&
    all.every((other) => other.price === price || other.price?.currency);
  return isBeside && !isOddOneOut ? [] : [flag('unit_price', 'unclear', quote(reading, price))];
};

/** "Pergola 1900" is not 1,900 pergolas, and in "tags, 45 at 8" the 45 is no price. */
const rolesConfused: Doubt = ({ quantity, price }, reading) => {
  const figure = quantity ?? price;
  if ((quantity && price) || figure?.kind !== 'number') return [];
  const readsAsPrice = isLikelyPrice(figure, reading.folded, reading.figures);
  const isConfused = quantity ? readsAsPrice : !readsAsPrice;
  return isConfused ? [flag('quantity', 'unclear', quote(reading, figure))] : [];
};

/** After "no wait", a figure that belongs to no other work is this line's. */
const correctedLater: Doubt = ({ core }, reading, all) => {
  const next = core && reading.figures.find(({ start }) => start >= core.end);
  if (!next || !canBeQuantity(next)) return [];
  const isTaken = usedFigures(all.filter(({ anchor }) => anchor)).includes(next);
  if (isTaken || !CORRECTION.test(reading.folded.slice(core.end, next.start))) return [];
  const words = quote(reading, { start: core.end, end: next.end });
  return [flag('quantity', 'unclear', words), flag('unit_price', 'unclear', words)];
};

const inventedWork: Doubt = ({ line, anchor }, { folded }) => {
  const isSaid = anchor ?? (line.work.trim() !== '' && folded.includes(fold(line.work.trim())));
  return isSaid ? [] : [flag('description', 'not_said')];
};

const ambiguousOrUsedTwice: Doubt = ({ quantity, price, sharesRate }, reading, all) => {
  const used = usedFigures(all);
  const check = (field: 'quantity' | 'unit_price', figure?: Figure): Flag[] =>
    figure && (figure.isAmbiguous || used.indexOf(figure) !== used.lastIndexOf(figure))
      ? [flag(field, 'unclear', quote(reading, figure))]
      : [];
  return [
    ...check('quantity', quantity),
    ...(sharesRate && !price?.isAmbiguous ? [] : check('unit_price', price)),
  ];
};

/** A line that reaches across another item's words may have taken that item's figures. */
const tangled: Doubt = (trace, reading, all) => {
  const { core, quantity } = trace;
  if (!core) return [];
  const crossesLine = all.some(
    (other) => other !== trace && other.core && overlap(core, other.core),
  );
  if (!crossesLine && !joinsTwoItems(trace, reading)) return [];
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

/** Code multiplied by a measure that the model had left out, and only the length of the list says so. */
const overruled: Doubt = ({ line, quantity, price }, reading) =>
  line.quantity === 1 &&
  quantity?.unit &&
  quantity.value !== 1 &&
  price &&
  !plainlyMultiplies(quantity, price, reading.folded)
    ? [flag('quantity', 'unclear', quote(reading, covering([quantity, price])))]
    : [];

/** The 80 of "doorbell 80, fan 140" is pointed out if unused, but is no reason to doubt the fan. */
function pricesEarlierItem(figure: Figure, { core, price }: Trace, reading: Reading): boolean {
  const { folded, figures } = reading;
  const between = folded.slice(figure.end, core?.start);
  return !!price && isLikelyPrice(figure, folded, figures) && ENDS_AN_ITEM.test(between);
}

/** Nor is the 47 of "flat 47, cleaning 5 h at 27" a reason to doubt what is plainly said after it. */
function precedesPlainFigures(figure: Figure, trace: Trace, { folded }: Reading): boolean {
  const { quantity, price } = trace;
  if (figure.kind !== 'number' || !price || countsThings(folded.slice(figure.end))) return false;
  const isPlain = price.basis === 'each' ? !!quantity?.unit : price.basis === 'whole';
  const between = folded.slice(figure.end, covering(usedFigures([trace])).start);
  return isPlain && ENDS_AN_ITEM.test(between);
}

/** A figure left over in a line's own words may be the one that it should have had. */
const passedOver: Doubt = (trace, reading, all) =>
  unusedFigures(reading, all)
    .filter((figure) => trace.passage && overlap(figure, trace.passage))
    .filter((figure) => !pricesEarlierItem(figure, trace, reading))
    .filter((figure) => !precedesPlainFigures(figure, trace, reading))
    .flatMap((figure) => [
      ...(canBeQuantity(figure) ? [flag('quantity', 'unclear', quote(reading, figure))] : []),
      ...(looksLikePrice(figure, reading.folded)
        ? [flag('unit_price', 'unclear', quote(reading, figure))]
        : []),
    ]);

/** A total that became a line would bill everything twice. */
const billsTheTotal: Doubt = (trace, reading, all) => {
  const isLast = trace === all.at(-1);
  return isLast && trace.price && !trace.quantity && isTotalOf(trace.price, all.slice(0, -1))
    ? [flag('unit_price', 'unclear', quote(reading, trace.price))]
    : [];
};

const secondThoughts: Doubt = ({ line }, reading) =>
  afterthoughts(line.work, reading).flatMap((words) => {
    // As in "sorry, it's 14 hinges".
    const mayCount = reading.figures.some((one) => canBeQuantity(one) && overlap(one, words));
    return [
      flag('unit_price', 'unclear', quote(reading, words)),
      ...(mayCount ? [flag('quantity', 'unclear', quote(reading, words))] : []),
    ];
  });

function allOf(...doubts: Doubt[]): Doubt {
  return (trace, reading, all) => doubts.flatMap((doubt) => doubt(trace, reading, all));
}

/** The doubts that another answer to the same text could settle. */
export const signsOfMisreading = allOf(untraced, tangled, unlikelyPrice, inventedWork);

/** For a change to a line, which need not say all that a new line does. */
export const doubtsAboutFigures = allOf(untraced, ambiguousOrUsedTwice, passedOver, tangled);
export const doubtsAboutLine = allOf(
  doubtsAboutFigures,
  unlikelyPrice,
  mismatched,
  overruled,
  qualified,
  billsTheTotal,
  secondThoughts,
  correctedLater,
  strandedPrice,
  rolesConfused,
  inventedWork,
);
