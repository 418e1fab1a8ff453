import { ApiError } from '@/api/api-error';
import { remediesFor } from '@/offline/remedies';
import { MemoryApi } from '../support/memory-api';
import { MemoryStorage } from '../support/memory-device';
import { SAMPLE_LINE } from '../support/samples';
import { downloadEverything, openRecords } from './open-records';

let api: MemoryApi;
beforeEach(() => {
  api = new MemoryApi();
});

const writes = () => api.log.map(({ route }) => route).filter((route) => !/list|get/.test(route));
const refusals = (records) => records.outbox.changes.getState().map(({ refusal }) => refusal?.code);

describe('folding', () => {
  it('sends a run of offline edits as one request', async () => {
    const records = await openRecords(api);
    let client = await records.save('client', { name: 'Roux' });
    for (const phone of ['06', '06 12'])
      client = await records.save('client', { ...client, phone });
    await records.sync();

    expect(writes()).toEqual(['clients.create']);
    expect(api.clients.all()).toMatchObject([{ name: 'Roux', phone: '06 12' }]);
  });

  it('sends nothing for a record that was made and deleted offline', async () => {
    const records = await openRecords(api);
    const client = await records.save('client', { name: 'Roux' });
    await records.remove('client', client.id, client.revision);
    await records.sync();

    expect(writes()).toEqual([]);
    expect(refusals(records)).toEqual([]);
  });

  it('repeats a change that was tried as it was, then sends the next', async () => {
    const records = await openRecords(api);
    const client = await records.save('client', { name: 'Roux' });
    api.failNext('clients.create', 0);
    await expect(records.sync()).rejects.toMatchObject({ code: 'unreachable' });
    await records.save('client', { ...client, name: 'Roux & Fils' });
    await records.sync();

    const [first, repeat] = api.calls('clients.create');
    expect(repeat).toEqual(first);
    expect(api.clients.all()).toMatchObject([{ name: 'Roux & Fils', revision: 2 }]);
  });

  it('still creates a client before its draft when the client was edited last', async () => {
    const records = await openRecords(api);
    const client = await records.save('client', { name: 'Roux' });
    await records.save('document', { type: 'quote', client_id: client.id });
    await records.save('client', { ...client, name: 'Roux & Fils' });
    await records.sync();

    expect(writes()).toEqual(['clients.create', 'documents.create']);
  });

  it('deletes a client only after the draft that named it has moved on', async () => {
    const client = api.addClient();
    const draft = api.addDocument({ client_id: client.id });
    const records = await downloadEverything(await openRecords(api));
    const removeClient = () => records.remove('client', client.id, client.revision);

    await expect(removeClient()).rejects.toMatchObject({ code: 'client_in_use' });
    const moved = await records.save('document', { ...draft, client_id: null });
    await removeClient();
    await records.save('document', { ...moved, notes: 'Later' });
    await records.sync();

    expect(writes()).toEqual(['documents.update', 'clients.remove']);
    expect(api.clients.all()).toEqual([]);
  });
});

it('holds up only the drafts of a rejected client, until it is fixed', async () => {
  const records = await openRecords(api);
  const client = await records.save('client', { name: 'Roux' });
  const held = await records.save('document', { type: 'quote', client_id: client.id });
  const unrelated = await records.save('document', { type: 'quote' });
  api.failNext('clients.create', 400);

  await expect(records.finishSync([held.id])).rejects.toMatchObject({ code: 'not_synced' });
  expect(api.documents.all()).toMatchObject([{ id: unrelated.id }]);

  await records.save('client', { ...client, name: 'Roux & Fils' });
  await records.finishSync([held.id]);
  expect(api.documents.get(held.id).client_name).toBe('Roux & Fils');
});

it('lets other changes past one that makes the server fail, and keeps that one', async () => {
  const records = await openRecords(api);
  await records.save('client', { name: 'Roux' });
  const draft = await records.save('document', { type: 'quote' });
  api.failNext('clients.create', 500);

  await records.finishSync([draft.id]);
  expect(api.clients.all()).toEqual([]);
  await records.sync();
  expect(api.clients.all()).toHaveLength(1);
});

