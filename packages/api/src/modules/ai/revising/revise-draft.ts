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
import { buildLine, saidUnit, type LineContext } from '../drafting/lines.ts';
import { mentionedServices } from '../drafting/saved-services.ts';
import { checkCurrency, checkPeriod } from '../drafting/terms.ts';
import { traceLines, type Trace } from '../drafting/traces.ts';
import { toBasisPoints } from '../drafting/vat.ts';
import type { LanguageModel } from '../models/language-model.ts';
import { readText, type Reading } from '../reading/reading.ts';
import { askedEdits } from './asked-edits.ts';
import { changeFigures, rename, withFlags } from './change-line.ts';
import type { Edit } from './edit-schema.ts';
import { reviseVat } from './revise-vat.ts';
import { revisionQuestion } from './revision-question.ts';
import { isAskedToGo, lineLabelled, meantLine, unappliedWishes } from './targets.ts';

type RevisedLine = AiRevision['lines'][number];

/** Whether a price that was pointed out as unused is one that this request gives to a line. */
function isNowUsed({ reason, words = '' }: Flag, traces: readonly Trace[]): boolean {
  return (
    reason === 'unused_price' &&
    readText(words).figures.some(({ value }) => traces.some(({ price }) => price?.value === value))
  );
}

function reviseLines(
  lines: RevisedLine[],
  edits: readonly Edit[],
  traces: readonly Trace<Edit>[],
  context: LineContext,
): RevisedLine[] {
  const { reading } = context;
  const kept = lines.flatMap((original) => {
    const isOwn = (edit: Edit): boolean =>
      edit.action !== 'add' && lineLabelled(edit.work, lines) === original;
    const ownEdit = (action: Edit['action']): Edit | undefined =>
      edits.find((edit) => edit.action === action && isOwn(edit));
    if (ownEdit('remove') && isAskedToGo(original, lines, reading)) return [];

    const name = ownEdit('rename')?.name;
    let line = name ? rename(original, name, reading) : original;
    for (const trace of traces.filter((one) => isOwn(one.line))) {
      const isMeant = meantLine(reading, lines, trace.passage, saidUnit(trace)) === original;
      line = changeFigures(line, trace, isMeant, context);
    }
    return [withFlags(line, [], unappliedWishes(original, lines, !!ownEdit('remove'), reading))];
  });
  const added = traces
    .filter((trace) => trace.line.action === 'add' && trace.core)
    .map((trace) => ({ ...buildLine(trace, context), origin: null }));
  return [...kept, ...added];
}

/** In "take 20 off the painting" the amount is no discount: it goes into that line's price. */
function readRequest(text: string): Reading {
  const reading = readText(text);
  const figures = reading.figures.map((figure) =>
    figure.kind === 'adjustment' && reading.folded.startsWith(' off the ', figure.end)
      ? { ...figure, kind: 'price' as const }
      : figure,
  );
  return { ...reading, figures };
}

/** Applies a spoken or typed change. The model lists edits, so it can't disturb the rest. */
export async function reviseDraft(
  { text, type, draft, ...request }: ReviseRequest,
  account: Account,
  model: LanguageModel,
  signal: AbortSignal,
): Promise<AiRevision> {
  const reading = readRequest(text);
  const services = mentionedServices(reading, account.services);
  const serviceNames = services.map(({ service }) => service.name);
  const answer = await model.answer(revisionQuestion(reading, draft.lines, serviceNames), signal);
  const edits = askedEdits(answer, draft.lines, reading);
  const hasFigures = ({ action }: Edit): boolean =>
    !['remove', 'rename', 'client'].includes(action);
  const traces = traceLines(reading, edits.filter(hasFigures)).filter(
    ({ line, price }) => line.quantity !== 0 || line.price !== 0 || price,
  );

  const currency = request.currency ?? account.profile.currency;
  const vat = reviseVat(
    reading,
    draft.lines.map((line, origin) => ({ ...line, origin })),
  );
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
  const lines = reviseLines(vat.lines, edits, traces, context);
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
