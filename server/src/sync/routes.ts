import { syncRequestSchema } from '@niblick/domain';
import { Hono } from 'hono';

import { requireToken, type UserEnv } from '../auth/middleware';
import type { Dependencies } from '../dependencies';
import { createCompressedJson } from '../http/compression';
import { validateInput } from '../http/validation';
import { syncRecords } from './service';

export function createSyncRoutes(dependencies: Dependencies): Hono<UserEnv> {
  return new Hono<UserEnv>().post(
    '/sync',
    requireToken(dependencies),
    validateInput('json', syncRequestSchema),
    async (c) => {
      const response = await syncRecords(dependencies, c.var.userId, c.req.valid('json'));
      return createCompressedJson(c, response);
    },
  );
}