describe('a change that the server always fails on', () => {
  async function failingClient() {
    const records = await openRecords(api);
    const client = await records.save('client', { name: 'Roux' });
    api.failNext('clients.create', 500, { times: 5 });
    for (let attempt = 1; attempt <= 5; attempt++) {
      expect(refusals(records)).toEqual([undefined]);
      await expect(records.sync()).rejects.toMatchObject({ code: 'internal' });
    }
    return { records, client, change: records.outbox.changes.getState()[0] };
  }

  it('is put to the user, and still syncs by itself once the server is mended', async () => {
    const { records, change } = await failingClient();
    expect(refusals(records)).toEqual(['internal']);
    expect(remediesFor(change)).toEqual(['fix', 'retry', 'discard']);

    await records.sync();
    expect(api.clients.all()).toHaveLength(1);
    expect(refusals(records)).toEqual([]);
  });

  it('gives way to its fix', async () => {
    const { records, client } = await failingClient();
    await records.save('client', { ...client, name: 'Roux & Fils' });
    await records.sync();

    expect(api.clients.all()).toMatchObject([{ name: 'Roux & Fils', revision: 1 }]);
  });

  it('stays discarded, even if it was being tried again just then', async () => {
    const { records, change } = await failingClient();
    api.answer('clients.create', async () => {
      await records.outbox.discard(change);
      throw new ApiError('internal', { status: 500 });
    });
    await expect(records.sync()).rejects.toMatchObject({ code: 'internal' });

    expect(refusals(records)).toEqual([]);
  });
});

it('does not sync a save that it reported as failed, though iOS keeps it in memory', async () => {
  const storage = new MemoryStorage();
  const records = await openRecords(api, { storage });
  jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, value) => {
    storage.items.set(key, value);
    throw new Error('Failed to write manifest file.');
  });
  const save = () => records.save('client', { name: 'Roux' });
  await expect(save()).rejects.toMatchObject({ code: 'storage_full' });
  await save();
  await records.sync();

  expect(api.clients.all()).toHaveLength(1);
});

it('keeps the date and VAT rate of the day a draft was written', async () => {
  const records = await openRecords(api);
  await records.save('document', { type: 'quote', lines: [SAMPLE_LINE] });
  api.now = new Date('2026-03-09T10:00:00Z');
  api.profile = { ...api.profile, default_vat_bp: 1000 };
  await records.sync();

  expect(api.documents.all()).toMatchObject([{ issue_date: '2026-03-01', total_cents: 90_000 }]);
});

it('refuses at once an edit that the server would refuse', async () => {
  const records = await openRecords(api);
  await expect(
    records.save('document', { type: 'invoice', due_date: '2026-02-01' }),
  ).rejects.toMatchObject({ code: 'invalid_input', fields: { due_date: 'due_before_issue' } });
  expect(refusals(records)).toEqual([]);
});

it('does not overwrite a change that arrived while the form was open', async () => {
  const inForm = api.addClient();
  const records = await openRecords(api);
  api.clients.patch(inForm.id, { phone: '06 12' });
  await downloadEverything(records);
  await records.save('client', { ...inForm, name: 'Dupont SARL' });
  await records.sync();

  expect(api.clients.get(inForm.id).phone).toBe('06 12');
  expect(refusals(records)).toEqual(['stale_revision']);
});

it('keeps a bounded number of receipts', async () => {
  const storage = new MemoryStorage();
  const records = await openRecords(api, { storage });
  let client = await records.save('client', { name: 'Roux' });
  for (let edit = 1; edit <= 150; edit++) {
    client = await records.save('client', { ...client, phone: `${edit}` });
    await records.sync();
  }

  expect(api.clients.all()).toMatchObject([{ phone: '150' }]);
  expect(await records.storage.names('outbox/')).toHaveLength(100);
});

describe('two tabs on one storage', () => {
  async function twoTabs() {
    const storage = new MemoryStorage();
    return [await openRecords(api, { storage }), await openRecords(api, { storage })];
  }

  it('keeps what both save at the same moment', async () => {
    const [left, right] = await twoTabs();
    await Promise.all([left.save('client', { name: 'A' }), right.save('client', { name: 'B' })]);
    await left.sync();
    await right.sync();

    expect(writes()).toEqual(['clients.create', 'clients.create']);
    expect(api.clients.all()).toHaveLength(2);
  });

  it('makes a conflict of two edits to one new record', async () => {
    const [left, right] = await twoTabs();
    const client = await left.save('client', { name: 'Roux' });
    await left.save('client', { ...client, phone: 'left' });
    await right.save('client', { ...client, phone: 'right' });
    await right.sync();

    expect(api.clients.all()).toMatchObject([{ phone: 'left' }]);
    expect(right.outbox.changes.getState()).toMatchObject([
      { record: { phone: 'right' }, refusal: { code: 'stale_revision' } },
    ]);
  });

  it('applies an edit that was folded over a create which the other tab was sending', async () => {
    const [left] = await twoTabs();
    const client = await left.save('client', { name: 'Roux' });
    api.clients.create(client);
    await left.save('client', { ...client, phone: '06 12' });
    await left.sync();

    expect(api.clients.all()).toMatchObject([{ phone: '06 12' }]);
  });
});
