import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';

import type { Settings } from './settings';

/** Keeps an allowlist of fields: database errors also carry query parameters and row values. */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return { ...serializeError(error.cause), query: error.query };
  }
  if (error instanceof Error) {
    const code = 'code' in error ? error.code : undefined;
    return { type: error.name, code, message: error.message, stack: error.stack };
  }
  return { message: String(error) };
}

/** Returns a JSON logger that writes to `destination`, or to standard output. */
export function createLogger(level: Settings['logLevel'], destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
