import { afterAll, beforeAll, beforeEach } from 'vitest';
import { startServer, type ServerOptions, type TestServer } from './server.ts';

export * from './account.ts';
export * from './server.ts';

/** One server for the suite, usable inside hooks and tests. Each test gets a fresh clock and inbox. */
export function useServer(
  options: ServerOptions | (() => ServerOptions | Promise<ServerOptions>) = {},
) {
  const server = {} as TestServer;
  beforeAll(async () => {
    const chosen = typeof options === 'function' ? await options() : options;
    Object.assign(server, await startServer(chosen));
  });
  beforeEach(() => server.reset());
  afterAll(() => server.close?.());
  return server;
}
