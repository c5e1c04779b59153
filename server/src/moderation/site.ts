import { Hono, type Context } from 'hono';
import { csrf } from 'hono/csrf';
import { secureHeaders } from 'hono/secure-headers';

import type { Dependencies } from '../dependencies';
import { createNotFoundError, resolveApiError } from '../http/errors';
import { createAssetRoutes } from './asset-routes';
import { createAuditLogRoutes } from './audit-log-routes';
import { createReportHandlingRoutes } from './report-routes';
import { createReviewRoutes } from './review-routes';
import { createSessionRoutes } from './session-routes';
import { requireModerator } from './sessions';
import { createSuspensionRoutes } from './suspension-routes';
import { renderErrorPage } from './views/layout';

/** The pages run no script, and load nothing from another origin. */
const setSecurityHeaders = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: ["'none'"],
    styleSrc: ["'self'"],
    fontSrc: ["'self'"],
    imgSrc: ["'self'"],
    formAction: ["'self'"],
    baseUri: ["'none'"],
    frameAncestors: ["'none'"],
  },
  // Under the default, no-referrer, a form sends `Origin: null`, which `csrf` cannot check.
  referrerPolicy: 'same-origin',
});

/** Behind a TLS proxy, the browser's `origin` is https while the request's URL is http. */
function isOwnOrigin(origin: string, c: Context): boolean {
  const url = new URL(c.req.url);
  return origin === url.origin || origin === `https://${url.host}`;
}

/** The moderators' web pages, to be mounted at `/moderation`. */
export function createModerationSite(dependencies: Dependencies): Hono {
  const site = new Hono();
  site.onError((error, c) => {
    const { status, message } = resolveApiError(error, c, dependencies.logger);
    return c.html(renderErrorPage(status, message), status);
  });
  site.use(setSecurityHeaders, csrf({ origin: isOwnOrigin }));
  site.route('/', createAssetRoutes());
  site.route('/', createSessionRoutes(dependencies));

  // Every route below this line needs a moderator's session.
  site.use(requireModerator(dependencies));
  site.route('/', createReviewRoutes(dependencies));
  site.route('/', createReportHandlingRoutes(dependencies));
  site.route('/', createSuspensionRoutes(dependencies));
  site.route('/', createAuditLogRoutes(dependencies));

  site.all('*', (c) => {
    if (c.req.path === '/moderation/') {
      return c.redirect('/moderation');
    }
    throw createNotFoundError();
  });
  return site;
}
