import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';

import { ApiError } from './errors';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

function createBodyLimit(maxSize: number, message: string): MiddlewareHandler {
  return bodyLimit({
    maxSize,
    onError() {
      throw new ApiError(413, 'payload_too_large', message);
    },
  });
}

const defaultLimit = createBodyLimit(64 * KILOBYTE, 'The request body must be 64 kB or less.');
const limitsByPath = new Map([
  ['/sync', createBodyLimit(4 * MEGABYTE, 'The request body must be 4 MB or less.')],
  ['/media', createBodyLimit(20 * MEGABYTE, 'That photo is too large. Choose one under 20 MB.')],
]);

export const limitBodySize: MiddlewareHandler = (c, next) => {
  const limit = limitsByPath.get(c.req.path) ?? defaultLimit;
  return limit(c, next);
};
