import {
  basisPointsField,
  centsField,
  computeTotals,
  documentInputSchema,
  draftProblems,
  fieldErrors,
  LIMITS,
  lineInputSchema,
  lineTotalCents,
  parseAmount,
  parsePercent,
  parseQuantity,
  parseScaled,
  quantityField,
  toFieldErrorCode,
  validityDaysField,
  type BillingDocument,
  type DocumentInput,
  type FieldErrors,
  type LineInput,
  type Parsed,
  type Portion,
  type Totals,
} from '@saybill/shared';
import type { z } from 'zod';
import { chargesVat, flagsInUse, isBlank, type Draft, type DraftLine } from './draft';

/** What a deposit, final invoice or credit note takes from the document it was made from. */
export type DraftLinks = Pick<BillingDocument, 'deductions' | 'pinned_vat'>;

export interface LineReading {
  line: DraftLine;
  currency: string;
  withVat: boolean;
  /** A figure that can't be read counts as 0 here, and has an error. */
  input: LineInput;
  errors: FieldErrors;
}

export interface DraftReading {
  input: DocumentInput & { currency: string };
  totals: Totals;
  /** The document's own errors, by draft field. A line's are in its reading. */
  errors: FieldErrors;
  /** False while the totals leave out a figure that can't be read. */
  isCounted: boolean;
  /** The id of the first line with an error, else the name of the first such field. */
  firstInvalid: string | null;
}

const lineTextSchema = lineInputSchema.pick({ description: true });
const settingsSchema = documentInputSchema.omit({ lines: true });

type FigureReader = (field: string, parsed: Parsed, rule: z.ZodType<number>) => number | null;

function figureReader(errors: FieldErrors): FigureReader {
  return (field, parsed, rule) => {
    const problem = parsed.ok
      ? rule.safeParse(parsed.value).error?.issues[0]?.message
      : parsed.error;
    if (parsed.ok && problem === undefined) return parsed.value;
    errors[field] = toFieldErrorCode(problem);
    return null;
  };
}

function parseLine(line: DraftLine, currency: string, withVat: boolean): LineReading {
  const errors = fieldErrors(lineTextSchema.safeParse(line).error?.issues ?? []);
  const read = figureReader(errors);
  // A rate that isn't charged isn't shown either, so it can't be in error.
  const readRate = withVat ? read : figureReader({});
  const flags = line.flags.filter(({ field }) => withVat || field !== 'vat_rate');
  const input: LineInput = {
    id: line.id,
    description: line.description.trim(),
    quantity: read('quantity', parseQuantity(line.quantity), quantityField) ?? 0,
    unit: line.unit,
    unit_price_cents: read('unit_price', parseAmount(line.unit_price, currency), centsField) ?? 0,
    vat_bp: line.vat_rate.trim()
      ? readRate('vat_rate', parsePercent(line.vat_rate), basisPointsField)
      : null,
    service_id: line.service_id,
    ai_flagged: flags.length > 0,
    flags,
    source_text: line.source_text,
  };
  return { line, currency, withVat, input, errors };
}

// Drafts are immutable, so a keystroke in a long one parses a single line, once.
const lineReadings = new WeakMap<DraftLine, LineReading>();
const linesById = new WeakMap<DraftLine[], Map<string, DraftLine>>();
const draftReadings = new WeakMap<Draft, DraftReading & { links?: DraftLinks }>();

export function readLine(line: DraftLine, currency: string, withVat: boolean): LineReading {
  const known = lineReadings.get(line);
  if (known?.currency === currency && known.withVat === withVat) return known;
  const reading = parseLine(line, currency, withVat);
  lineReadings.set(line, reading);
  return reading;
}

/** Every line on screen asks at every keystroke, so none searches the list. */
export function readLineOf(draft: Draft, id: string): LineReading | undefined {
  let byId = linesById.get(draft.lines);
  if (!byId) {
    byId = new Map(draft.lines.map((line) => [line.id, line]));
    linesById.set(draft.lines, byId);
  }
  const line = byId.get(id);
  return line && readLine(line, draft.currency, chargesVat(draft));
}

function hasReadableFigures({ errors }: LineReading): boolean {
  return !errors.quantity && !errors.unit_price && !errors.vat_rate;
}

/** In cents. Undefined while a figure can't be read. */
export function totalOfLine(reading: LineReading): number | undefined {
  return hasReadableFigures(reading) ? lineTotalCents(reading.input) : undefined;
}

export function isValidLine({ errors }: LineReading): boolean {
  return Object.keys(errors).length === 0;
}

function readDiscount(draft: Draft, read: FigureReader): Portion | null {
  if (draft.discount.trim() === '') return null;
  if (draft.discount_kind === 'percent') {
    const percent_bp = read('discount', parsePercent(draft.discount), basisPointsField);
    return percent_bp ? { percent_bp } : null;
  }
  const amount_cents = read('discount', parseAmount(draft.discount, draft.currency), centsField);
  return amount_cents ? { amount_cents } : null;
}

function parseDraft(draft: Draft, links: DraftLinks | undefined): DraftReading {
  const errors: FieldErrors = {};
  const read = figureReader(errors);
  const readRate = chargesVat(draft) ? read : figureReader({});
  const lines = draft.lines
    .filter((line) => !isBlank(line))
    .map((line) => readLine(line, draft.currency, chargesVat(draft)));

  const settings = {
    ...draft.saved,
    type: draft.type,
    client_id: draft.client.id,
    currency: draft.currency,
    vat_bp: readRate('vat_rate', parsePercent(draft.vat_rate), basisPointsField) ?? 0,
    vat_regime: draft.vat_regime,
    vat_reason: draft.vat_regime === 'other' ? draft.vat_reason.trim() || null : null,
    issue_date: draft.issue_date,
    validity_days:
      draft.type === 'quote'
        ? read('validity_days', parseScaled(draft.validity_days, 0), validityDaysField)
        : null,
    due_date: draft.type === 'invoice' ? draft.due_date : null,
    discount: readDiscount(draft, read),
    supply_date: draft.supply_date,
    supply_kind: draft.supply_kind,
    work_site: draft.work_site.trim() || null,
    order_number: draft.order_number.trim() || null,
    notes: draft.notes.trim() || null,
    ai_source_text: draft.ai_source_text,
    flags: flagsInUse(draft.flags, draft),
  };
  const input = { ...settings, lines: lines.map((line) => line.input) };
  const totals = computeTotals({
    ...input,
    deductions: links?.deductions,
    pinned_vat: links?.pinned_vat,
  });

  Object.assign(
    errors,
    fieldErrors(settingsSchema.safeParse(settings).error?.issues ?? []),
    draftProblems(settings, totals),
  );
  if (draft.vat_regime === 'other' && settings.vat_reason === null) errors.vat_reason = 'required';
  if (lines.length > LIMITS.maxLines) errors.lines = 'too_many_lines';

  const invalidLine = lines.find((line) => !isValidLine(line));
  return {
    input,
    totals,
    errors,
    isCounted: lines.every(hasReadableFigures) && !errors.vat_rate && !errors.discount,
    firstInvalid: invalidLine?.input.id ?? Object.keys(errors)[0] ?? null,
  };
}

/** Turns what is in the fields into what would be saved, with its totals and its errors. */
export function readDraft(draft: Draft, links?: DraftLinks): DraftReading {
  const known = draftReadings.get(draft);
  if (known && known.links === links) return known;
  const reading = { ...parseDraft(draft, links), links };
  draftReadings.set(draft, reading);
  return reading;
}
