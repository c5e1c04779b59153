import { formatDistanceStrict } from 'date-fns';
import { getTableName } from 'drizzle-orm';
import type { Pool } from 'pg';
import {
  type RateLimiterAbstract,
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from 'rate-limiter-flexible';

import { computeSha256 } from '../auth/hashing';
import { rateLimits } from '../db/schema';
import { ApiError } from './errors';

export interface RateLimiter {
  /** Adds `count`, 1 by default, for `key`. Throws a 429 ApiError above the limit. */
  consume(key: string, count?: number): Promise<void>;
  reset(key: string): Promise<void>;
}

interface RateLimiterOptions {
  name: string;
  limit: number;
  windowSeconds: number;
}

function createRateLimitError(retryAfterMs: number): ApiError {
  const seconds = Math.max(1, Math.ceil(retryAfterMs / 1000));
  const delay = formatDistanceStrict(0, seconds * 1000, { roundingMethod: 'ceil' });
  const headers = { 'Retry-After': String(seconds) };
  return new ApiError(429, 'rate_limited', `Too many tries. Try again in ${delay}.`, headers);
}

/** Counts in PostgreSQL, so all instances share the limit. Keys are hashed: they can be emails. */
export function createRateLimiter(pool: Pool, options: RateLimiterOptions): RateLimiter {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    keyPrefix: options.name,
    points: options.limit,
    duration: options.windowSeconds,
  });
  return toRateLimiter(limiter);
}

/** Counts per instance, for a route that cannot afford an extra query. */
export function createMemoryRateLimiter(options: RateLimiterOptions): RateLimiter {
  return toRateLimiter(
    new RateLimiterMemory({
      keyPrefix: options.name,
      points: options.limit,
      duration: options.windowSeconds,
    }),
  );
}

function toRateLimiter(limiter: RateLimiterAbstract): RateLimiter {
  return {
    async consume(key, count = 1) {
      try {
        await limiter.consume(computeSha256(key), count);
      } catch (error) {
        throw error instanceof RateLimiterRes ? createRateLimitError(error.msBeforeNext) : error;
      }
    },

    async reset(key) {
      await limiter.delete(computeSha256(key));
    },
  };
}
