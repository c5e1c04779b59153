import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';

import { ApiError } from './errors';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

const DEFAULT_LIMIT = {
  maxSize: 64 * KILOBYTE,
  message: 'The request body must be 64 kB or less.',
};
const LIMITS_BY_PATH = new Map([
  ['/sync', { maxSize: 4 * MEGABYTE, message: 'The request body must be 4 MB or less.' }],
  [
    '/media',
    { maxSize: 20 * MEGABYTE, message: 'That photo is too large. Choose one under 20 MB.' },
  ],
]);

export const limitBodySize: MiddlewareHandler = (c, next) => {
  const { maxSize, message } = LIMITS_BY_PATH.get(c.req.path) ?? DEFAULT_LIMIT;

  // bodyLimit wraps the body in a web stream, which is slow, and Node enforces a declared length.
  const isChunked = c.req.header('Transfer-Encoding') !== undefined;
  if (!isChunked && Number(c.req.header('Content-Length') ?? 0) <= maxSize) {
    return next();
  }

  function handleOversizedBody(): never {
    throw new ApiError(413, 'payload_too_large', message);
  }
  return bodyLimit({ maxSize, onError: handleOversizedBody })(c, next);
};
