import {
  accountKeySchema,
  passwordResetConfirmationSchema,
  passwordResetRequestSchema,
  refreshRequestSchema,
  signInRequestSchema,
  signUpRequestSchema,
  type AccountKey,
  type AuthResponse,
  type DeletionStatus,
} from '@niblick/domain';
import { Hono } from 'hono';

import { deleteAccount, isAccountDeleted } from '../account/deletion';
import { toProfile } from '../account/profile';
import { createRecoveryToken, recoverAccount, signUpUser } from '../account/recovery';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/errors';
import { validateInput } from '../http/validation';
import { signAccessToken } from './access-token';
import { assertNotSuspended, getUserByCredentials, verifyCredentials } from './credentials';
import { resetPassword, sendResetCode } from './password-reset';
import { createSession, revokeSession, rotateRefreshToken, type SessionGrant } from './sessions';

export function createAuthRoutes(dependencies: Dependencies): Hono {
  const { db, pool, settings, tokenSigner, authRateLimiter } = dependencies;
  const routes = new Hono();

  async function createAuthResponse({ user, refreshToken }: SessionGrant): Promise<AuthResponse> {
    const accessToken = await signAccessToken(tokenSigner, user);
    const recoveryToken = await createRecoveryToken(settings.tokenSecret, user);
    return { accessToken, refreshToken, recoveryToken, profile: toProfile(user) };
  }

  routes.post('/auth/signup', validateInput('json', signUpRequestSchema), async (c) => {
    await authRateLimiter.countRequest(c);
    const user = await signUpUser(dependencies, c.req.valid('json'));
    return c.json(await createAuthResponse(await createSession(pool, user)), 201);
  });

  routes.post('/auth/signin', validateInput('json', signInRequestSchema), async (c) => {
    const user = await verifyCredentials(c, dependencies, c.req.valid('json'));
    return c.json(await createAuthResponse(await createSession(pool, user)));
  });

  routes.post('/auth/refresh', validateInput('json', refreshRequestSchema), async (c) => {
    await authRateLimiter.countBackgroundRequest(c);
    const grant = await rotateRefreshToken(pool, c.req.valid('json').refreshToken);
    if (!grant) {
      throw new ApiError(401, 'invalid_refresh_token', 'You’ve been signed out. Sign in again.');
    }
    return c.json(await createAuthResponse(grant));
  });

  routes.post('/auth/signout', validateInput('json', refreshRequestSchema), async (c) => {
    await revokeSession(db, c.req.valid('json').refreshToken);
    return c.body(null, 204);
  });

  routes.post(
    '/auth/password-reset',
    validateInput('json', passwordResetRequestSchema),
    async (c) => {
      const request = c.req.valid('json');
      await authRateLimiter.countResetMail(c, request.email);
      await recoverAccount(dependencies, request);
      await sendResetCode(dependencies, request.email);
      return c.body(null, 204);
    },
  );

  routes.post(
    '/auth/password-reset/confirm',
    validateInput('json', passwordResetConfirmationSchema),
    async (c) => {
      await authRateLimiter.countRequest(c);
      const user = await resetPassword(dependencies, c.req.valid('json'));
      await authRateLimiter.clearCredentialAttempts(c, user.email);
      // A suspended user gets no session, but needs the new password to delete the account.
      assertNotSuspended(user);
      return c.json(await createAuthResponse(await createSession(pool, user)));
    },
  );

  // `DELETE /me` for a suspended user, who cannot get an access token.
  routes.post('/auth/delete-account', validateInput('json', signInRequestSchema), async (c) => {
    const user = await getUserByCredentials(c, dependencies, c.req.valid('json'));
    await deleteAccount(dependencies, user);
    const account: AccountKey = { id: user.id, email: user.email };
    return c.json(account);
  });

  routes.post('/auth/deletion-status', validateInput('json', accountKeySchema), async (c) => {
    await authRateLimiter.countBackgroundRequest(c);
    const status: DeletionStatus = { isDeleted: await isAccountDeleted(db, c.req.valid('json')) };
    return c.json(status);
  });

  return routes;
}
