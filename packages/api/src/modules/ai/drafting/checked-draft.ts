import { LIMITS, type AiDraft, type DraftRequest } from '@saybill/shared';
import type { Reading } from '../reading/reading.ts';
import { hasKin, keysOf } from '../reading/words.ts';
import type { Account } from './account.ts';
import { withoutWithdrawn } from './afterthoughts.ts';
import { checkClientEmail, checkClientName, overlookedName } from './client.ts';
import { signsOfMisreading } from './doubts.ts';
import type { DraftAnswer } from './draft-question.ts';
import { flag, flaggedFields, withoutRepeats } from './flags.ts';
import { countSkippedPrices, flagLeftovers } from './leftovers.ts';
import { buildLine } from './lines.ts';
import { omittedItems, omittedServices } from './omissions.ts';
import type { MentionedService } from './saved-services.ts';
import { withoutSlips } from './slips.ts';
import { checkCurrency, checkPeriod } from './terms.ts';
import { traceLines } from './traces.ts';
import { documentRate } from './vat.ts';

/** All that a draft may come from. */
interface Sources {
  request: DraftRequest;
  reading: Reading;
  account: Account;
  services: readonly MentionedService[];
}

/** The model's answer has the right shape, but nothing in it can be used. */
class UnusableAnswer extends Error {
  override readonly name = 'UnusableAnswer';
}

interface CheckedDraft {
  draft: AiDraft;
  /** How many of the doubts are about the model's reading, and not the user's wording. */
  misreadings: number;
}

/** Dropping a doubtful line would lower the counts too, so the other's work must all be kept. */
export function isSounder(one: CheckedDraft, other: CheckedDraft): boolean {
  const kept = one.draft.lines.flatMap(({ description }) => keysOf(description));
  const keepsWork = other.draft.lines.every(
    ({ description, uncertain }) =>
      uncertain.includes('description') || keysOf(description).some((key) => hasKin(key, kept)),
  );
  const flagCount = ({ draft }: CheckedDraft): number =>
    draft.lines.flatMap(({ flags }) => flags).length;
  return (
    keepsWork && (one.misreadings - other.misreadings || flagCount(one) - flagCount(other)) < 0
  );
}

/** Holds a model's answer to the user's words, calculates, and flags what remains in doubt. */
export function checkedDraft(
  answer: DraftAnswer,
  { request, reading, account, services }: Sources,
): CheckedDraft {
  const { profile } = account;
  const name = answer.client
    ? checkClientName(answer.client, reading, account.clients)
    : overlookedName(reading, answer.lines);
  const client = answer.client ?? name.value;
  const answered = withoutSlips(answer.lines.slice(0, LIMITS.maxLines), client, reading);
  const traces = traceLines(reading, withoutWithdrawn(answered, reading));
  if (!traces.some((trace) => trace.core)) throw new UnusableAnswer('No line is in the text');

  const currency = request.currency ?? profile.currency;
  const rate = documentRate(reading, traces, profile.default_vat_bp);
  const chargesVat = profile.vat_regime === 'standard';
  const context = { reading, traces, services, currency, documentVatBp: rate.bp, chargesVat };
  const lines = traces.map((trace) => buildLine(trace, context));

  const email = checkClientEmail(reading);
  const period = checkPeriod(reading, request.type);
  const omissions = omittedItems(reading, { ...answer, client });
  const unbilled = omittedServices(services, [
    ...answer.lines.map(({ work }) => work),
    ...omissions,
  ]);
  const flags = withoutRepeats([
    ...[name, email, rate, period].flatMap((checked) => checked.flags),
    ...checkCurrency(reading, currency),
    ...flagLeftovers(reading, traces),
    ...[...omissions, ...unbilled].map((work) => flag('lines', 'unclear', work)),
  ]);

  return {
    misreadings:
      omissions.length +
      countSkippedPrices(reading, traces) +
      traces.filter((trace) => signsOfMisreading(trace, reading, traces).length > 0).length,
    draft: {
      client: { name: name.value, email: email.value },
      lines,
      vat_rate: rate.bp / 100,
      notes: null,
      validity_days: request.type === 'quote' ? period.days : null,
      due_in_days: request.type === 'invoice' ? period.days : null,
      uncertain: flaggedFields({ flags }, ...lines),
      flags,
    },
  };
}
