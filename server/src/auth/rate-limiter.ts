import type { Context } from 'hono';
import type { Pool } from 'pg';

import { getClientAddress, getClientNetwork } from '../http/client-address';
import { createRateLimiter } from '../http/rate-limiter';
import type { Settings } from '../settings';

const WINDOW_SECONDS = 15 * 60;
/** The limit over all addresses is higher, so that one stranger cannot lock an account. */
const ALL_ADDRESSES_MULTIPLIER = 10;
/** Every phone in use refreshes once a window, and a mobile carrier puts many behind one address. */
const BACKGROUND_REQUEST_MULTIPLIER = 5;
const RESET_MAILS_PER_HOUR = 5;
/** Each code allows a few guesses, so this also bounds the guesses at one account. */
const RESET_MAILS_PER_DAY = 10;

/** Each `count…` method throws a 429 ApiError above its limit. */
export interface AuthRateLimiter {
  countRequest(c: Context): Promise<void>;
  /** For the requests that the app sends by itself, which must not use up the sign-in limit. */
  countBackgroundRequest(c: Context): Promise<void>;
  /** Call before checking a password, so that parallel guesses all count. */
  countCredentialAttempt(c: Context, email: string): Promise<void>;
  clearCredentialAttempts(c: Context, email: string): Promise<void>;
  countResetMail(c: Context, email: string): Promise<void>;
}

export function createAuthRateLimiter(pool: Pool, settings: Settings): AuthRateLimiter {
  const byAddress = createRateLimiter(pool, {
    name: 'address',
    limit: settings.authLimitPerAddress,
    windowSeconds: WINDOW_SECONDS,
  });
  const backgroundByAddress = createRateLimiter(pool, {
    name: 'background_address',
    limit: settings.authLimitPerAddress * BACKGROUND_REQUEST_MULTIPLIER,
    windowSeconds: WINDOW_SECONDS,
  });
  const byAccountAndAddress = createRateLimiter(pool, {
    name: 'account_address',
    limit: settings.authLimitPerAccount,
    windowSeconds: WINDOW_SECONDS,
  });
  const byAccount = createRateLimiter(pool, {
    name: 'account',
    limit: settings.authLimitPerAccount * ALL_ADDRESSES_MULTIPLIER,
    windowSeconds: WINDOW_SECONDS,
  });
  const byRecipientHourly = createRateLimiter(pool, {
    name: 'reset_mail',
    limit: RESET_MAILS_PER_HOUR,
    windowSeconds: 60 * 60,
  });
  const byRecipientDaily = createRateLimiter(pool, {
    name: 'reset_mail_daily',
    limit: RESET_MAILS_PER_DAY,
    windowSeconds: 24 * 60 * 60,
  });
  const getAddress = (c: Context): string =>
    getClientNetwork(getClientAddress(c, settings.trustedProxyCount));

  return {
    async countRequest(c) {
      await byAddress.consume(getAddress(c));
    },

    async countBackgroundRequest(c) {
      await backgroundByAddress.consume(getAddress(c));
    },

    async countCredentialAttempt(c, email) {
      await byAddress.consume(getAddress(c));
      await byAccountAndAddress.consume(`${email} ${getAddress(c)}`);
      await byAccount.consume(email);
    },

    async clearCredentialAttempts(c, email) {
      await byAccountAndAddress.reset(`${email} ${getAddress(c)}`);
      await byAccount.reset(email);
    },

    async countResetMail(c, email) {
      await byAddress.consume(getAddress(c));
      await byRecipientHourly.consume(email);
      await byRecipientDaily.consume(email);
    },
  };
}
