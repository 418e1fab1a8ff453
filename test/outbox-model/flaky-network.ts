import { once } from 'node:events';
import { Agent, createServer, request as forward } from 'node:http';
import type { AddressInfo } from 'node:net';

const refusal = (code: string) => JSON.stringify({ code, message: code, request_id: 'flaky' });

const WRONG_ANSWERS = {
  unauthorized: [401, refusal('unauthorized')],
  rate_limited: [429, refusal('rate_limited')],
  server_error: [500, refusal('internal')],
  error_after_commit: [500, refusal('internal')],
  wifi_sign_in_page: [200, '<html>Welcome to the hotel</html>'],
  proxy_not_found: [404, '<html>No such site</html>'],
} as const;

type Fault = keyof typeof WRONG_ANSWERS | 'none' | 'lost_request' | 'lost_reply';
export const FAULTS = ['lost_request', 'lost_reply', ...Object.keys(WRONG_ANSWERS)] as Fault[];

/** A proxy in front of the test's own API. Each request meets the next of `faults`. */
export async function startFlakyNetwork(apiOrigin: string) {
  const faults: Fault[] = [];
  const agent = new Agent({ keepAlive: true });

  const proxy = createServer((request, response) => {
    const fault = faults.shift() ?? 'none';
    const fail = () => {
      if (!(fault in WRONG_ANSWERS)) return response.destroy();
      const [status, body] = WRONG_ANSWERS[fault];
      response.writeHead(status).end(body);
    };
    if (!['none', 'lost_reply', 'error_after_commit'].includes(fault))
      return request.resume().on('end', fail);

    const { method, headers } = request;
    const upstream = forward(apiOrigin + request.url, { method, headers, agent }, (reply) => {
      if (fault === 'none') reply.pipe(response.writeHead(reply.statusCode, reply.headers));
      else reply.resume().on('end', fail);
    });
    request.pipe(upstream.on('error', () => response.destroy()));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    faults,
    origin: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    stop() {
      agent.destroy();
      proxy.close().closeAllConnections();
    },
  };
}

export type FlakyNetwork = Awaited<ReturnType<typeof startFlakyNetwork>>;
