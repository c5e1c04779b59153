import { zValidator } from '@hono/zod-validator';
import type { Env, MiddlewareHandler, ValidationTargets } from 'hono';
import type { z } from 'zod';

import { ApiError } from './errors';

/** Returns the first problem in `error`, prefixed with the path of its field. */
function describeValidationError(error: z.core.$ZodError): string {
  const [issue] = error.issues;
  const path = issue?.path.join('.');
  const message = issue?.message ?? 'Invalid input';
  return path ? `${path}: ${message}` : message;
}

/** Parses one part of the request for `c.req.valid(target)`, or responds with 400. */
export function validate<Target extends keyof ValidationTargets, Schema extends z.ZodType>(
  target: Target,
  schema: Schema,
): MiddlewareHandler<Env, string, { out: Record<Target, z.output<Schema>> }> {
  return zValidator(target, schema, (result) => {
    if (!result.success) {
      throw new ApiError(400, 'invalid_request', describeValidationError(result.error));
    }
  });
}
