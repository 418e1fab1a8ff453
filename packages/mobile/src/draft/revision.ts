import type { AiDraft, AiRevision, Client, Flag, Language } from '@saybill/shared';
import { clientFromAi, lineFromAi, settingsFromAi } from './ai-draft';
import { isBlank, type Draft, type DraftClient, type DraftLine } from './draft';
import { CLIENT_FLAG_FIELDS, insertLine, mapLine, removeLine, withoutFlagsOn } from './edit-draft';
import type { Notation } from './open-draft';

const LINE_FIELDS = ['description', 'quantity', 'unit', 'unit_price', 'vat_rate'] as const;
export type RevisedLineField = (typeof LINE_FIELDS)[number];

const SETTINGS = ['vat_rate', 'validity_days', 'due_date', 'notes'] as const;
export type RevisedSetting = (typeof SETTINGS)[number];

export type Change =
  | { kind: 'added'; line: DraftLine }
  | { kind: 'removed'; line: DraftLine; index: number }
  | { kind: 'edited'; before: DraftLine; line: DraftLine; fields: RevisedLineField[] }
  | { kind: 'setting'; field: RevisedSetting }
  | { kind: 'client'; from: AiDraft['client']; to: AiDraft['client'] };

/** A change that the user asked the AI for. */
export interface Revision {
  before: Draft;
  after: Draft;
  changes: Change[];
}

interface Exchange {
  sent: AiDraft;
  reply: AiRevision;
  language: Language;
  /** The saved client most like the one that the reply names. */
  match?: Client;
  /** Set for a draft made from another document, whose client it shares. */
  keepsClient?: boolean;
}

function pick<Source, Key extends keyof Source>(source: Source, keys: Key[]): Pick<Source, Key> {
  return Object.fromEntries(keys.map((key) => [key, source[key]])) as Pick<Source, Key>;
}

function includesFlag(flags: Flag[], { field, reason, words }: Flag): boolean {
  return flags.some(
    (flag) => flag.field === field && flag.reason === reason && flag.words === words,
  );
}

function union(flags: Flag[], more: Flag[]): Flag[] {
  return [...flags, ...more.filter((flag) => !includesFlag(flags, flag))];
}

function reviseLines(
  draft: Draft,
  { sent, reply }: Exchange,
  notation: Notation,
): { lines: DraftLine[]; changes: Change[] } {
  const unclaimed = new Map(draft.lines.filter((line) => !isBlank(line)).entries());
  const changes: Change[] = [];

  const lines = reply.lines.map((replied) => {
    const proposed = lineFromAi(replied, notation);
    const origin = replied.origin ?? -1;
    const before = unclaimed.get(origin);
    unclaimed.delete(origin);
    if (!before) {
      changes.push({ kind: 'added', line: proposed });
      return proposed;
    }

    const fields = LINE_FIELDS.filter((field) => replied[field] !== sent.lines[origin]?.[field]);
    const flags = union(withoutFlagsOn(before.flags, fields), replied.flags);
    if (fields.length === 0)
      return flags.length > before.flags.length ? { ...before, flags } : before;
    const line = { ...before, ...pick(proposed, [...fields, 'service_id', 'source_text']), flags };
    changes.push({ kind: 'edited', before, line, fields });
    return line;
  });

  for (const line of unclaimed.values()) {
    changes.push({ kind: 'removed', line, index: draft.lines.indexOf(line) });
  }
  return { lines, changes };
}

function reviseClient(client: DraftClient, { sent, reply, match }: Exchange): DraftClient {
  const named = clientFromAi(reply.client, match);
  // A new address alone must not swap the chosen client for a namesake.
  return reply.client.name === sent.client.name ? { ...client, said: named.said } : named;
}

/** The document's own flags that these changes make obsolete. */
function revisedFlagFields(changes: Change[]): string[] {
  return changes.flatMap((change): readonly string[] => {
    if (change.kind === 'client') return CLIENT_FLAG_FIELDS;
    return change.kind === 'setting' ? [change.field] : [];
  });
}

/** Takes from the reply only what differs from what was sent: the rest stays exactly as typed. */
export function reviseDraft(draft: Draft, exchange: Exchange): Revision {
  const { sent, reply, language, keepsClient } = exchange;
  const notation = { currency: draft.currency, language };
  const { lines, changes } = reviseLines(draft, exchange, notation);

  const current = settingsFromAi(sent, draft, notation);
  const proposed = settingsFromAi(reply, draft, notation);
  const settings = SETTINGS.filter((field) => proposed[field] !== current[field]);
  for (const field of settings) changes.push({ kind: 'setting', field });

  const isNewClient =
    !keepsClient &&
    (reply.client.name !== sent.client.name || reply.client.email !== sent.client.email);
  if (isNewClient) changes.push({ kind: 'client', from: sent.client, to: reply.client });

  const after: Draft = {
    ...draft,
    ...pick(proposed, settings),
    lines,
    client: isNewClient ? reviseClient(draft.client, exchange) : draft.client,
    flags: reply.flags,
  };
  return { before: draft, after, changes };
}

function restoreFlags(now: Flag[], before: Flag[], fields: readonly string[]): Flag[] {
  return before.filter((flag) => fields.includes(flag.field) || includesFlag(now, flag));
}

function undoChange(draft: Draft, change: Change, before: Draft): Draft {
  switch (change.kind) {
    case 'added':
      return removeLine(draft, change.line.id);
    case 'removed':
      return insertLine(draft, change.line, change.index);
    case 'edited':
      return mapLine(draft, change.line.id, (line) => ({
        ...line,
        ...pick(change.before, [...change.fields, 'service_id', 'source_text']),
        flags: restoreFlags(line.flags, change.before.flags, change.fields),
      }));
    case 'setting':
      return { ...draft, [change.field]: before[change.field] };
    case 'client':
      return { ...draft, client: before.client };
  }
}

/** Takes back what the AI changed, and keeps what the user has edited elsewhere since. */
export function undoRevision(draft: Draft, { before, after, changes }: Revision): Draft {
  const settled = before.flags.filter((flag) => !includesFlag(after.flags, flag));
  return {
    ...changes.reduce((undone, change) => undoChange(undone, change, before), draft),
    flags: restoreFlags([...draft.flags, ...settled], before.flags, revisedFlagFields(changes)),
  };
}
