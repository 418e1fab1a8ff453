import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createApiClient } from '@/api/api-client';
import { createHttp } from '@/api/http';

async function clientOf(listener: RequestListener) {
  const server = createServer(listener);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const settings = {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    credentials: { token: 'secret', onUnauthorized: vi.fn() },
    onNoAnswer: vi.fn(),
  };
  return { api: createApiClient(settings), http: createHttp(settings), ...settings };
}

const refusing =
  (status: number, body: object, headers = {}): RequestListener =>
  (_request, response) =>
    response.writeHead(status, headers).end(JSON.stringify({ request_id: 'r1', ...body }));

it('sends the token, and reports when the server no longer accepts it', async () => {
  let authorization;
  const { api, credentials } = await clientOf((request, response) => {
    ({ authorization } = request.headers);
    refusing(401, { code: 'unauthorized' })(request, response);
  });

  await expect(api.profile.get()).rejects.toMatchObject({ code: 'unauthorized', status: 401 });
  expect(authorization).toBe('Bearer secret');
  expect(credentials.onUnauthorized).toHaveBeenCalledOnce();
});

it.each([200, 401, 404])(
  'takes a Wi-Fi sign-in page with status %i for an outage',
  async (status) => {
    const { api, credentials, onNoAnswer } = await clientOf((_request, response) =>
      response.writeHead(status).end('<html>Welcome</html>'),
    );

    await expect(api.clients.remove('c1')).rejects.toMatchObject({ code: 'unavailable' });
    expect(onNoAnswer).toHaveBeenCalledOnce();
    expect(credentials.onUnauthorized).not.toHaveBeenCalled();
  },
);

it('reads Retry-After', async () => {
  const { api } = await clientOf(refusing(429, { code: 'code_cooldown' }, { 'Retry-After': '42' }));
  await expect(api.auth.requestCode({ email: 'ana@atelier.example' })).rejects.toMatchObject({
    code: 'code_cooldown',
    retryAfterSeconds: 42,
  });
});

it('reads the refusal of a request for a file', async () => {
  const refusal = { code: 'factur_x_incomplete', fields: { 'buyer.address': 'required' } };
  const { api } = await clientOf(refusing(409, refusal));
  await expect(api.pdfs.facturX('d1')).rejects.toMatchObject(refusal);
});

it('rejects a draft that does not fit the schema', async () => {
  const { api } = await clientOf((_request, response) => response.end('{"lines":"three"}'));
  await expect(api.ai.draft({ text: 'Paint 2 rooms', type: 'quote' })).rejects.toMatchObject({
    code: 'ai_failed',
  });
});

it('tells a timeout, a cancellation and a dropped connection apart', async () => {
  const { http } = await clientOf((request, response) => {
    if (request.url === '/drop') response.destroy();
  });

  await expect(http('GET', '/stall', { timeout: 1 })).rejects.toMatchObject({ code: 'timeout' });
  await expect(http('GET', '/stall', { signal: AbortSignal.abort() })).rejects.toMatchObject({
    code: 'cancelled',
  });
  await expect(http('GET', '/drop')).rejects.toMatchObject({ code: 'unreachable' });
});
