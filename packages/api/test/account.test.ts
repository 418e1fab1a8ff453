import { expect, test } from 'vitest';
import { fullAccount } from './support/full-account.ts';
import { useServer } from './support/index.ts';
import { dumpTables } from './support/routes.ts';

const server = useServer();

test("no table keeps a row of a deleted account, or loses another's", async () => {
  await fullAccount(server, 'Staying');
  const before = await dumpTables(server);

  const { api, ids } = await fullAccount(server, 'Leaving');
  await api.post(`/documents/${ids.quote}/convert`);
  await api.post(`/documents/${ids.invoice}/correct`);
  const during = await dumpTables(server);
  const untouched = Object.keys(before).filter(
    (table) => during[table].length === before[table].length,
  );
  expect(untouched, 'tables that fullAccount() should fill').toEqual([]);

  await api.delete('/account');
  expect(await dumpTables(server)).toEqual(before);
});

test('deleting ends every sign-in, and the address then starts afresh', async () => {
  const phone = await server.newAccount();
  const tablet = await server.signIn(phone.email);
  await phone.createSent();
  await phone.delete('/account');

  for (const device of [phone, tablet])
    expect((await device.request('GET', '/profile')).status).toBe(401);
  const again = await server.signIn(phone.email);
  expect(again.id).not.toBe(phone.id);
  expect(await again.get('/profile')).toMatchObject({ business_name: '', quote_seq: 0 });
});

test('saves that race with the deletion leave nothing behind', async () => {
  const ana = await server.newAccount();
  const { id: client_id } = await ana.createClient();
  const save = (_, n: number) =>
    n % 2
      ? ana.request('POST', '/clients', { name: 'Late' })
      : ana.request('POST', '/documents', { type: 'quote', client_id });

  const replies = await Promise.all([
    ...Array.from({ length: 10 }, save),
    ana.request('DELETE', '/account'),
    ...Array.from({ length: 10 }, save),
  ]);
  expect(replies.filter(({ status }) => ![201, 204, 401, 404].includes(status))).toEqual([]);
  expect(JSON.stringify(await dumpTables(server))).not.toContain(ana.id);
});
