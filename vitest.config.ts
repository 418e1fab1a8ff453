import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const source = (path: string): string =>
  fileURLToPath(new URL(`packages/${path}`, import.meta.url));

const onRealServers = {
  globalSetup: 'packages/api/test/support/global-setup.ts',
  testTimeout: 180_000,
  hookTimeout: 120_000,
};

export default defineConfig({
  resolve: {
    alias: [
      { find: /^@saybill\/(shared|api)$/, replacement: source('$1/src/index.ts') },
      { find: '@saybill/shared/template', replacement: source('shared/src/template/index.ts') },
      { find: '@saybill/api/drafting', replacement: source('api/src/modules/ai/index.ts') },
      { find: /^@\//, replacement: source('mobile/src/') },
    ],
  },
  test: {
    // Each worker may hold a pool of ten connections, and PostgreSQL allows a hundred by default.
    maxWorkers: 4,
    projects: [
      {
        extends: true,
        test: {
          name: 'shared',
          include: ['packages/shared/test/**/*.test.ts'],
          testTimeout: 60_000,
        },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['packages/api/test/**/*.test.ts', 'test/**/*.test.ts'],
          ...onRealServers,
        },
      },
    ],
  },
});
