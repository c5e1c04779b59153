import { Hono } from 'hono';

import type { Dependencies } from '../dependencies';
import { pageQuerySchema } from '../http/pagination';
import { validateInput } from '../http/validation';
import { listAuditEntries } from './audit-log';
import { loadPageContext } from './page-context';
import type { ModeratorEnv } from './sessions';
import { renderHistoryPage } from './views/history';

export function createAuditLogRoutes({ db }: Dependencies): Hono<ModeratorEnv> {
  const routes = new Hono<ModeratorEnv>();

  routes.get('/history', validateInput('query', pageQuerySchema), async (c) => {
    const page = await listAuditEntries(db, c.req.valid('query'));
    return c.html(renderHistoryPage(await loadPageContext(c, db), page));
  });

  return routes;
}
