import { createTextSchema } from '@niblick/domain';
import { Hono, type Context } from 'hono';
import { z } from 'zod';

import type { Dependencies } from '../dependencies';
import { pageQuerySchema } from '../http/pagination';
import { validateInput, validateIdParam } from '../http/validation';
import { loadPageContext, redirectWithNotice } from './page-context';
import { getPendingRecord, listPendingRecords, reviewRecord, type ReviewDecision } from './review';
import type { ModeratorEnv } from './sessions';
import { renderQueuePage, renderRecordPage } from './views/records';

const approvalFormSchema = z.object({ contentHash: z.string() });
const rejectionFormSchema = approvalFormSchema.extend({ reason: z.string() });
const rejectionReasonSchema = createTextSchema(300, 'Tell the owner why it can’t be published');

export function createReviewRoutes(dependencies: Dependencies): Hono<ModeratorEnv> {
  const { db } = dependencies;
  const routes = new Hono<ModeratorEnv>();

  async function submitDecision(
    c: Context<ModeratorEnv>,
    decision: ReviewDecision,
  ): Promise<Response> {
    const { recordId, rejectionReason } = decision;
    if (await reviewRecord(dependencies, c.var.moderator.id, decision)) {
      return redirectWithNotice(c, '/moderation', rejectionReason ? 'rejected' : 'approved');
    }
    const record = await getPendingRecord(db, recordId);
    const form = { reason: rejectionReason ?? '', isContentChanged: true };
    return c.html(renderRecordPage(await loadPageContext(c, db), record, form), 409);
  }

  routes.get('/', validateInput('query', pageQuerySchema), async (c) => {
    const page = await listPendingRecords(db, c.req.valid('query'));
    return c.html(renderQueuePage(await loadPageContext(c, db), page));
  });

  routes.get('/records/:id', validateIdParam, async (c) => {
    const record = await getPendingRecord(db, c.req.valid('param').id);
    return c.html(renderRecordPage(await loadPageContext(c, db), record, {}));
  });

  routes.post(
    '/records/:id/approve',
    validateIdParam,
    validateInput('form', approvalFormSchema),
    (c) => {
      const { contentHash } = c.req.valid('form');
      return submitDecision(c, {
        recordId: c.req.valid('param').id,
        contentHash,
        rejectionReason: null,
      });
    },
  );

  routes.post(
    '/records/:id/reject',
    validateIdParam,
    validateInput('form', rejectionFormSchema),
    async (c) => {
      const recordId = c.req.valid('param').id;
      const { contentHash, reason } = c.req.valid('form');
      const result = rejectionReasonSchema.safeParse(reason);
      if (result.success) {
        return submitDecision(c, { recordId, contentHash, rejectionReason: result.data });
      }
      const record = await getPendingRecord(db, recordId);
      const form = { reason, reasonError: result.error.issues[0]?.message };
      return c.html(renderRecordPage(await loadPageContext(c, db), record, form), 400);
    },
  );

  return routes;
}
