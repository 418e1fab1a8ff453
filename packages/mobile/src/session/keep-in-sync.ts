import { focusManager, onlineManager, QueryObserver } from '@tanstack/react-query';
import { ApiError } from '../api/api-error';
import { OUTBOX_FOLDER } from '../offline/outbox/outbox';
import { RECORD_KINDS } from '../offline/record-kinds';
import type { SyncedRecords } from '../offline/synced-records';
import type { Account } from './account';
import { offlineCopyQuery, profileQuery } from './account-queries';
import { queryKeys } from './query-cache';

const LONGEST_BACKOFF_SECONDS = 60;

type Stop = () => void;

const ignore = (): void => undefined;

function stopAll(stops: Stop[]): Stop {
  return () => stops.forEach((stop) => stop());
}

/** Replays at start, after each save, on reconnecting, on returning to the app, and after a pause. */
function keepReplaying(records: SyncedRecords): Stop {
  let failures = 0;
  let isStopped = false;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function replay(): Promise<void> {
    if (isStopped || !onlineManager.isOnline()) return;
    const waiting = records.outbox.changes.getState().length;
    try {
      await records.sync();
    } catch (error) {
      // On a weak signal every replay ends in a failure, however much it got through.
      if (records.outbox.changes.getState().length < waiting) failures = 0;
      const asked = error instanceof ApiError ? error.retryAfterSeconds : undefined;
      const seconds = asked ?? Math.min(2 ** failures++, LONGEST_BACKOFF_SECONDS);
      clearTimeout(retry);
      if (!isStopped) retry = setTimeout(() => void replay(), seconds * 1000);
    }
  }

  function start(): void {
    failures = 0;
    void replay();
  }

  start();
  return stopAll([
    onlineManager.subscribe(start),
    focusManager.subscribe(start),
    records.outbox.onEdit(start),
    () => {
      isStopped = true;
      clearTimeout(retry);
    },
  ]);
}

/** Sends the outbox and refreshes the offline copy in the background, whichever screen is open. */
export function keepInSync(account: Account): Stop {
  const { device, queries, records } = account;
  return stopAll([
    keepReplaying(records),
    device.watchStorage((key) => {
      if (key.startsWith(records.storage.prefix + OUTBOX_FOLDER)) void records.outbox.reload();
    }),
    // The server's reply went to the other tab.
    records.outbox.onSettledElsewhere(({ kind }) => {
      void queries.invalidateQueries({ queryKey: queryKeys.everyRecord(kind) });
    }),
    new QueryObserver(queries, profileQuery(account)).subscribe(ignore),
    ...RECORD_KINDS.map((kind) =>
      new QueryObserver(queries, offlineCopyQuery(account, kind)).subscribe(ignore),
    ),
  ]);
}
