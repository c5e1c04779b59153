import { Hono } from 'hono';
import { z } from 'zod';

import type { Dependencies } from '../dependencies';
import { requireFound } from '../http/errors';
import { pageQuerySchema } from '../http/pagination';
import { validateInput, validateIdParam } from '../http/validation';
import { AVATAR_CONTENT_TYPE } from '../media/service';
import { loadPageContext, redirectWithNotice } from './page-context';
import { closeReport, findReportedAvatar, getOpenReport, listOpenReports } from './reports';
import { SANCTIONS } from './sanctions';
import type { ModeratorEnv } from './sessions';
import { renderReportPage, renderReportsPage } from './views/reports';

/** A form holds only the checkboxes that are ticked. */
const sanctionsFormSchema = z.partialRecord(z.enum(SANCTIONS), z.literal('on'));

export function createReportHandlingRoutes(dependencies: Dependencies): Hono<ModeratorEnv> {
  const { db } = dependencies;
  const routes = new Hono<ModeratorEnv>();

  routes.get('/reports', validateInput('query', pageQuerySchema), async (c) => {
    const page = await listOpenReports(db, c.req.valid('query'));
    return c.html(renderReportsPage(await loadPageContext(c, db), page));
  });

  routes.get('/reports/:id/avatar', validateIdParam, async (c) => {
    const image = requireFound(await findReportedAvatar(db, c.req.valid('param').id));
    return c.body(new Uint8Array(image), 200, { 'Content-Type': AVATAR_CONTENT_TYPE });
  });

  routes.post('/reports/:id/dismiss', validateIdParam, async (c) => {
    await closeReport(dependencies, c.var.moderator.id, c.req.valid('param').id, []);
    return redirectWithNotice(c, '/moderation/reports', 'dismissed');
  });

  routes.post(
    '/reports/:id/resolve',
    validateIdParam,
    validateInput('form', sanctionsFormSchema),
    async (c) => {
      const reportId = c.req.valid('param').id;
      const sanctions = SANCTIONS.filter((sanction) => sanction in c.req.valid('form'));
      if (sanctions.length === 0) {
        const report = await getOpenReport(db, reportId);
        const error = 'Choose an action, or dismiss the report';
        return c.html(renderReportPage(await loadPageContext(c, db), report, error), 400);
      }
      await closeReport(dependencies, c.var.moderator.id, reportId, sanctions);
      return redirectWithNotice(c, '/moderation/reports', 'resolved');
    },
  );

  return routes;
}
