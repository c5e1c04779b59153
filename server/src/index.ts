import { createLogger } from './logger';
import { createSmtpMailer } from './mail/smtp-mailer';
import { runServerProcess } from './process';
import { createSocketPushGateway } from './push/socket-push-gateway';
import { startServer } from './server';
import { readSettings } from './settings';

await runServerProcess(() => {
  const settings = readSettings(process.env);
  return startServer({
    settings,
    logger: createLogger(settings.logLevel),
    mailer: createSmtpMailer(settings),
    createPushGateway: createSocketPushGateway,
  });
});
