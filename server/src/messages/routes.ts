import {
  createThreadRequestSchema,
  markReadRequestSchema,
  sendMessageRequestSchema,
  threadsQuerySchema,
} from '@niblick/domain';
import { Hono } from 'hono';

import type { UserEnv } from '../auth/middleware';
import type { Dependencies } from '../dependencies';
import { pageQuerySchema } from '../http/pagination';
import { createRateLimiter } from '../http/rate-limiter';
import { validateInput, validateIdParam } from '../http/validation';
import { listMessages } from './message-queries';
import { markMessagesRead, sendMessage } from './service';
import { listThreads } from './thread-list';
import { assertThreadVisible } from './thread-members';
import { getThread, getUnreadTotals, openThread } from './threads';

const MESSAGE_RATE_LIMIT = { name: 'message', limit: 300, windowSeconds: 60 };

const threadPageQuerySchema = threadsQuerySchema.safeExtend(pageQuerySchema.shape);

export function createMessageRoutes(dependencies: Dependencies): Hono<UserEnv> {
  const { db, pool } = dependencies;
  const rateLimiter = createRateLimiter(pool, MESSAGE_RATE_LIMIT);
  const routes = new Hono<UserEnv>();

  routes.get('/threads', validateInput('query', threadPageQuerySchema), async (c) => {
    return c.json(await listThreads(db, c.var.userId, c.req.valid('query')));
  });

  routes.post('/threads', validateInput('json', createThreadRequestSchema), async (c) => {
    return c.json(await openThread(db, c.var.userId, c.req.valid('json').profileId));
  });

  routes.get('/threads/unread', async (c) => {
    return c.json(await getUnreadTotals(db, c.var.userId));
  });

  routes.get('/threads/:id', validateIdParam, async (c) => {
    return c.json(await getThread(db, c.var.userId, c.req.valid('param').id));
  });

  routes.get(
    '/threads/:id/messages',
    validateIdParam,
    validateInput('query', pageQuerySchema),
    async (c) => {
      const threadId = c.req.valid('param').id;
      await assertThreadVisible(db, c.var.userId, threadId);
      return c.json(await listMessages(db, threadId, c.req.valid('query')));
    },
  );

  routes.post(
    '/threads/:id/messages',
    validateIdParam,
    validateInput('json', sendMessageRequestSchema),
    async (c) => {
      const { userId } = c.var;
      const threadId = c.req.valid('param').id;
      await rateLimiter.consume(userId);
      return c.json(await sendMessage(dependencies, userId, threadId, c.req.valid('json')), 201);
    },
  );

  routes.post(
    '/threads/:id/read',
    validateIdParam,
    validateInput('json', markReadRequestSchema),
    async (c) => {
      const { messageId } = c.req.valid('json');
      await markMessagesRead(db, c.var.userId, c.req.valid('param').id, messageId);
      return c.body(null, 204);
    },
  );

  return routes;
}
