import path from 'node:path';

import { defineProject } from 'vitest/config';

export default defineProject({
  // The convergence tests run the app's record store, which imports from the repository root.
  resolve: { alias: { '@': path.join(import.meta.dirname, '..') } },
  test: {
    name: 'server',
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/global-setup.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
