import type { MiddlewareHandler } from 'hono';

/**
 * iOS otherwise writes responses to a disk cache that outlives a sign-out. A route that serves a
 * file replaces the header.
 */
export const disableCaching: MiddlewareHandler = (c, next) => {
  c.header('Cache-Control', 'no-store');
  return next();
};
