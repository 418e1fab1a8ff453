import {
  amountToInput,
  daysBetween,
  fromCents,
  numberToInput,
  plusDays,
  toCents,
  type AiDraft,
  type AiLine,
  type Client,
  type DraftRequest,
  type Flag,
  type FlagField,
} from '@saybill/shared';
import { NO_CLIENT, type Draft, type DraftClient, type DraftLine } from './draft';
import { blankDraft, blankLine, type DraftContext, type Notation } from './open-draft';
import { readDraft } from './read-draft';

export function lineFromAi(line: AiLine, { currency, language }: Notation): DraftLine {
  return {
    ...blankLine(),
    description: line.description,
    quantity: numberToInput(line.quantity, language),
    unit: line.unit,
    unit_price: amountToInput(toCents(line.unit_price, currency), currency, language),
    vat_rate: line.vat_rate === null ? '' : numberToInput(line.vat_rate, language),
    service_id: line.service_id,
    source_text: line.source_text,
    flags: line.flags,
  };
}

/** `match` is the saved client most like the one that was named. No client is ever created here. */
export function clientFromAi({ name, email }: AiDraft['client'], match?: Client): DraftClient {
  if (name === null && email === null) return NO_CLIENT;
  return {
    id: match?.id ?? null,
    suggested: match !== undefined,
    said: { name: name ?? '', email },
  };
}

/** The settings that the AI can fill. A term that it leaves out keeps the draft's. */
export function settingsFromAi(
  reply: Omit<AiDraft, 'lines'>,
  draft: Draft,
  { language }: Notation,
): Pick<Draft, 'vat_rate' | 'validity_days' | 'due_date' | 'notes'> {
  return {
    vat_rate: numberToInput(reply.vat_rate, language),
    validity_days: reply.validity_days === null ? draft.validity_days : String(reply.validity_days),
    due_date:
      reply.due_in_days === null ? draft.due_date : plusDays(draft.issue_date, reply.due_in_days),
    notes: reply.notes ?? '',
  };
}

export function draftFromAi(
  reply: AiDraft,
  request: DraftRequest,
  context: DraftContext,
  match?: Client,
): Draft {
  const blank = blankDraft(request.type, context);
  const notation = { currency: blank.currency, language: context.language };
  const lines = reply.lines.map((line) => lineFromAi(line, notation));
  return {
    ...blank,
    ...settingsFromAi(reply, blank, notation),
    client: clientFromAi(reply.client, match),
    lines: lines.length > 0 ? lines : blank.lines,
    ai_source_text: request.text,
    flags: reply.flags,
  };
}

function flaggedFields(flags: readonly Flag[]): FlagField[] {
  return [...new Set(flags.map((flag) => flag.field))];
}

/** The draft as the AI reads it, without its blank lines. Its figures must be readable. */
export function draftToAi(draft: Draft, client?: Pick<Client, 'name' | 'email'>): AiDraft {
  const { input } = readDraft(draft);
  const named = client ?? draft.client.said;
  return {
    client: { name: named?.name || null, email: named?.email ?? null },
    lines: input.lines.map((line) => ({
      description: line.description,
      quantity: line.quantity,
      unit: line.unit,
      unit_price: fromCents(line.unit_price_cents, draft.currency),
      vat_rate: line.vat_bp === null ? null : line.vat_bp / 100,
      service_id: line.service_id,
      source_text: line.source_text,
      uncertain: flaggedFields(line.flags),
      flags: line.flags,
    })),
    vat_rate: (input.vat_bp ?? 0) / 100,
    notes: input.notes,
    validity_days: input.validity_days ?? null,
    due_in_days: input.due_date ? daysBetween(draft.issue_date, input.due_date) : null,
    uncertain: flaggedFields([...draft.flags, ...input.lines.flatMap((line) => line.flags)]),
    flags: draft.flags,
  };
}
