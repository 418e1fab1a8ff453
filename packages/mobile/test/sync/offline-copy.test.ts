import { thisDevice } from '@/lib/this-device';
import { MemoryApi } from '../support/memory-api';
import { MemoryStorage } from '../support/memory-device';
import { SAMPLE_LINE } from '../support/samples';
import { downloadEverything, openRecords } from './open-records';

const MEGABYTE = 1024 * 1024;

/** The oldest documents are the drafts. */
function account({ clients = 1, documents = 0, drafts = 0, lines = 5, lineChars = 60 }) {
  const api = new MemoryApi({ payment_terms: 'Payable à trente jours. '.repeat(12) });
  const clientIds = Array.from({ length: clients }, (_, index) => {
    const address = `${index} avenue de la République\n44000 Nantes`;
    return api.addClient({ name: `Société Générale du Bâtiment ${index}`, address }).id;
  });
  for (let index = 0; index < documents; index++) {
    api.addDocument({
      client_id: clientIds[index % clients],
      lines: Array(lines).fill({
        ...SAMPLE_LINE,
        description: 'Pose'.padEnd(lineChars, ' carrelé'),
      }),
      ...(index >= drafts && { status: 'sent', number: `Q-2026-${index}` }),
    });
  }
  return api;
}

const ids = (records) => records.map(({ id }) => id).sort();

it('fits Android’s default limits with 5,000 documents and 1,000 clients', async () => {
  const api = account({ clients: 1000, documents: 5000, drafts: 40 });
  const storage = new MemoryStorage();
  await downloadEverything(
    await openRecords(api, { storage, cacheBudget: thisDevice.cacheBudget }),
  );

  const rowBytes = [...storage.items].map(([key, value]) => Buffer.byteLength(key + value));
  expect(rowBytes.reduce((a, b) => a + b)).toBeLessThan(3 * MEGABYTE);
  expect(Math.max(...rowBytes)).toBeLessThan(0.1 * MEGABYTE);

  const restarted = await openRecords(api, { storage });
  const all = api.documents.all();
  expect(ids(restarted.all('document'))).toEqual(ids([...all.slice(0, 40), ...all.slice(-300)]));
  expect(restarted.find('document', all[0].id)).toEqual(all[0]);
  expect(restarted.copy.shelf('document').isComplete).toBe(false);
  expect(restarted.all('client')).toHaveLength(1000);
  expect(restarted.copy.shelf('client').isComplete).toBe(true);
});

it('keeps to its budget by leaving out the oldest documents, never the drafts', async () => {
  const api = account({ documents: 30, drafts: 2, lines: 100, lineChars: 300 });
  const storage = new MemoryStorage();
  await downloadEverything(await openRecords(api, { storage, cacheBudget: 500_000 }));

  const restarted = await openRecords(api, { storage });
  const [kept, all] = [restarted.all('document'), api.documents.all()];
  expect(storage.size).toBeLessThan(500_000);
  expect(ids(kept)).toEqual(ids([...all.slice(0, 2), ...all.slice(2 - kept.length)]));
  expect(restarted.copy.shelf('document').isComplete).toBe(false);
});

it('fetches only what changed, and forgets what was deleted', async () => {
  const api = account({ documents: 50, drafts: 2 });
  const records = await downloadEverything(await openRecords(api));
  const [deleted, changed] = api.documents.all();
  api.documents.remove(deleted.id);
  api.documents.patch(changed.id, { notes: 'New' });
  api.log.length = 0;
  await records.refresh('document');

  expect(api.log.map(({ route }) => route)).toEqual(['documents.list', 'documents.get']);
  expect(records.find('document', changed.id).notes).toBe('New');
  expect(records.find('document', deleted.id)).toBeUndefined();
});

it('does not let a slow download undo what synced while it ran', async () => {
  const api = new MemoryApi();
  const [edited, deleted] = [api.addService({ name: 'A' }), api.addService({ name: 'B' })];
  const records = await downloadEverything(await openRecords(api));
  api.answer('services.list', () => ({ items: [edited, deleted], next_cursor: null }));
  const release = api.hold('services.list');
  const refreshed = records.refresh('service');

  await records.save('service', { ...edited, name: 'Tiling' });
  await records.remove('service', deleted.id, deleted.revision);
  await records.sync();
  release();
  await refreshed;

  expect(records.all('service')).toMatchObject([{ name: 'Tiling' }]);
});

describe('when storage is full', () => {
  async function fullDevice() {
    const api = account({ documents: 60 });
    const storage = new MemoryStorage();
    const records = await downloadEverything(await openRecords(api, { storage }));
    storage.capacity = storage.size;
    return { api, storage, records };
  }

  it('gives up part of the cache for a save', async () => {
    const { api, storage, records } = await fullDevice();
    const draft = await records.save('document', { type: 'quote', lines: [SAMPLE_LINE] });

    const restarted = await openRecords(api, { storage });
    expect(restarted.find('document', draft.id)).toEqual(draft);
    expect(restarted.all('document').length).toBeGreaterThan(20);
  });

  it('fails a save only once the cache is gone, and still syncs all that it accepted', async () => {
    const { api, records } = await fullDevice();
    const accepted = [];
    const fill = async () => {
      const lines = Array(30).fill(SAMPLE_LINE);
      for (;;) accepted.push(await records.save('document', { type: 'invoice', lines }));
    };

    await expect(fill()).rejects.toMatchObject({ code: 'storage_full' });
    expect(await records.storage.names('cache/')).toEqual([]);
    expect(records.outbox.changes.getState()).toHaveLength(accepted.length);

    await records.sync();
    expect(accepted.length).toBeGreaterThan(5);
    expect(ids(api.documents.all().filter(({ type }) => type === 'invoice'))).toEqual(
      ids(accepted),
    );
  });
});
