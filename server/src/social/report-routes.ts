import { createReportRequestSchema } from '@niblick/domain';
import { Hono } from 'hono';

import type { UserEnv } from '../auth/middleware';
import type { Dependencies } from '../dependencies';
import { createRateLimiter } from '../http/rate-limiter';
import { validateInput } from '../http/validation';
import { createReport } from './reports';

const REPORT_RATE_LIMIT = { name: 'report', limit: 60, windowSeconds: 60 * 60 };

export function createReportRoutes({ db, pool }: Dependencies): Hono<UserEnv> {
  const rateLimiter = createRateLimiter(pool, REPORT_RATE_LIMIT);
  const routes = new Hono<UserEnv>();

  routes.post('/reports', validateInput('json', createReportRequestSchema), async (c) => {
    await rateLimiter.consume(c.var.userId);
    return c.json(await createReport(db, c.var.userId, c.req.valid('json')), 201);
  });

  return routes;
}
