import { z } from 'zod';

export const ERROR_CODES = [
  'invalid_request',
  'invalid_credentials',
  'invalid_refresh_token',
  'invalid_reset_code',
  'invalid_image',
  'unauthorized',
  'forbidden',
  'account_suspended',
  'not_mutual_follow',
  'not_found',
  'conflict',
  'email_taken',
  'insufficient_points',
  'unknown_cursor',
  'payload_too_large',
  'rate_limited',
  'internal_error',
  'unavailable',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

/** `code` is any string, so that an installed app can read the errors of a newer server. */
export const errorResponseSchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});

export type ErrorResponse = z.infer<typeof errorResponseSchema>;

export type Page<Item> = { items: Item[]; nextCursor: string | null };
