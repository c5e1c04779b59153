import { followsQuerySchema, profileSearchSchema } from '@niblick/domain';
import { Hono } from 'hono';

import type { UserEnv } from '../auth/middleware';
import type { Dependencies } from '../dependencies';
import { pageQuerySchema } from '../http/pagination';
import { createRateLimiter } from '../http/rate-limiter';
import { validateInput, validateIdParam } from '../http/validation';
import { blockProfile, listBlockedProfiles, unblockProfile } from './blocks';
import { followProfile, listFollows, unfollowProfile } from './follows';
import { findProfilesByFriendId, getVisibleProfile } from './profiles';

const SEARCH_RATE_LIMIT = { name: 'profile_search', limit: 120, windowSeconds: 60 };
const FOLLOW_RATE_LIMIT = { name: 'follow', limit: 300, windowSeconds: 60 * 60 };

const followPageQuerySchema = followsQuerySchema.extend(pageQuerySchema.shape);

export function createProfileRoutes(dependencies: Dependencies): Hono<UserEnv> {
  const { db, pool } = dependencies;
  const searchRateLimiter = createRateLimiter(pool, SEARCH_RATE_LIMIT);
  const followRateLimiter = createRateLimiter(pool, FOLLOW_RATE_LIMIT);
  const routes = new Hono<UserEnv>();

  routes.get('/profiles', validateInput('query', profileSearchSchema), async (c) => {
    await searchRateLimiter.consume(c.var.userId);
    const items = await findProfilesByFriendId(db, c.var.userId, c.req.valid('query').friendId);
    return c.json({ items, nextCursor: null });
  });

  routes.get('/profiles/:id', validateIdParam, async (c) => {
    return c.json(await getVisibleProfile(db, c.var.userId, c.req.valid('param').id));
  });

  routes.get('/follows', validateInput('query', followPageQuerySchema), async (c) => {
    return c.json(await listFollows(db, c.var.userId, c.req.valid('query')));
  });

  routes.put('/follows/:id', validateIdParam, async (c) => {
    await followRateLimiter.consume(c.var.userId);
    await followProfile(dependencies, c.var.userId, c.req.valid('param').id);
    return c.body(null, 204);
  });

  routes.delete('/follows/:id', validateIdParam, async (c) => {
    await unfollowProfile(dependencies, c.var.userId, c.req.valid('param').id);
    return c.body(null, 204);
  });

  routes.get('/blocks', validateInput('query', pageQuerySchema), async (c) => {
    return c.json(await listBlockedProfiles(db, c.var.userId, c.req.valid('query')));
  });

  routes.put('/blocks/:id', validateIdParam, async (c) => {
    await blockProfile(dependencies, c.var.userId, c.req.valid('param').id);
    return c.body(null, 204);
  });

  routes.delete('/blocks/:id', validateIdParam, async (c) => {
    await unblockProfile(db, c.var.userId, c.req.valid('param').id);
    return c.body(null, 204);
  });

  return routes;
}
