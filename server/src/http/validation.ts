import { zValidator } from '@hono/zod-validator';
import { idSchema } from '@niblick/domain';
import type { Env, MiddlewareHandler, ValidationTargets } from 'hono';
import { z } from 'zod';

import { ApiError } from './errors';

/** Returns the first problem in `error`, prefixed with the path of its field. */
export function describeValidationError(error: z.core.$ZodError): string {
  const [issue] = error.issues;
  const path = issue?.path.join('.');
  const message = issue?.message ?? 'Invalid input';
  return path ? `${path}: ${message}` : message;
}

/** Parses one part of the request for `c.req.valid(target)`, or responds with 400. */
export function validateInput<Target extends keyof ValidationTargets, Schema extends z.ZodType>(
  target: Target,
  schema: Schema,
): MiddlewareHandler<Env, string, { out: Record<Target, z.output<Schema>> }> {
  return zValidator(target, schema, (result) => {
    if (!result.success) {
      throw new ApiError(400, 'invalid_request', describeValidationError(result.error));
    }
  });
}

export const validateIdParam = validateInput('param', z.object({ id: idSchema }));
