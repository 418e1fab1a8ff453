import { LIMITS, type AiDraft, type DraftRequest, type Flag } from '@saybill/shared';
import type { LanguageModel } from '../models/language-model.ts';
import { readText } from '../reading/reading.ts';
import { hasKin, keysOf } from '../reading/words.ts';
import type { Account } from './account.ts';
import { withoutWithdrawn } from './afterthoughts.ts';
import { checkClientEmail, checkClientName, onlyTitledName } from './client.ts';
import { flagLeftovers } from './leftovers.ts';
import { draftQuestion, type AnsweredLine } from './draft-question.ts';
import { flag, flaggedFields, withoutRepeats } from './flags.ts';
import { buildLine } from './lines.ts';
import { mentionedServices, type MentionedService } from './saved-services.ts';
import { checkCurrency, checkPeriod } from './terms.ts';
import { traceLines } from './traces.ts';
import { documentRate } from './vat.ts';

/** The model's answer has the right shape, but nothing in it can be used. */
export class UnusableAnswer extends Error {
  override readonly name = 'UnusableAnswer';
}

/** Small models pad their answer with unpriced lines such as "Total" or the client's name. */
function withoutPadding(lines: AnsweredLine[], client: string | null): AnsweredLine[] {
  const clientKeys = keysOf(client ?? '');
  return lines.filter(
    ({ work, quantity, price }) =>
      quantity !== 1 || price !== 0 || keysOf(work).some((key) => !clientKeys.includes(key)),
  );
}

/** A saved service needs no figure in the text, so no unused figure would show that it is missing. */
function omittedServices(services: MentionedService[], lines: AnsweredLine[]): Flag[] {
  const described = lines.flatMap((line) => keysOf(line.work));
  return services
    .filter(({ share, keys }) => share === 1 && keys.length > 0)
    .filter(({ keys }) => !keys.every((key) => hasKin(key, described)))
    .map(({ service }) => flag('lines', 'unclear', service.name));
}

/** Turns a description into a draft. The model says what each figure is for; code does the rest. */
export async function draftDocument(
  request: DraftRequest,
  account: Account,
  model: LanguageModel,
  signal: AbortSignal,
): Promise<AiDraft> {
  const { profile } = account;
  const reading = readText(request.text);
  const services = mentionedServices(reading, account.services);
  const serviceNames = services.map(({ service }) => service.name);
  const answer = await model.answer(draftQuestion(reading, serviceNames), signal);

  const client = answer.client ?? onlyTitledName(reading);
  const answered = withoutPadding(answer.lines, client).slice(0, LIMITS.maxLines);
  const traces = traceLines(reading, withoutWithdrawn(answered, reading));
  if (!traces.some((trace) => trace.core)) throw new UnusableAnswer('No line is in the text');

  const currency = request.currency ?? profile.currency;
  const rate = documentRate(reading, traces, profile.default_vat_bp);
  const chargesVat = profile.vat_regime === 'standard';
  const context = { reading, traces, services, currency, documentVatBp: rate.bp, chargesVat };
  const lines = traces.map((trace) => buildLine(trace, context));

  const name = checkClientName(client, reading, account.clients);
  const email = checkClientEmail(reading);
  const period = checkPeriod(reading, request.type);
  const flags = withoutRepeats([
    ...[name, email, rate, period].flatMap((checked) => checked.flags),
    ...checkCurrency(reading, currency),
    ...flagLeftovers(reading, traces),
    ...omittedServices(services, answer.lines),
  ]);

  return {
    client: { name: name.value, email: email.value },
    lines,
    vat_rate: rate.bp / 100,
    notes: null,
    validity_days: request.type === 'quote' ? period.days : null,
    due_in_days: request.type === 'invoice' ? period.days : null,
    uncertain: flaggedFields({ flags }, ...lines),
    flags,
  };
}
