import {
  LIMITS,
  type AiRevision,
  type Flag,
  type FlagField,
  type ReviseRequest,
} from '@saybill/shared';
import type { Account } from '../drafting/account.ts';
import { checkClientEmail, checkClientName } from '../drafting/client.ts';
import { flagLeftovers } from '../drafting/leftovers.ts';
import { flag, flaggedFields, replaceFlags } from '../drafting/flags.ts';
import { mentionedServices, namesToShow } from '../drafting/saved-services.ts';
import { checkCurrency, checkPeriod } from '../drafting/terms.ts';
import { traceLines, type Trace } from '../drafting/traces.ts';
import { toBasisPoints } from '../drafting/vat.ts';
import type { LanguageModel } from '../models/language-model.ts';
import { readText } from '../reading/reading.ts';
import { askedEdits, figureChanges, hasFigures } from './asked-edits.ts';
import { EVERY_LINE } from './intents.ts';
import { readRequest, withoutOldFigures } from './request.ts';
import { reviseLines } from './revise-lines.ts';
import { reviseVat } from './revise-vat.ts';
import { revisionQuestion } from './revision-question.ts';

/** Whether a price that was pointed out as unused is one that this request gives to a line. */
function isNowUsed({ reason, words = '' }: Flag, traces: readonly Trace[]): boolean {
  return (
    reason === 'unused_price' &&
    readText(words).figures.some(({ value }) => traces.some(({ price }) => price?.value === value))
  );
}

/** Applies a spoken or typed change. The model lists edits, so it can't disturb the rest. */
export async function reviseDraft(
  { text, type, draft, ...request }: ReviseRequest,
  account: Account,
  model: LanguageModel,
  signal: AbortSignal,
): Promise<AiRevision> {
  const asked = readRequest(text, draft.lines.length);
  const services = mentionedServices(asked, account.services);
  const serviceNames = namesToShow(asked, services);
  const answer = await model.answer(revisionQuestion(asked, draft.lines, serviceNames), signal);
  const edits = askedEdits(answer, draft.lines, asked);
  const reading = withoutOldFigures(asked, figureChanges(edits, draft.lines));
  const traces = traceLines(reading, edits.filter(hasFigures))
    .filter(({ line, price }) => line.quantity !== 0 || line.price !== 0 || price)
    // Lines that have their prices already share a new one only if the request says so.
    .map((trace) => ({
      ...trace,
      sharesRate: trace.sharesRate && EVERY_LINE.test(reading.folded),
    }));

  const currency = request.currency ?? account.profile.currency;
  const before = draft.lines.map((line, origin) => ({ ...line, origin }));
  const vat = reviseVat(reading, before, edits);
  const vat_rate = vat.rate ?? draft.vat_rate;
  const chargesVat = account.profile.vat_regime === 'standard';
  const context = {
    reading,
    traces,
    services,
    currency,
    documentVatBp: toBasisPoints(vat_rate),
    chargesVat,
  };
  const { lines, flags: missingWork } = reviseLines(vat.lines, edits, traces, context);
  const overflow = lines.splice(LIMITS.maxLines);

  const saidName = edits.find((edit) => edit.action === 'client')?.name ?? null;
  const name = checkClientName(saidName, reading, account.clients);
  const email = checkClientEmail(reading);
  const period = checkPeriod(reading, type);
  const changes: [FlagField, unknown][] = [
    ['client_name', name.value],
    ['client_email', email.value ?? name.value],
    ['vat_rate', vat.rate],
    [type === 'quote' ? 'validity_days' : 'due_date', period.days],
  ];
  const flags = replaceFlags(
    draft.flags.filter((old) => !isNowUsed(old, traces)),
    changes.filter(([, value]) => value !== null).map(([field]) => field),
    [
      ...[name, email, vat, period].flatMap((checked) => checked.flags),
      ...checkCurrency(reading, currency),
      ...flagLeftovers(reading, traces),
      ...missingWork,
      ...overflow.map((line) => flag('lines', 'unclear', line.description)),
    ],
  );

  return {
    // Another client doesn't inherit the last one's address.
    client: name.value
      ? { name: name.value, email: email.value }
      : { name: draft.client.name, email: email.value ?? draft.client.email },
    lines,
    vat_rate,
    notes: draft.notes,
    validity_days: (type === 'quote' ? period.days : null) ?? draft.validity_days,
    due_in_days: (type === 'invoice' ? period.days : null) ?? draft.due_in_days,
    uncertain: flaggedFields({ flags }, ...lines),
    flags,
  };
}
