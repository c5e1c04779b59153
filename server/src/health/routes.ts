import { Hono } from 'hono';

import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/errors';

export function createHealthRoutes({ pool, logger }: Dependencies): Hono {
  return new Hono().get('/health', async (c) => {
    try {
      await pool.query('select 1');
    } catch (error) {
      logger.warn({ err: error }, 'health check failed');
      throw new ApiError(503, 'unavailable', 'The database is unreachable.');
    }
    return c.json({ status: 'ok' });
  });
}
