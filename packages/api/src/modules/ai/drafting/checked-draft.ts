import { LIMITS, type AiDraft, type DraftRequest, type Flag } from '@saybill/shared';
import { quote, type Reading } from '../reading/reading.ts';
import { hasKin, keysOf } from '../reading/words.ts';
import type { Account } from './account.ts';
import { withoutWithdrawn } from './afterthoughts.ts';
import { checkClientEmail, checkClientName, overlookedName } from './client.ts';
import type { DraftAnswer } from './draft-question.ts';
import { flag, flaggedFields, withoutRepeats } from './flags.ts';
import { flagLeftovers } from './leftovers.ts';
import { buildLine, type LineContext } from './lines.ts';
import { omittedItems, omittedServices } from './omissions.ts';
import type { MentionedService } from './saved-services.ts';
import { review, type Review } from './second-look.ts';
import { withoutSlips } from './slips.ts';
import { checkCurrency, checkPeriod } from './terms.ts';
import { LONG_LIST, traceLines, type Trace } from './traces.ts';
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

interface CheckedDraft extends Review {
  draft: AiDraft;
}

/** Dropping a doubtful line would lower the counts too, so no work or price may be lost. */
export function isSounder(one: CheckedDraft, other: CheckedDraft): boolean {
  const kept = one.draft.lines.flatMap(({ description }) => keysOf(description));
  const keepsWork = other.draft.lines.every(
    ({ description, uncertain }) =>
      uncertain.includes('description') || keysOf(description).some((key) => hasKin(key, kept)),
  );
  const flagCount = ({ draft }: CheckedDraft): number =>
    draft.lines.flatMap(({ flags }) => flags).length;
  const unusedCount = ({ draft }: CheckedDraft): number =>
    draft.flags.filter(({ reason }) => reason === 'unused_price').length;
  return (
    keepsWork &&
    unusedCount(one) <= unusedCount(other) &&
    (one.misread.length - other.misread.length || flagCount(one) - flagCount(other)) < 0
  );
}

/**
 * The model billed an amount that it had not listed as a charge, so it is in two minds. In the
 * middle of a list, it only lost its place.
 */
function unlisted(
  trace: Trace,
  charged: readonly number[],
  { reading, traces }: LineContext,
): Flag[] {
  const { line, price, quantity } = trace;
  const isRowOfList =
    !!quantity && traces.length >= LONG_LIST && traces.slice(1, -1).includes(trace);
  return price && !isRowOfList && !charged.includes(line.price)
    ? [flag('unit_price', 'unclear', quote(reading, price))]
    : [];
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
  const answered = withoutSlips(answer.lines.slice(0, LIMITS.maxLines), client, reading, services);
  const traces = traceLines(reading, withoutWithdrawn(answered, reading));
  if (!traces.some((trace) => trace.core)) throw new UnusableAnswer('No line is in the text');

  const currency = request.currency ?? profile.currency;
  const rate = documentRate(reading, traces, profile.default_vat_bp);
  const chargesVat = profile.vat_regime === 'standard';
  const context = { reading, traces, services, currency, documentVatBp: rate.bp, chargesVat };
  const lines = traces.map((trace) =>
    buildLine(trace, context, unlisted(trace, answer.prices, context)),
  );

  const email = checkClientEmail(reading);
  const period = checkPeriod(reading, request.type);
  const omitted = omittedItems(reading, { ...answer, client });
  const omissions = omitted.map((item) => quote(reading, item));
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
    ...review(reading, traces, answer.prices, omitted),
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
