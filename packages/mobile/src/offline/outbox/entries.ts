import type { FieldErrors } from '@saybill/shared';
import { z } from 'zod';
import type { FailureCode } from '../../api/api-error';
import { RECORD_KINDS, type Inputs, type RecordKind, type Records } from '../record-kinds';

export const OUTBOX_VERSION = 1;

/** The revision that the server gives a new record. */
export const FIRST_REVISION = 1;
/** Tickets lie above any revision that a record will reach, and still fit the API's 32 bits. */
const FIRST_TICKET = 2 ** 30;
/** The server finds this revision stale, whatever it holds. */
export const UNKNOWN_REVISION = FIRST_TICKET - 1;

interface Envelope {
  version: typeof OUTBOX_VERSION;
  /**
   * Names the entry, and is the record's revision until it has synced. So an edit made on top of
   * this change names it as its base, just as it would name one of the server's revisions.
   */
  ticket: number;
  /** The place in the queue. */
  position: number;
}

export interface Refusal {
  code: FailureCode;
  fields?: FieldErrors;
}

export interface ChangeRequest<Kind extends RecordKind = RecordKind> {
  kind: Kind;
  /** The revision or ticket that the user was looking at; null for a new record. */
  base: number | null;
  /** What is sent to the server; null deletes the record. */
  input: Inputs[Kind] | null;
  /** What the app shows meanwhile. */
  record: Records[Kind];
}

export interface Change<Kind extends RecordKind = RecordKind>
  extends Envelope, ChangeRequest<Kind> {
  /**
   * A change that was `tried` may have reached the server, so it is repeated as it is. So is one
   * that keeps `failing`, but the user may fix or discard that one as if it were `refused`.
   */
  state: 'queued' | 'tried' | 'failing' | 'refused';
  /** Why it needs the user, if it does. */
  refusal?: Refusal;
  /** How often the server has answered it with an error of its own. */
  faults?: number;
}

/** What is left of a change that was applied, folded into a later one, or discarded. */
export interface Receipt extends Envelope {
  state: 'settled';
  record_id: string;
  /** The base that an edit made on top of that change now has. */
  leads_to: number | null;
}

export type Entry = Change | Receipt;

const envelope = { version: z.literal(OUTBOX_VERSION), ticket: z.int(), position: z.int() };

// The contents are the server's to judge: a rule that a later release tightens must not hide an edit.
const entrySchema = z.union([
  z.object({ ...envelope, state: z.literal('settled'), record_id: z.string() }),
  z.object({ ...envelope, kind: z.enum(RECORD_KINDS), record: z.object({ id: z.string() }) }),
]);

export function isEntry(stored: unknown): stored is Entry {
  return entrySchema.safeParse(stored).success;
}

export function isChangeOf<Kind extends RecordKind>(
  kind: Kind,
  change: Change,
): change is Change<Kind> {
  return change.kind === kind;
}

/** Random, so that two browser tabs need not agree on the next one. */
export function ticketFrom(uuid: string): number {
  return FIRST_TICKET + (Number.parseInt(uuid.slice(-8), 16) % FIRST_TICKET);
}

export function receiptFor(change: Change, leads_to: number | null): Receipt {
  const { version, ticket, position, record } = change;
  return { version, ticket, position, state: 'settled', record_id: record.id, leads_to };
}

/** The server's revision that a change was made from; null if the record is still to be created. */
export function serverBase(change: Change, receipts: readonly Receipt[]): number | null {
  if (change.base === null) return null;
  const trail = new Map(
    receipts
      .filter((receipt) => receipt.record_id === change.record.id)
      .map((receipt) => [receipt.ticket, receipt.leads_to]),
  );
  let base: number | null = change.base;
  while (base !== null && trail.has(base)) base = trail.get(base) ?? null;

  // Two forms were opened on a new record, and the other one's save has created it since.
  const isCreated = [...trail.values()].some((next) => next !== null && next < FIRST_TICKET);
  return base === null && isCreated ? UNKNOWN_REVISION : base;
}
