import {
  createPostRequestSchema,
  feedQuerySchema,
  idSchema,
  sharedRecordKeySchema,
} from '@niblick/domain';
import { Hono } from 'hono';

import type { UserEnv } from '../auth/middleware';
import type { Dependencies } from '../dependencies';
import { requireFound } from '../http/errors';
import { pageQuerySchema } from '../http/pagination';
import { createRateLimiter } from '../http/rate-limiter';
import { validateInput } from '../http/validation';
import { createPost, deletePost, getBoard, listPosts } from './posts';
import { findSharedRecord, listSharedRecords } from './shared-records';

const POST_RATE_LIMIT = { name: 'post', limit: 120, windowSeconds: 10 * 60 };

const feedPageQuerySchema = feedQuerySchema.extend(pageQuerySchema.shape);
const validateRecordKey = validateInput('param', sharedRecordKeySchema);
const validatePostKey = validateInput('param', sharedRecordKeySchema.extend({ postId: idSchema }));

export function createSharedRecordRoutes(dependencies: Dependencies): Hono<UserEnv> {
  const { db, pool } = dependencies;
  const postRateLimiter = createRateLimiter(pool, POST_RATE_LIMIT);
  const routes = new Hono<UserEnv>();

  routes.get('/records', validateInput('query', feedPageQuerySchema), async (c) => {
    return c.json(await listSharedRecords(db, c.var.userId, c.req.valid('query')));
  });

  routes.get('/records/:type/:id', validateRecordKey, async (c) => {
    const { type, id } = c.req.valid('param');
    return c.json(requireFound(await findSharedRecord(db, c.var.userId, type, id)));
  });

  routes.get(
    '/records/:type/:id/posts',
    validateRecordKey,
    validateInput('query', pageQuerySchema),
    async (c) => {
      const board = await getBoard(db, c.var.userId, c.req.valid('param'));
      return c.json(await listPosts(db, board, c.req.valid('query')));
    },
  );

  routes.post(
    '/records/:type/:id/posts',
    validateRecordKey,
    validateInput('json', createPostRequestSchema),
    async (c) => {
      const board = await getBoard(db, c.var.userId, c.req.valid('param'));
      await postRateLimiter.consume(c.var.userId);
      return c.json(await createPost(dependencies, board, c.req.valid('json')), 201);
    },
  );

  routes.delete('/records/:type/:id/posts/:postId', validatePostKey, async (c) => {
    const { postId, ...recordKey } = c.req.valid('param');
    await deletePost(db, await getBoard(db, c.var.userId, recordKey), postId);
    return c.body(null, 204);
  });

  return routes;
}
