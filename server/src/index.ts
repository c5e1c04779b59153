import { createLogger } from './logger';
import { createSmtpMailer } from './mail/smtp-mailer';
import { runServerProcess } from './process';
import { createSocketPushGateway } from './push/socket-push-gateway';
import { startServer } from './server';
import { readSettings } from './settings';

await runServerProcess(() => {
  const settings = readSettings(process.env);
  const logger = createLogger(settings.logLevel);
  if (settings.turnUrls === undefined) {
    logger.warn('TURN_URLS is not set, so calls connect only between devices on one network');
  }
  return startServer({
    settings,
    logger,
    mailer: createSmtpMailer(settings),
    createPushGateway: createSocketPushGateway,
  });
});
