import { fromCents, LIMITS, type AiLine, type Flag, type Unit } from '@saybill/shared';
import { EVERY_PRICE } from '../reading/cues.ts';
import { clip, quote, type Reading } from '../reading/reading.ts';
import { covering, nearest } from '../reading/spans.ts';
import { toDocumentUnit } from '../reading/units.ts';
import { toAmounts } from './amounts.ts';
import { doubtsAboutLine } from './doubts.ts';
import { flag, flaggedFields, withoutRepeats } from './flags.ts';
import { serviceFor, type MentionedService } from './saved-services.ts';
import { usedFigures, type Trace } from './traces.ts';
import { includesVat, lineRate, saidRates } from './vat.ts';

export interface LineContext {
  reading: Reading;
  traces: readonly Trace[];
  services: readonly MentionedService[];
  currency: string;
  documentVatBp: number;
  chargesVat: boolean;
}

export function toDescription(work: string): string {
  return clip(
    work.trim().replace(/^\p{Ll}(?!\p{Lu})/u, (first) => first.toUpperCase()),
    LIMITS.maxLineChars,
  );
}

const UNIT_OF = String.raw`(?:h|km|m²?|days?|jour\p{L}*|months?|mois) (?:of |de |d['’])?`;

/** The quantity has a column of its own, so "3 h of labour" is "labour". */
function withoutQuantity({ line, quantity }: Trace, value: number): string {
  const rest = quantity?.unit ? String.raw`${UNIT_OF}(?=\p{L})` : String.raw`(?=\p{L}{4})`;
  return line.work.replace(new RegExp(`^${value} ${rest}`, 'u'), '');
}

export function saidUnit({ quantity, price }: Trace): Unit | undefined {
  if (price?.basis === 'whole') return 'flat';
  const unit = quantity?.unit ?? price?.per;
  return unit && toDocumentUnit(unit);
}

export function figureWords(trace: Trace, reading: Reading): string | undefined {
  const spans = usedFigures([trace]).map(({ start, reach }) => ({ start, end: reach }));
  return spans.length > 0 ? quote(reading, covering(spans)) : undefined;
}

/** The words that a line came from, after those of its `earlier` versions. */
export function sourceText(
  { passage }: Trace,
  { text }: Reading,
  earlier?: string | null,
): string | null {
  const words = passage && text.slice(passage.start, passage.end).replace(/^[\s,;.+•*-]+/, '');
  return clip([earlier, words].filter(Boolean).join(' … '), LIMITS.maxDescriptionChars) || null;
}

/** In "4 hems and 6 buttons at 2", a saved price for hems is likelier than the buttons' rate. */
function withoutBorrowedPrice(trace: Trace, { traces, services, reading }: LineContext): Trace {
  const { line, price, anchor, sharesRate } = trace;
  const isPricedByItsUnit = !!price?.per && price.per === trace.quantity?.unit;
  if (!price || !anchor || sharesRate || isPricedByItsUnit) return trace;
  const rivals = traces.flatMap((other) => (other.price === price && other.anchor) || []);
  const unpriced = { ...trace, price: undefined, line: { ...line, price: 0 } };
  const isBorrowed =
    nearest(rivals, [price]) !== anchor && !EVERY_PRICE.test(reading.folded.slice(0, price.start));
  return isBorrowed && serviceFor(line.work, saidUnit(unpriced), services)?.isCertain
    ? unpriced
    : trace;
}

/** A checked line: its figures come from the user's words or a saved service, or are flagged. */
export function buildLine(answered: Trace, context: LineContext, doubts: Flag[] = []): AiLine {
  const { reading, traces, currency, documentVatBp } = context;
  const trace = withoutBorrowedPrice(answered, context);
  const { line, price } = trace;
  const unit = saidUnit(trace);
  const match = serviceFor(line.work, unit, context.services);
  const isPriced = price !== undefined || line.price !== 0;
  const service = match && (match.isCertain || !isPriced) ? match.service : null;

  const rate = lineRate(trace, reading);
  const savedVatBp = saidRates(reading).length === 0 ? service?.vat_bp : null;
  const vatBp = rate.bp ?? savedVatBp ?? documentVatBp;
  const vat = includesVat(trace, reading, traces);

  const savedPrice = fromCents(service?.unit_price_cents ?? 0, currency);
  const amounts = toAmounts(
    {
      quantity: unit === 'flat' ? 1 : (trace.quantity?.value ?? line.quantity),
      price: isPriced ? (price?.value ?? line.price) : savedPrice,
      includedVatBp: vat.isIncluded && context.chargesVat ? vatBp : 0,
      words: figureWords(trace, reading),
    },
    currency,
  );

  const isGuessedService = !isPriced && match?.isCertain === false;
  const flags = withoutRepeats([
    ...(!isPriced && !service ? [flag('unit_price', 'no_price')] : []),
    ...doubtsAboutLine(answered, reading, traces),
    ...doubts,
    ...(isGuessedService
      ? [flag('unit_price', 'unclear', trace.passage && quote(reading, trace.passage))]
      : []),
    ...(!isPriced && !trace.quantity && service && !['flat', 'unit'].includes(service.unit)
      ? [flag('quantity', 'not_said')]
      : []),
    // The model put a saved name, such as "Ceiling painting", on work that was only called "paint".
    ...(isPriced && match?.addsWords ? [flag('description', 'not_said')] : []),
    ...rate.flags,
    ...vat.flags,
    ...amounts.flags,
  ]);

  return {
    description: toDescription(withoutQuantity(trace, amounts.quantity)),
    quantity: amounts.quantity,
    unit:
      unit ??
      (isPriced ? null : service?.unit) ??
      (trace.quantity || amounts.quantity !== 1 ? 'unit' : 'flat'),
    unit_price: fromCents(amounts.unit_price_cents, currency),
    vat_rate: vatBp === documentVatBp ? null : vatBp / 100,
    service_id: service?.id ?? null,
    source_text: sourceText(trace, reading),
    uncertain: flaggedFields({ flags }),
    flags,
  };
}
