import { SyncedRecords } from '@/offline/synced-records';
import { RECORD_KINDS } from '@/offline/record-kinds';
import type { MemoryApi } from '../support/memory-api';
import { memoryDevice } from '../support/memory-device';

/** Starts the data layer with no screens and nothing running in the background. */
export async function openRecords(api: MemoryApi, device: Parameters<typeof memoryDevice>[0] = {}) {
  const records = new SyncedRecords({
    device: memoryDevice(device),
    api: api.connect(),
    profile: () => api.profile,
  });
  await records.load();
  return records;
}

export async function downloadEverything(records: SyncedRecords) {
  for (const kind of RECORD_KINDS) await records.refresh(kind);
  return records;
}
