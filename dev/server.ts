import { Hono } from 'hono';
import { cors } from 'hono/cors';

import { createApp } from '../server/src/app';
import type { Dependencies } from '../server/src/dependencies';
import { createLogger } from '../server/src/logger';
import { runServerProcess } from '../server/src/process';
import { createSocketPushGateway } from '../server/src/push/socket-push-gateway';
import { startServer } from '../server/src/server';
import { readSettings } from '../server/src/settings';
import { createDatabaseIfMissing } from './database';
import { FakeMailer } from './fakes/fake-mailer';
import { seedDatabase } from './seed';
import { DEV_ENVIRONMENT } from './settings';
import { formatTestLogins } from './test-logins';

const mailer = new FakeMailer((mail) => {
  console.log(`\nMail to ${mail.to}: ${mail.subject}\n${mail.text}\n`);
});

/** Wraps the API in CORS for the browser preview, and lets browser tests read mail. */
function createDevApp(dependencies: Dependencies): Hono {
  const app = new Hono();
  app.use(cors({ maxAge: 7200, exposeHeaders: ['Retry-After'] }));
  app.get('/dev/mail', (c) => {
    const mail = mailer.getLastMail(c.req.query('to') ?? '');
    return mail ? c.json(mail) : c.notFound();
  });
  app.route('/', createApp(dependencies));
  return app;
}

await runServerProcess(async () => {
  const settings = readSettings({ ...DEV_ENVIRONMENT, ...process.env });
  const logger = createLogger(settings.logLevel);
  await createDatabaseIfMissing(settings.databaseUrl);

  const external = { settings, logger, mailer, createPushGateway: createSocketPushGateway };
  const server = await startServer(external, async (dependencies) => {
    await seedDatabase(dependencies);
    return createDevApp(dependencies);
  });
  console.log(`API: http://localhost:${server.port}\n${formatTestLogins()}`);
  // Tells startDevServerProcess, if it is the parent, that the server is ready.
  process.send?.(server.port);
  return server;
});
