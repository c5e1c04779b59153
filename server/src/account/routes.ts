import { deleteAccountRequestSchema, updateProfileRequestSchema } from '@niblick/domain';
import { Hono } from 'hono';

import { verifyPassword } from '../auth/hashing';
import type { UserEnv } from '../auth/middleware';
import { runTransaction } from '../db/client';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/errors';
import { validateInput } from '../http/validation';
import { publishAccountRemoval } from '../social/account-removal';
import { toProfile } from './profile';
import { deleteUser, getUser, updateProfile } from './service';

export function createAccountRoutes({
  db,
  pool,
  authRateLimiter,
  realtime,
}: Dependencies): Hono<UserEnv> {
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
    await realtime.emitContactEnded(user.id, null);
    await runTransaction(pool, async (tx) => {
      await publishAccountRemoval(tx, user.id);
      await deleteUser(tx, user.id);
    });
    return c.body(null, 204);
  });

  return routes;
}
