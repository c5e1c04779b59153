import { syncRequestSchema } from '@niblick/domain';
import { secondsInHour } from 'date-fns/constants';
import { Hono } from 'hono';

import { requireToken, type TokenEnv } from '../auth/middleware';
import type { Dependencies } from '../dependencies';
import { createCompressedJson } from '../http/compression';
import { createMemoryRateLimiter } from '../http/rate-limiter';
import { validateInput } from '../http/validation';
import { syncRecords } from './service';

export function createSyncRoutes(dependencies: Dependencies): Hono<TokenEnv> {
  const changeLimiter = createMemoryRateLimiter({
    name: 'sync',
    limit: dependencies.settings.syncLimitPerAccount,
    windowSeconds: secondsInHour,
  });

  return new Hono<TokenEnv>().post(
    '/sync',
    requireToken(dependencies),
    validateInput('json', syncRequestSchema),
    async (c) => {
      const request = c.req.valid('json');
      await changeLimiter.consume(c.var.claims.userId, Math.max(1, request.changes.length));
      const response = await syncRecords(dependencies, c.var.claims, request);
      return createCompressedJson(c, response);
    },
  );
}
