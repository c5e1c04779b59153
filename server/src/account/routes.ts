import { deleteAccountRequestSchema, updateProfileRequestSchema } from '@niblick/domain';
import { Hono } from 'hono';

import { verifyPassword } from '../auth/hashing';
import type { UserEnv } from '../auth/middleware';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/errors';
import { validateInput } from '../http/validation';
import { deleteAccount } from './deletion';
import { toProfile } from './profile';
import { getUser, updateProfile } from './service';

export function createAccountRoutes(dependencies: Dependencies): Hono<UserEnv> {
  const { db, authRateLimiter } = dependencies;
  const routes = new Hono<UserEnv>();

  routes.get('/me', async (c) => {
    return c.json(toProfile(await getUser(db, c.var.userId)));
  });

  routes.patch('/me', validateInput('json', updateProfileRequestSchema), async (c) => {
    return c.json(toProfile(await updateProfile(db, c.var.userId, c.req.valid('json'))));
  });

  routes.delete('/me', validateInput('json', deleteAccountRequestSchema), async (c) => {
    const user = await getUser(db, c.var.userId);
    await authRateLimiter.countCredentialAttempt(c, user.email);
    if (!(await verifyPassword(user.passwordHash, c.req.valid('json').password))) {
      throw new ApiError(401, 'invalid_credentials', 'That password isn’t right.');
    }
    await deleteAccount(dependencies, user);
    return c.body(null, 204);
  });

  return routes;
}
