import { Hono } from 'hono';

import { createAccountRoutes } from './account/routes';
import { requireUser } from './auth/middleware';
import { createAuthRoutes } from './auth/routes';
import type { Dependencies } from './dependencies';
import { createGuideFileRoutes, createGuideRoutes } from './guides/routes';
import { createHealthRoutes } from './health/routes';
import { limitBodySize } from './http/body-limit';
import { disableCaching } from './http/cache-control';
import { createErrorHandler, createNotFoundError } from './http/errors';
import { logRequests } from './http/request-log';
import { createMediaFileRoutes, createMediaUploadRoutes } from './media/routes';
import { createMessageRoutes } from './messages/routes';
import { createModerationSite } from './moderation/site';
import { createProfileRoutes } from './social/profile-routes';
import { createSharedRecordRoutes } from './social/record-routes';
import { createReportRoutes } from './social/report-routes';
import { createSyncRoutes } from './sync/routes';

export function createApp(dependencies: Dependencies): Hono {
  const app = new Hono();
  app.onError(createErrorHandler(dependencies.logger));
  app.use(logRequests(dependencies.logger), limitBodySize, disableCaching);

  app.route('/', createHealthRoutes(dependencies));
  app.route('/', createAuthRoutes(dependencies));
  app.route('/', createMediaFileRoutes(dependencies));
  app.route('/', createGuideFileRoutes(dependencies));
  app.route('/moderation', createModerationSite(dependencies));

  // Sync authenticates on its own, which saves a query on the busiest route.
  app.route('/', createSyncRoutes(dependencies));

  // Every route below this line needs an access token.
  app.use(requireUser(dependencies));
  app.route('/', createAccountRoutes(dependencies));
  app.route('/', createMediaUploadRoutes(dependencies));
  app.route('/', createProfileRoutes(dependencies));
  app.route('/', createSharedRecordRoutes(dependencies));
  app.route('/', createReportRoutes(dependencies));
  app.route('/', createMessageRoutes(dependencies));
  app.route('/', createGuideRoutes(dependencies));

  app.all('*', () => {
    throw createNotFoundError();
  });
  return app;
}
