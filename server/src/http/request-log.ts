import type { MiddlewareHandler } from 'hono';
import type { Logger } from 'pino';

/** Logs one line per request. Query strings, headers and bodies hold secrets and are left out. */
export function logRequests(logger: Logger): MiddlewareHandler {
  return async (c, next) => {
    const startTime = performance.now();
    await next();
    const durationMs = Math.round(performance.now() - startTime);
    const { method, path } = c.req;
    logger.info({ method, path, status: c.res.status, durationMs }, 'request');
  };
}
