import { secondsInDay, secondsInHour } from 'date-fns/constants';
import type { Context } from 'hono';
import type { Pool } from 'pg';

import { getClientAddress, getClientNetwork } from '../http/client-address';
import { createRateLimiter, type RateLimiter } from '../http/rate-limiter';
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
  const { authLimitPerAddress, authLimitPerAccount } = settings;
  const createLimiter = (
    name: string,
    limit: number,
    windowSeconds = WINDOW_SECONDS,
  ): RateLimiter => createRateLimiter(pool, { name, limit, windowSeconds });

  const byAddress = createLimiter('address', authLimitPerAddress);
  const backgroundByAddress = createLimiter(
    'background_address',
    authLimitPerAddress * BACKGROUND_REQUEST_MULTIPLIER,
  );
  const byAccountAndAddress = createLimiter('account_address', authLimitPerAccount);
  const byAccount = createLimiter('account', authLimitPerAccount * ALL_ADDRESSES_MULTIPLIER);
  const byRecipientHourly = createLimiter('reset_mail', RESET_MAILS_PER_HOUR, secondsInHour);
  const byRecipientDaily = createLimiter('reset_mail_daily', RESET_MAILS_PER_DAY, secondsInDay);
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
