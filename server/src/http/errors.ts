import type { ErrorCode, ErrorResponse } from '@niblick/domain';
import type { Context, ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { DatabaseError } from 'pg';
import type { Logger } from 'pino';

const FOREIGN_KEY_VIOLATION_CODE = '23503';

/** An expected failure. The app shows `message` to the golfer. */
export class ApiError extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly code: ErrorCode,
    message: string,
    readonly headers?: Record<string, string>,
  ) {
    super(message);
  }
}

export function createUnauthorizedError(): ApiError {
  return new ApiError(401, 'unauthorized', 'Sign in to continue.');
}

export function createNotFoundError(): ApiError {
  return new ApiError(404, 'not_found', 'We couldn’t find that.');
}

export function createInternalError(): ApiError {
  return new ApiError(500, 'internal_error', 'Something went wrong. Try again.');
}

/** Returns `value`, or throws a 404 ApiError if it is undefined. */
export function requireFound<Value>(value: Value | undefined): Value {
  if (value === undefined) {
    throw createNotFoundError();
  }
  return value;
}

function isForeignKeyViolation({ cause }: Error): boolean {
  return cause instanceof DatabaseError && cause.code === FOREIGN_KEY_VIOLATION_CODE;
}

/** Returns the ApiError to respond with, and logs `error` if it is unexpected. */
export function resolveApiError(error: Error, c: Context, logger: Logger): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof HTTPException && error.status < 500) {
    return new ApiError(error.status, 'invalid_request', error.message || 'Request refused.');
  }
  // A row that the request had checked, such as an account, was deleted before its insert.
  if (isForeignKeyViolation(error)) {
    return createNotFoundError();
  }
  logger.error({ err: error, method: c.req.method, path: c.req.path }, 'request failed');
  return createInternalError();
}

export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, c) => {
    const apiError = resolveApiError(error, c, logger);
    const body: ErrorResponse = { error: { code: apiError.code, message: apiError.message } };
    return c.json(body, apiError.status, apiError.headers);
  };
}
