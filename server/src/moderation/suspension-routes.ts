import { Hono } from 'hono';

import type { Dependencies } from '../dependencies';
import { pageQuerySchema } from '../http/pagination';
import { validateInput, validateIdParam } from '../http/validation';
import { loadPageContext, redirectWithNotice } from './page-context';
import type { ModeratorEnv } from './sessions';
import { listSuspendedUsers, reinstateUser } from './suspensions';
import { renderSuspendedUsersPage } from './views/suspended-users';

export function createSuspensionRoutes({ db, pool }: Dependencies): Hono<ModeratorEnv> {
  const routes = new Hono<ModeratorEnv>();

  routes.get('/suspended', validateInput('query', pageQuerySchema), async (c) => {
    const page = await listSuspendedUsers(db, c.req.valid('query'));
    return c.html(renderSuspendedUsersPage(await loadPageContext(c, db), page));
  });

  routes.post('/suspended/:id/reinstate', validateIdParam, async (c) => {
    await reinstateUser(pool, c.var.moderator.id, c.req.valid('param').id);
    return redirectWithNotice(c, '/moderation/suspended', 'reinstated');
  });

  return routes;
}
