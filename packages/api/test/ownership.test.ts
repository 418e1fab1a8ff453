import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { ApiCaller, type Reply } from '../../../dev/api-caller.ts';
import { exampleRequests, fillPath, STAND_IN_MODELS } from './support/example-requests.ts';
import { fullAccount } from './support/full-account.ts';
import { useServer } from './support/index.ts';
import { dumpTables, listRoutes } from './support/routes.ts';

const server = useServer({ systems: STAND_IN_MODELS });

const PUBLIC = [
  'GET /health',
  'GET /health/ready',
  'HEAD /health',
  'POST /auth/code',
  'POST /auth/verify',
];

function textOf({ headers, body }: Reply) {
  if (!Buffer.isBuffer(body)) return JSON.stringify(body);
  if (headers.get('Content-Type') !== 'application/zip') return body.toString();
  return Object.values(unzipSync(body))
    .map((file) => strFromU8(file))
    .join();
}

test.each(['', 'made-up'])('with the token "%s", only health and sign-in answer', async (token) => {
  const stranger = new ApiCaller(server.apiUrl, token);
  const open = [];
  for (const { name, method, path } of await listRoutes(server)) {
    if ((await stranger.request(method, path)).status !== 401) open.push(name);
  }
  expect(open.sort()).toEqual(PUBLIC);
});

test("no route shows or changes another owner's records, whether their ids are in the path, query or body", async () => {
  const [ana, ben] = [await fullAccount(server, 'Confidential'), await fullAccount(server, 'Ben')];
  const [hers, his] = [exampleRequests(ana), exampleRequests(ben)];
  const routes = await listRoutes(server);
  expect(routes.map(({ name }) => name).sort()).toEqual(Object.keys(his).sort());

  // A line's id is unique only within its document, so it is no reference to hers.
  const { line: _, ...herIds } = ana.ids;
  const rowsAboutAna = async () =>
    Object.values(await dumpTables(server))
      .flat()
      .filter((row) => Object.values(herIds).some((id) => row.includes(id)));
  const before = await rowsAboutAna();
  const links = {
    owner_id: herIds.owner,
    logo_id: herIds.logo,
    source_quote_id: herIds.quote,
    credited_invoice_id: herIds.invoice,
  };

  const signedIn = routes.filter(
    ({ name }) => !PUBLIC.includes(name) && name !== 'DELETE /account',
  );
  for (const { name, method, path } of signedIn) {
    const [[herPath, herBody], [hisPath, hisBody]] = [hers[name], his[name]];
    const call = async (parameters: string[], body: unknown, query = '') => {
      const reply = await (
        await server.signIn(ben.api.email)
      ).request(method, fillPath(path, parameters) + query, body);
      expect(reply.status, name).toBeLessThan(500);
      expect(textOf(reply), name).not.toMatch(new RegExp(`Confidential|${herIds.owner}`));
      return reply;
    };

    for (const [index, parameter] of herPath.entries()) {
      if (parameter === hisPath[index]) continue;
      for (const parameters of [herPath, hisPath.with(index, parameter)]) {
        expect(await call(parameters, hisBody), name).toMatchObject({
          status: 404,
          body: { code: 'not_found' },
        });
      }
    }
    if (herBody?.constructor === Object) {
      const mixed = { ...herBody, ...links, client_id: ben.ids.client, revision: undefined };
      for (const body of [herBody, mixed, { ...mixed, id: undefined }]) await call(hisPath, body);
      if (name === 'POST /documents') await call(hisPath, { ...mixed, id: herIds.draft });
    } else if (method !== 'DELETE') {
      await call(hisPath, hisBody);
      await call(hisPath, hisBody, `?client_id=${herIds.client}&q=Confidential&full=true`);
    }
  }

  expect(await rowsAboutAna()).toEqual(before);
}, 180_000);
