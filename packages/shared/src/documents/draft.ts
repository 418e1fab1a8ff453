import { daysBetween, plusDays, type Day } from '../dates/days.ts';
import { DEFAULTS, LIMITS } from '../limits.ts';
import { hasNegativeRate } from '../money/portions.ts';
import { grossCents, type Totals } from '../money/totals.ts';
import type { DocumentSettings, DocumentType } from '../schemas/document.ts';
import type { FieldErrors } from '../schemas/errors.ts';
import { dayField } from '../schemas/fields.ts';
import type { Profile } from '../schemas/profile.ts';

export type DraftDefaults = Pick<
  Profile,
  'currency' | 'default_vat_bp' | 'default_validity_days' | 'vat_regime' | 'vat_reason'
>;

interface DraftContext {
  profile: DraftDefaults;
  today: Day;
  /** The draft being replaced, if any. */
  stored?: DocumentSettings;
}

/**
 * A draft's settings with nothing left out. The server stores this, and the app shows the same
 * for a save that has not synced yet.
 */
export function resolveSettings(
  input: Partial<DocumentSettings> & { type: DocumentType },
  { profile, today, stored }: DraftContext,
): DocumentSettings & { valid_until: Day | null } {
  function given<Key extends keyof DocumentSettings>(
    key: Key,
    otherwise: DocumentSettings[Key],
  ): DocumentSettings[Key] {
    const settings: Partial<DocumentSettings> = input;
    const value = settings[key];
    if (value !== undefined) return value as DocumentSettings[Key];
    return stored ? stored[key] : otherwise;
  }

  const issue_date = given('issue_date', today);
  const validity_days =
    input.type === 'quote' ? (given('validity_days', null) ?? profile.default_validity_days) : null;
  // A due date that is left out keeps its distance from the issue date.
  const dueInDays = stored?.due_date
    ? daysBetween(stored.issue_date, stored.due_date)
    : DEFAULTS.dueInDays;

  return {
    client_id: given('client_id', null),
    issue_date,
    validity_days,
    valid_until: validity_days === null ? null : plusDays(issue_date, validity_days),
    due_date: input.type === 'invoice' ? (input.due_date ?? plusDays(issue_date, dueInDays)) : null,
    vat_bp: given('vat_bp', profile.default_vat_bp),
    currency: given('currency', profile.currency),
    notes: given('notes', null),
    ai_source_text: given('ai_source_text', null),
    flags: given('flags', []),
    vat_regime: given('vat_regime', profile.vat_regime),
    vat_reason: given('vat_reason', profile.vat_reason),
    discount: given('discount', null),
    supply_date: given('supply_date', null),
    supply_kind: given('supply_kind', null),
    work_site: given('work_site', null),
    order_number: given('order_number', null),
  };
}

/** The rules that span several fields. A draft with any of these problems is not saved. */
export function draftProblems(
  dates: Pick<DocumentSettings, 'issue_date' | 'due_date'>,
  totals: Totals,
): FieldErrors {
  const problems: FieldErrors = {};
  if (dates.due_date !== null && dates.due_date < dates.issue_date) {
    problems.due_date = 'due_before_issue';
  } else if (dates.due_date !== null && !dayField.safeParse(dates.due_date).success) {
    // One that was worked out from the issue date may pass the last day allowed.
    problems.due_date = 'invalid_date';
  }
  if (totals.discount_cents > totals.lines_cents) {
    problems.discount = 'discount_too_large';
  } else if (Math.max(totals.lines_cents, grossCents(totals.job_rates)) > LIMITS.maxCents) {
    problems.lines = 'too_large';
  } else if (hasNegativeRate(totals.vat_breakdown)) {
    problems.lines = 'below_deposits';
  }
  return problems;
}
