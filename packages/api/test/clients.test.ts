import { randomUUID } from 'node:crypto';
import { clientSchema, serviceSchema } from '@saybill/shared';
import { describe, expect, test } from 'vitest';
import { useServer, type TestAccount } from './support/index.ts';

const server = useServer();

async function names(account: TestAccount, path: string) {
  return (await account.get(path)).items.map(({ name }) => name);
}

describe.each([
  { path: '/clients', schema: clientSchema, fields: { email: 'lina@client.example' } },
  {
    path: '/services',
    schema: serviceSchema,
    fields: { unit: 'm²', unit_price_cents: 99_999_999_999 },
  },
])('$path', ({ path, schema, fields }) => {
  const named = (name: string, more = {}) => ({ ...fields, name, ...more });

  test('creates, reads, changes and deletes a record', async () => {
    const ana = await server.newAccount();
    const created = await ana.post(path, named('  First '));
    expect(schema.strict().parse(created)).toMatchObject(
      named('First', { revision: 1, owner_id: ana.id }),
    );

    const changed = await ana.put(`${path}/${created.id}`, named('Second', { revision: 1 }));
    expect(changed).toMatchObject({ id: created.id, name: 'Second', revision: 2 });
    expect(await ana.get(`${path}/${created.id}`)).toEqual(changed);
    expect(await names(ana, `${path}?q=second`)).toEqual(['Second']);

    await ana.delete(`${path}/${created.id}`);
    expect((await ana.request('GET', `${path}/${created.id}`)).status).toBe(404);
  });

  test('a replayed create makes one record, and undoes no later edit', async () => {
    const ana = await server.newAccount();
    const input = named('First', { id: randomUUID() });
    const [{ id }] = await Promise.all([ana.post(path, input), ana.post(path, input)]);
    await ana.put(`${path}/${id}`, named('Second'));

    expect(await ana.post(path, input)).toMatchObject({ name: 'Second', revision: 2 });
    expect(await names(ana, path)).toEqual(['Second']);
  });

  test('of two edits of one revision, one wins and can be repeated', async () => {
    const ana = await server.newAccount();
    const { id } = await ana.post(path, named('First'));
    const edit = (name: string) =>
      ana.request('PUT', `${path}/${id}`, named(name, { revision: 1 }));

    const replies = await Promise.all([edit('Phone'), edit('Tablet')]);
    const [won, lost] = replies.sort((a, b) => a.status - b.status);
    expect(lost).toMatchObject({
      status: 409,
      body: { code: 'stale_revision', current: won.body },
    });
    expect(await edit(won.body.name)).toMatchObject({ status: 200, body: won.body });
    expect((await ana.request('DELETE', `${path}/${id}?revision=1`)).status).toBe(409);
  });

  test('pages by name through ties and very long names, with no gap or repeat', async () => {
    const ana = await server.newAccount();
    const sorted = [
      'adam',
      'Émile',
      'Émile',
      'Émile',
      'Fabre',
      'Żak',
      ...Array(3).fill('ﷺ'.repeat(200)),
    ];
    for (const name of sorted.toReversed()) await ana.post(path, named(name));

    const seen = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await ana.get(`${path}?limit=2&cursor=${cursor}`);
      seen.push(...page.items);
      cursor = page.next_cursor;
    }
    expect(seen.map(({ name }) => name)).toEqual(sorted);
    expect(new Set(seen.map(({ id }) => id)).size).toBe(sorted.length);
  });

  test('search ignores case and accents, and takes wildcards literally', async () => {
    const ana = await server.newAccount();
    for (const name of ['Łucja Żak', 'Électricité Cœur', '100% Bois'])
      await ana.post(path, named(name));
    const search = (q: string) => names(ana, `${path}?q=${encodeURIComponent(q)}`);

    expect(await search('LUCJA zak')).toEqual(['Łucja Żak']);
    expect(await search('cite coeur')).toEqual(['Électricité Cœur']);
    expect(await search('%')).toEqual(['100% Bois']);
    expect(await search('_')).toEqual([]);
  });

  test('names what is wrong with the input', async () => {
    const ana = await server.newAccount();
    expect(await ana.request('POST', path, named(' '))).toMatchObject({
      status: 400,
      body: { code: 'invalid_input', fields: { name: 'required' } },
    });
    expect((await ana.request('GET', `${path}?cursor=nonsense`)).body.fields).toEqual({
      cursor: 'invalid',
    });
  });
});

test('a client that documents refer to is archived instead of deleted, and can be restored', async () => {
  const ana = await server.newAccount();
  const client = await ana.createClient();
  const path = `/clients/${client.id}`;
  await ana.createDraft({ client_id: client.id });

  expect(await ana.request('DELETE', path)).toMatchObject({
    status: 409,
    body: { code: 'client_in_use', current: client },
  });

  const archived = await ana.put(path, { ...client, archived: true });
  expect(await names(ana, '/clients')).toEqual([]);
  expect(await names(ana, '/clients?archived=true')).toEqual([client.name]);

  await ana.put(path, { ...archived, archived: false });
  expect(await names(ana, '/clients')).toEqual([client.name]);
});

test("a client's legal details outlast an edit that leaves them out, and null clears one", async () => {
  const ana = await server.newAccount();
  const legal = {
    kind: 'business',
    country: 'DE',
    language: 'en',
    registration_number: 'HRB 1',
  } as const;
  const { id } = await ana.createClient(legal);

  expect(await ana.put(`/clients/${id}`, { name: 'Holz GmbH' })).toMatchObject({
    ...legal,
    email: null,
  });
  expect(await ana.put(`/clients/${id}`, { name: 'Holz GmbH', country: null })).toMatchObject({
    ...legal,
    country: null,
  });
});
