import {
  amountToInput,
  DEFAULTS,
  numberToInput,
  percentToInput,
  plusDays,
  resolveSettings,
  type BillingDocument,
  type Day,
  type DocumentSettings,
  type DocumentType,
  type DraftDefaults,
  type Flag,
  type Language,
  type Line,
  type Service,
} from '@saybill/shared';
import { newId } from '@/lib/new-id';
import { NO_CLIENT, type Draft, type DraftLine } from './draft';

export interface DraftContext {
  profile: DraftDefaults;
  today: Day;
  language: Language;
}

/** How figures are written into fields. */
export interface Notation {
  currency: string;
  language: Language;
}

export function blankLine(): DraftLine {
  return {
    id: newId(),
    description: '',
    quantity: '1',
    unit: 'unit',
    unit_price: '',
    vat_rate: '',
    service_id: null,
    source_text: null,
    flags: [],
  };
}

function pricing(
  { unit, unit_price_cents, vat_bp }: Pick<Service, 'unit' | 'unit_price_cents' | 'vat_bp'>,
  { currency, language }: Notation,
): Pick<DraftLine, 'unit' | 'unit_price' | 'vat_rate'> {
  return {
    unit,
    unit_price: amountToInput(unit_price_cents, currency, language),
    vat_rate: vat_bp === null ? '' : percentToInput(vat_bp, language),
  };
}

/** `notation` has the profile's currency, in which services are priced. */
export function lineFromService(
  service: Service,
  notation: Notation,
  draftCurrency: string,
): DraftLine {
  const priced = pricing(service, notation);
  const words = `${priced.unit_price} ${notation.currency}`;
  return {
    ...blankLine(),
    ...priced,
    description: service.name,
    service_id: service.id,
    flags:
      notation.currency === draftCurrency
        ? []
        : [{ field: 'unit_price', reason: 'other_currency', words }],
  };
}

function lineFromSaved(line: Line, notation: Notation): DraftLine {
  // The API lets a line be flagged without saying which field.
  const unexplained: Flag[] = line.ai_flagged ? [{ field: 'unit_price', reason: 'unclear' }] : [];
  return {
    ...pricing(line, notation),
    id: line.id,
    description: line.description,
    quantity: numberToInput(line.quantity, notation.language),
    service_id: line.service_id,
    source_text: line.source_text,
    flags: line.flags.length > 0 ? line.flags : unexplained,
  };
}

function discountFields(
  { discount, currency }: DocumentSettings,
  language: Language,
): Pick<Draft, 'discount' | 'discount_kind'> {
  if (!discount) return { discount: '', discount_kind: 'percent' };
  return 'percent_bp' in discount
    ? { discount: percentToInput(discount.percent_bp, language), discount_kind: 'percent' }
    : {
        discount: amountToInput(discount.amount_cents, currency, language),
        discount_kind: 'amount',
      };
}

function draftFromSettings(
  type: DocumentType,
  settings: DocumentSettings,
  { profile, language }: DraftContext,
): Omit<Draft, 'saved' | 'lines'> {
  return {
    ...discountFields(settings, language),
    type,
    client: { ...NO_CLIENT, id: settings.client_id },
    currency: settings.currency,
    vat_rate: percentToInput(settings.vat_bp, language),
    vat_regime: settings.vat_regime,
    vat_reason: settings.vat_reason ?? '',
    issue_date: settings.issue_date,
    validity_days: String(settings.validity_days ?? profile.default_validity_days),
    due_date: settings.due_date ?? plusDays(settings.issue_date, DEFAULTS.dueInDays),
    supply_date: settings.supply_date,
    supply_kind: settings.supply_kind,
    work_site: settings.work_site ?? '',
    order_number: settings.order_number ?? '',
    notes: settings.notes ?? '',
    ai_source_text: settings.ai_source_text,
    flags: settings.flags,
  };
}

export function blankDraft(type: DocumentType, context: DraftContext): Draft {
  const settings = resolveSettings({ type }, context);
  return { ...draftFromSettings(type, settings, context), saved: null, lines: [blankLine()] };
}

export function draftFromDocument(document: BillingDocument, context: DraftContext): Draft {
  const notation = { currency: document.currency, language: context.language };
  return {
    ...draftFromSettings(document.type, document, context),
    saved: { id: document.id, revision: document.revision },
    lines: document.lines.map((line) => lineFromSaved(line, notation)),
  };
}

/** For edits whose record has since been sent or deleted. */
export function asNewDraft(draft: Draft): Draft {
  return {
    ...draft,
    saved: null,
    lines: draft.lines.map((line) => ({ ...line, id: newId() })),
  };
}
