import { defineConfig } from 'vitest/config';

import serverConfig from './vitest.config.ts';

/** The tests of server/dist, which need `npm run build` first. */
export default defineConfig({
  test: { ...serverConfig.test, include: ['test/*.smoke.ts'] },
});
