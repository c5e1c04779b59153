import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { AuthRateLimiter } from './auth/rate-limiter';
import type { TokenSigner } from './auth/token-signer';
import type { Database } from './db/client';
import type { Mailer } from './mail/mailer';
import type { PushGateway } from './push/push-gateway';
import type { RealtimeHooks } from './realtime/realtime-hooks';
import type { Settings } from './settings';

/** What an entry point chooses: real services in production, fakes in development and tests. */
export interface ExternalDependencies {
  settings: Settings;
  logger: Logger;
  mailer: Mailer;
  createPushGateway(db: Database): PushGateway;
}

/** What the routes receive. `startServer` creates everything that is not external. */
export interface Dependencies extends ExternalDependencies {
  pool: Pool;
  db: Database;
  tokenSigner: TokenSigner;
  authRateLimiter: AuthRateLimiter;
  pushGateway: PushGateway;
  realtime: RealtimeHooks;
}
