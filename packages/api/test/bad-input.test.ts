import { apiErrorSchema, LIMITS } from '@saybill/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  exampleRequests,
  fillPath,
  STAND_IN_MODELS,
  type Example,
} from './support/example-requests.ts';
import { fullAccount } from './support/full-account.ts';
import { useServer } from './support/index.ts';
import { listRoutes, type Route } from './support/routes.ts';

// For a longer hunt: BAD_INPUT_RUNS=1000 npx vitest run bad-input
const RUNS_PER_ROUTE = Number(process.env.BAD_INPUT_RUNS ?? 30);

const server = useServer({
  systems: STAND_IN_MODELS,
  env: { MAILS_PER_DAY: '100000', AI_CALLS_PER_DAY: '100000' },
});

const cursor = (...key: unknown[]) => Buffer.from(JSON.stringify(key)).toString('base64url');
const ID = '00000000-0000-4000-8000-000000000000';

// prettier-ignore
const badText = fc.oneof(
  { weight: 9, arbitrary: fc.constantFrom(
    '', ' ', '\0', 'a\0b', '\ud800', '\r\nBcc: x@other.example', `'";--`, '%_\\', '<b>', '__proto__',
    'constructor', '$1 :text', 'ﷺ'.repeat(200), 'x'.repeat(5001), '-1', '1e400', '2147483648',
    '2026-02-30', '0000-01-01', '2000-01-01', '2199-12-31', '9999-12-31', ID, '{"columns":[]}',
    cursor('\0', ID), cursor('\ud800', ID), cursor('0000-01-01T00:00:00Z', ID), cursor(1, 2),
  ) },
  { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
);
const badNumber = fc.constantFrom(
  0,
  -1,
  0.001,
  1.5,
  10_000,
  2 ** 31,
  LIMITS.maxQuantity,
  LIMITS.maxCents,
  2 ** 53,
  1e308,
);
const badValue = fc.oneof(
  badText,
  badNumber,
  fc.constantFrom(null, undefined, true, [], {}, [null], [[]], { length: 1e9 }),
);

const typed = (type: string, content: string | Buffer) => new Blob([content], { type });
const BAD_BODIES = [
  undefined,
  typed('application/json', '{"a":'),
  typed('application/json', '['.repeat(15_000) + ']'.repeat(15_000)),
  typed('application/json', `${'{"lines":'.repeat(90_000)}1${'}'.repeat(90_000)}`),
  typed('application/json', `"${'x'.repeat(LIMITS.maxJsonBytes)}"`),
  typed('application/json; charset=klingon', '{}'),
  typed('application/pdf', '%PDF-1.7'),
  typed('multipart/form-data', 'x'),
  typed('multipart/form-data; boundary=b', '--b\r\nbroken'),
  typed('multipart/form-data; boundary=b', '--b\r\n\0: x\r\n\r\nx\r\n--b--'),
  typed('multipart/mixed; boundary=b', '--b--'),
];

function pathsIn(value: unknown, path: string[] = []): [string[], unknown][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [[...path, key], child],
    ...pathsIn(child, [...path, key]),
  ]);
}

function replaced(value: object, [key, ...rest]: string[], bad: unknown): object {
  const child = rest.length > 0 ? replaced(value[key], rest, bad) : bad;
  return Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: child });
}

/** One field goes wrong at a time, half the time within its type, so that it gets past the first checks. */
function spoiled(body: unknown): fc.Arbitrary<unknown> {
  if (Buffer.isBuffer(body)) return fc.nat(body.length).map((length) => body.subarray(0, length));
  if (body instanceof FormData) {
    const content = fc.oneof(
      badText,
      fc
        .oneof(
          fc.uint8Array(),
          badText.map((text) => `name,price\n${text},${text}`),
        )
        .map((bytes) => new Blob([bytes])),
    );
    return fc
      .tuple(fc.constantFrom(...body.keys(), 'other[9999999]'), content)
      .map(([name, bad]) => {
        const form = new FormData();
        body.forEach((value, key) => form.set(key, value));
        form.set(name, bad);
        return form;
      });
  }
  return fc
    .constantFrom(...pathsIn(body))
    .chain(([path, good]) =>
      fc
        .oneof(typeof good === 'number' ? badNumber : badText, badValue)
        .map((bad) => replaced(body as object, path, bad)),
    );
}

function badRequests(
  { method, path, queryNames }: Route,
  [parameters, body]: Example,
  seed: number,
) {
  const url = fillPath(path, parameters);
  const inUrl = badText.map((text) => encodeURIComponent(text.toWellFormed()));
  const sample = <Value>(values: fc.Arbitrary<Value>, share = 1) =>
    fc.sample(values, { seed, numRuns: Math.ceil(RUNS_PER_ROUTE * share) });

  const requests: [string, unknown][] = parameters.flatMap((_, index) =>
    sample(inUrl, 0.1).map((bad) => [fillPath(path, parameters.with(index, bad)), body]),
  );
  if (queryNames.length > 0) {
    const pairs = fc.array(
      fc.tuple(fc.constantFrom(...queryNames), inUrl).map((pair) => pair.join('=')),
      { minLength: 1, maxLength: 2 },
    );
    for (const query of sample(pairs)) requests.push([`${url}?${query.join('&')}`, body]);
  }
  if (body) for (const bad of sample(spoiled(body))) requests.push([url, bad]);
  if (['POST', 'PUT'].includes(method)) for (const bad of BAD_BODIES) requests.push([url, bad]);
  return requests;
}

test(
  'every route answers bad input in the error shape, and never with a 500',
  async () => {
    const failures = [];
    for (const [seed, route] of (await listRoutes(server)).entries()) {
      const account = await fullAccount(server, 'Atelier');
      for (const [url, body] of badRequests(route, exampleRequests(account)[route.name], seed)) {
        const reply = await account.api.request(route.method, url, body);
        const isRefusal = reply.status < 500 && apiErrorSchema.safeParse(reply.body).success;
        if (reply.status < 300 || isRefusal) continue;
        const sent =
          body instanceof Blob
            ? body.type
            : JSON.stringify(body instanceof FormData ? [...body] : body);
        failures.push(`${reply.status} from ${route.method} ${url} with ${sent}`);
      }
    }
    expect(failures).toEqual([]);
  },
  RUNS_PER_ROUTE * 10_000,
);

test('each body that the test above spoils is accepted as it stands', async () => {
  let account = await fullAccount(server, 'Atelier');
  for (const { name, method, path } of await listRoutes(server)) {
    const [parameters, body] = exampleRequests(account)[name];
    if (!body) continue;
    const { status } = await account.api.request(method, fillPath(path, parameters), body);
    // This account has used each of its series.
    expect.soft(name === 'PUT /series/{type}' ? [409] : [200, 201, 204], name).toContain(status);
    account = await fullAccount(server, 'Atelier');
  }
}, 180_000);
