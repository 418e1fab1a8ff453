import type { ApiClient } from '../../api/api-client';
import { ApiError, hasCode } from '../../api/api-error';
import type { RecordsApi } from '../../api/endpoints/records';
import { routesOf, type RecordKind, type Records } from '../record-kinds';
import { FIRST_REVISION, UNKNOWN_REVISION } from './entries';
import type { Attempt, Outbox } from './outbox';

/** Told what the server now holds for a record; null if nothing. */
type Learn = (kind: RecordKind, id: string, record: Records[RecordKind] | null) => Promise<void>;

interface Outcome {
  record: Records[RecordKind] | null;
  /** The revision that this change produced, which may be older than the record's. */
  revision: number | null;
}

/** Whether every value in `part` is also in `whole`. */
function contains(whole: unknown, part: unknown): boolean {
  if (!(whole instanceof Object && part instanceof Object)) return whole === part;
  if (Array.isArray(whole) && Array.isArray(part) && whole.length !== part.length) return false;
  return Object.entries(part).every(([key, value]) => contains(Reflect.get(whole, key), value));
}

async function send(api: ApiClient, { change, revision }: Attempt): Promise<Outcome> {
  const routes = routesOf(api, change.kind) as RecordsApi<Records[RecordKind], object, object>;
  const { id } = change.record;

  if (change.input === null) {
    if (revision === null) return { record: null, revision };
    await routes.remove(id, revision).catch((error: unknown) => {
      if (!hasCode(error, 'not_found')) throw error;
    });
    return { record: null, revision: UNKNOWN_REVISION };
  }

  if (revision === null) {
    const record = await routes.create({ ...change.input, id });
    // A repeated create changes nothing. If another tab sent the edit that this change was folded
    // over, the record exists without this one, which then goes as an update.
    if (change.base === null || contains(record, change.input))
      return { record, revision: FIRST_REVISION };
  }

  const record = await routes.update(id, { ...change.input, revision: revision ?? FIRST_REVISION });
  return { record, revision: record.revision };
}

/** Whether sending the same change again would only get the same answer. */
function isRefusal(error: ApiError): boolean {
  const isPassing = ['unauthorized', 'rate_limited', 'unavailable'].includes(error.code);
  return error.status >= 400 && error.status < 500 && !isPassing;
}

async function deliver(
  outbox: Outbox,
  api: ApiClient,
  learn: Learn,
  attempt: Attempt,
): Promise<void> {
  const { change } = attempt;
  const { kind, record } = change;
  try {
    const outcome = await send(api, attempt);
    // In this order, the edit is on screen at every moment, even after a kill.
    await learn(kind, record.id, outcome.record);
    await outbox.settle(change, outcome.revision);
  } catch (error) {
    if (!(error instanceof ApiError && isRefusal(error))) {
      if (hasCode(error, 'internal')) await outbox.countFault(change);
      throw error;
    }
    if (error.code === 'not_found') await learn(kind, record.id, null);
    if (error.current) await learn(kind, record.id, error.current as Records[RecordKind]);
    await outbox.refuse(change, { code: error.code, fields: error.fields });
  }
}

/**
 * Sends every change that can go, one at a time. A refused change stays for the user to decide
 * on. Any other failure is thrown, and the same request is repeated by the next replay.
 */
export async function replay(outbox: Outbox, api: ApiClient, learn: Learn): Promise<void> {
  const postponed = new Set<number>();
  let fault: ApiError | undefined;

  await outbox.reload();
  for (let next = await outbox.begin(postponed); next; next = await outbox.begin(postponed)) {
    try {
      await deliver(outbox, api, learn, next);
    } catch (error) {
      if (!hasCode(error, 'internal', 'storage_full')) throw error;
      // The others get their turn: the fault may lie with this change, and each one sent frees space.
      postponed.add(next.change.ticket);
      fault = error;
    }
  }
  if (fault) throw fault;
}
