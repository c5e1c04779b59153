import {
  passwordResetConfirmationSchema,
  passwordResetRequestSchema,
  refreshRequestSchema,
  signInRequestSchema,
  signUpRequestSchema,
  type AuthResponse,
} from '@niblick/domain';
import { Hono } from 'hono';

import { toProfile } from '../account/profile';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/errors';
import { validateInput } from '../http/validation';
import { signAccessToken } from './middleware';
import { resetPassword, sendResetCode } from './password-reset';
import { createUser, verifyCredentials } from './service';
import { createSession, revokeSession, rotateRefreshToken, type SessionGrant } from './sessions';

export function createAuthRoutes(dependencies: Dependencies): Hono {
  const { db, pool, tokenSigner, authRateLimiter } = dependencies;
  const routes = new Hono();

  async function createAuthResponse({ user, refreshToken }: SessionGrant): Promise<AuthResponse> {
    const accessToken = await signAccessToken(tokenSigner, user.id);
    return { accessToken, refreshToken, profile: toProfile(user) };
  }

  routes.post('/auth/signup', validateInput('json', signUpRequestSchema), async (c) => {
    await authRateLimiter.countRequest(c);
    const user = await createUser(db, c.req.valid('json'));
    return c.json(await createAuthResponse(await createSession(pool, user)), 201);
  });

  routes.post('/auth/signin', validateInput('json', signInRequestSchema), async (c) => {
    const user = await verifyCredentials(c, dependencies, c.req.valid('json'));
    return c.json(await createAuthResponse(await createSession(pool, user)));
  });

  routes.post('/auth/refresh', validateInput('json', refreshRequestSchema), async (c) => {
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
      const { email } = c.req.valid('json');
      await authRateLimiter.countResetMail(c, email);
      await sendResetCode(dependencies, email);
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
      return c.json(await createAuthResponse(await createSession(pool, user)));
    },
  );

  return routes;
}
