import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { apiErrorSchema, LIMITS } from '@saybill/shared';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { queryOnce } from '../../../dev/postgres.ts';
import { startServer, useServer } from './support/index.ts';

const BUNDLE = `entry-${'0f'.repeat(16)}.js`;
const webRoot = mkdtempSync(join(tmpdir(), 'saybill-web-'));
writeFileSync(join(webRoot, 'index.html'), '<!doctype html><title>Saybill</title>');
writeFileSync(join(webRoot, BUNDLE), 'console.log("Saybill");'.repeat(500));
afterAll(() => rmSync(webRoot, { recursive: true }));

const json = (text: string) => new Blob([text], { type: 'application/json' });

describe('any request', () => {
  const server = useServer({ env: { WEB_ROOT: webRoot } });

  test('health needs no sign-in, and HEAD answers 204', async () => {
    expect(await server.anonymous.get('/health')).toEqual({ status: 'ok' });
    expect(await server.anonymous.get('/health/ready')).toEqual({ status: 'ok' });
    expect((await server.anonymous.request('HEAD', '/health')).status).toBe(204);
  });

  test.each([
    ['an unknown route', 'GET /nothing', undefined, 404, 'not_found'],
    ['a broken address', 'GET /clients/%E0%A4%A', undefined, 400, 'invalid_input'],
    ['broken JSON', 'POST /clients', json('{"name":'), 400, 'invalid_input'],
    ['no body', 'POST /clients', undefined, 400, 'invalid_input'],
    ['too much JSON', 'POST /clients', { name: 'x'.repeat(LIMITS.maxJsonBytes) }, 413, 'too_large'],
    ['too many values', 'POST /documents', { lines: Array(300_000).fill({}) }, 400, 'too_large'],
  ])('%s gets the one error shape', async (_, route, payload, status, code) => {
    const [method, path] = route.split(' ');
    const reply = await (await server.newAccount()).request(method, path, payload);

    expect(reply.status).toBe(status);
    expect(apiErrorSchema.parse(reply.body)).toMatchObject({
      code,
      request_id: reply.headers.get('X-Request-Id'),
    });
    expect(reply.headers.get('Cache-Control')).toBe('no-store');
  });

  test.each(['text/plain', 'application/x-www-form-urlencoded', 'multipart/form-data; boundary=b'])(
    'an optional body sent as %s is refused, not taken for none',
    async (type) => {
      const ana = await server.newAccount();
      const path = `/documents/${(await ana.createSent({ type: 'invoice' })).id}/credit-note`;
      const { status, body } = await ana.request(
        'POST',
        path,
        new Blob(['{"amount_cents":100}'], { type }),
      );

      expect(status).toBe(400);
      expect(body.message).toContain('Content-Type: application/json');
      expect((await ana.post(path, new Blob([], { type }))).total_cents).toBe(90_000);
    },
  );

  test('a missing body is named, and a PDF of another type is no PDF', async () => {
    const ana = await server.newAccount();
    const path = `/documents/${(await ana.createDraft()).id}/pdf`;
    expect((await ana.request('POST', '/clients')).body.fields).toEqual({ body: 'invalid' });
    expect(
      (await ana.request('PUT', path, new Blob(['%PDF'], { type: 'text/plain' }))).body.code,
    ).toBe('invalid_pdf');
  });

  test("a screen's address gives the app's page, and a missing file doesn't", async () => {
    const page = await fetch(`${server.url}/documents/new`);
    expect(await page.text()).toContain('<title>Saybill</title>');
    expect(page.headers.get('Content-Security-Policy')).toContain("script-src 'self';");
    expect(page.headers.get('Cache-Control')).toContain('max-age=0');
    expect((await fetch(`${server.url}/gone.js`)).status).toBe(404);
  });

  test('bundles are compressed, and cached for good', async () => {
    const { headers } = await fetch(`${server.url}/${BUNDLE}`, {
      headers: { 'Accept-Encoding': 'gzip' },
    });
    expect(headers.get('Content-Encoding')).toBe('gzip');
    expect(headers.get('Cache-Control')).toContain('immutable');
  });

  test('the server carries on after its database connections are cut', async () => {
    const ana = await server.newAccount();
    await queryOnce(
      server.settings.DATABASE_URL,
      `SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
       WHERE datname = current_database() AND application_name = 'saybill'`,
    );
    expect([200, 503]).toContain((await ana.request('GET', '/profile')).status);
    expect((await ana.request('GET', '/profile')).status).toBe(200);
  });
});

test('stopping finishes a request that is under way, and then closes its connection', async () => {
  const stopping = await startServer();
  onTestFinished(() => stopping.close());
  const listener = stopping.app.getHttpServer();
  const headers = { 'Content-Type': 'application/json', Connection: 'keep-alive' };
  const asking = request(`${stopping.apiUrl}/auth/code`, { method: 'POST', headers });
  asking.flushHeaders();
  await once(listener, 'request');

  const stopped = stopping.app.close();
  await expect.poll(() => listener.listening, { timeout: 20_000 }).toBe(false);
  asking.end(JSON.stringify({ email: 'ana@atelier.example' }));
  const [reply] = await once(asking, 'response');
  expect([reply.statusCode, reply.headers.connection]).toEqual([204, 'close']);
  await stopped;
});

describe('the rate limit', () => {
  const server = useServer({ env: { RATE_LIMIT_PER_MINUTE: '40' } });

  test('refuses the request past it, whatever X-Forwarded-For claims', async () => {
    const ana = await server.newAccount();
    await Promise.all(Array.from({ length: 40 }, () => ana.get('/services')));
    const refused = await fetch(`${server.apiUrl}/services`, {
      headers: { 'X-Forwarded-For': '203.0.113.9' },
    });

    expect(await refused.json()).toMatchObject({ code: 'rate_limited' });
    expect(Number(refused.headers.get('Retry-After'))).toBeGreaterThan(0);
  });

  test('is a twentieth for sign-in codes', async () => {
    const asked = ['a', 'b', 'c'].map((name) =>
      server.anonymous.request('POST', '/auth/code', { email: `${name}@atelier.example` }),
    );
    expect((await Promise.all(asked)).map(({ status }) => status).sort()).toEqual([204, 204, 429]);
  });
});

describe('the log', () => {
  const server = useServer({ env: { LOG_LEVEL: 'log' } });

  test('holds no address, code, token or client detail, even after a failed query', async () => {
    let log = '';
    for (const stream of [process.stdout, process.stderr]) {
      vi.spyOn(stream, 'write').mockImplementation((text) => Boolean((log += text)));
    }
    onTestFinished(() => void vi.restoreAllMocks());

    const ana = await server.newAccount();
    await server.anonymous.post('/auth/code', { email: ana.email });
    await ana.get('/clients?q=Morvan');
    await server.sql('ALTER TABLE clients ALTER phone TYPE integer USING NULL');
    const failed = await ana.request('POST', '/clients', { name: 'Morvan', phone: 'ask Morvan' });

    expect(failed).toMatchObject({ status: 500, body: { code: 'internal' } });
    expect(log).toContain(`${failed.body.request_id} QueryFailedError 22P02`);
    expect(log).toContain('GET /api/v1/clients 200');
    for (const secret of ['Morvan', ana.email, ana.token]) expect(log).not.toContain(secret);
    expect(log.split(/\b/)).not.toContain(server.smtp.codeFor(ana.email));
  });
});
