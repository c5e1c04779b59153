import { count, eq } from 'drizzle-orm';
import type { Context } from 'hono';

import type { Database } from '../db/client';
import { records, reports, users } from '../db/schema';
import { isOpenReport } from './reports';
import { isAwaitingReview } from './review';
import type { ModeratorEnv } from './sessions';

/** The URL carries only the key, so that a link cannot put its own text on the page. */
const NOTICES = {
  approved: 'Approved. Other golfers can now see it.',
  rejected: 'Rejected. The owner can see your reason.',
  dismissed: 'Report dismissed.',
  resolved: 'Done. The report is closed.',
  reinstated: 'Reinstated. They can sign in again.',
};

/** What the layout of every signed-in page shows. */
export interface PageContext {
  moderatorName: string;
  pendingRecordCount: number;
  openReportCount: number;
  notice: string | undefined;
}

export function redirectWithNotice(
  c: Context,
  path: string,
  notice: keyof typeof NOTICES,
): Response {
  return c.redirect(`${path}?notice=${notice}`, 303);
}

export async function loadPageContext(
  c: Context<ModeratorEnv>,
  db: Database,
): Promise<PageContext> {
  const [pendingRecords] = await db
    .select({ count: count() })
    .from(records)
    .innerJoin(users, eq(users.id, records.ownerId))
    .where(isAwaitingReview);
  return {
    moderatorName: c.var.moderator.displayName,
    pendingRecordCount: pendingRecords?.count ?? 0,
    openReportCount: await db.$count(reports, isOpenReport),
    notice: new Map(Object.entries(NOTICES)).get(c.req.query('notice') ?? ''),
  };
}
