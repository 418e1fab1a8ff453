import fc from 'fast-check';
import { expect, it, onTestFinished } from 'vitest';
import { createApiClient } from '@/api/api-client';
import { RECORD_KINDS, routesOf } from '@/offline/record-kinds';
import { useServer } from '../../packages/api/test/support/index.ts';
import { SAMPLE_LINE } from '../../packages/mobile/test/support/samples.ts';
import { FAULTS, startFlakyNetwork, type FlakyNetwork } from './flaky-network.ts';
import { Phone } from './phone.ts';
import { World } from './world.ts';

const SEQUENCES = Number(process.env.OUTBOX_SEQUENCES ?? 40);

const server = useServer();

async function flakyNetwork() {
  const network = await startFlakyNetwork(server.url);
  onTestFinished(() => network.stop());
  return network;
}

/** A phone behind the flaky network, and a direct line to the same new account. */
async function newAccount(network: FlakyNetwork) {
  const { token } = await server.newAccount();
  const credentials = { token, onUnauthorized: () => undefined };
  const direct = createApiClient({ baseUrl: server.apiUrl, credentials });
  const flaky = createApiClient({ baseUrl: `${network.origin}/api/v1`, credentials });
  const phone = new Phone(flaky, await direct.profile.get());
  await phone.restart();
  return { phone, direct, documents: async () => (await direct.documents.listWhole({})).items };
}

const kind = fc.constantFrom(...RECORD_KINDS, 'document');
const pick = fc.nat(5);
/** How many more storage writes the app lives to make. */
const killAfter = fc.oneof(
  { weight: 3, arbitrary: fc.constant(null) },
  { weight: 1, arbitrary: fc.nat(6) },
);
const faults = fc.array(fc.constantFrom('none', 'none', 'lost_reply', 'lost_reply', ...FAULTS), {
  maxLength: 3,
});

const step = (weight: number, action: keyof World, details = {}) => ({
  weight,
  arbitrary: fc.record({ action: fc.constant(action), ...details }),
});

const sequence = fc.array(
  fc.oneof(
    step(3, 'create', { kind, pick, killAfter }),
    step(6, 'edit', { kind, pick, killAfter }),
    step(1, 'openForm', { kind, pick }),
    step(2, 'saveForm', { killAfter }),
    step(1, 'remove', { kind, pick, killAfter }),
    step(7, 'sync', { faults, killAfter }),
    step(1, 'refresh', { kind, killAfter }),
    step(1, 'restart'),
    step(2, 'elsewhere', { kind, pick, deed: fc.constantFrom('edit', 'number', 'delete') }),
  ),
  { maxLength: 60, size: 'max' },
);

it('loses no edit and applies none twice', { timeout: SEQUENCES * 20_000 }, async () => {
  const network = await flakyNetwork();
  const property = fc.asyncProperty(sequence, async (steps) => {
    const { phone, direct } = await newAccount(network);
    const world = new World(phone, network, direct);
    for (const { action, ...details } of steps) await world[action](details);
    await world.recover();
    await world.check();
  });
  await fc.assert(property, { seed: 4, numRuns: SEQUENCES, unbiased: true });
});

it('makes one draft of a create whose reply was lost', async () => {
  const network = await flakyNetwork();
  const { phone, documents } = await newAccount(network);
  await phone.records.save('document', { type: 'quote', lines: [SAMPLE_LINE] });
  network.faults.push('lost_reply');
  await expect(phone.records.sync()).rejects.toMatchObject({ code: 'unreachable' });
  await phone.records.sync();

  expect(await documents()).toHaveLength(1);
});

it.each([
  ['client', { name: 'Roux' }],
  ['service', { name: 'Tiling', unit: 'hour', unit_price_cents: 4500 }],
  ['document', { type: 'quote' }],
] as const)(
  'does not bring back a %s that was deleted before its create was repeated',
  async (kind, edit) => {
    const network = await flakyNetwork();
    const { phone, direct } = await newAccount(network);
    const { id } = await phone.records.save(kind, edit);
    network.faults.push('lost_reply');
    await expect(phone.records.sync()).rejects.toMatchObject({ code: 'unreachable' });
    await routesOf(direct, kind).remove(id);
    await phone.records.sync();

    expect((await routesOf(direct, kind).list({})).items).toEqual([]);
    expect(phone.records.outbox.changes.getState()).toMatchObject([
      { refusal: { code: 'not_found' } },
    ]);
  },
);

it('delivers a quantity of 4.5 after a restart, just as the phone showed it', async () => {
  const { phone, documents } = await newAccount(await flakyNetwork());
  const client = await phone.records.save('client', { name: 'Roux & Fils' });
  const shown = await phone.records.save('document', {
    type: 'invoice',
    client_id: client.id,
    lines: [{ ...SAMPLE_LINE, quantity: 4.5 }],
  });
  await phone.restart();
  await phone.records.sync();

  const stamps = { revision: 1, created_at: expect.any(String), updated_at: expect.any(String) };
  expect(shown.lines[0].quantity).toBe(4.5);
  expect(await documents()).toEqual([{ ...shown, ...stamps }]);
});

it('syncs the first and third of three edits when the second is rejected, then its fix', async () => {
  const { phone, direct, documents } = await newAccount(await flakyNetwork());
  const { records } = phone;
  const client = await records.save('client', { name: 'Garage Oriol' });
  await records.sync();
  await direct.clients.remove(client.id);

  await records.save('document', { type: 'quote', notes: '1' });
  const second = await records.save('document', {
    type: 'quote',
    notes: '2',
    client_id: client.id,
  });
  await records.save('document', { type: 'quote', notes: '3' });
  const syncedNotes = async () => {
    await records.sync();
    return (await documents()).map(({ notes }) => notes).sort();
  };

  expect(await syncedNotes()).toEqual(['1', '3']);
  expect(records.outbox.changes.getState()).toMatchObject([
    { refusal: { code: 'unknown_client' } },
  ]);
  await records.save('document', { ...second, client_id: null });
  expect(await syncedNotes()).toEqual(['1', '2', '3']);
});
