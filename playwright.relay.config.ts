import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

/** The tests and the benchmark that need coturn. */
export default defineConfig({
  ...baseConfig,
  globalSetup: './e2e/relay/global-setup.ts',
  workers: 1,
  projects: [
    { name: 'relay', testDir: 'e2e/relay' },
    { name: 'bench', testDir: 'bench', testMatch: 'call-setup.bench.ts' },
  ],
});
