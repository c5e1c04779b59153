import { createTransport } from 'nodemailer';

import type { Settings } from '../settings';
import type { Mailer } from './mailer';

export function createSmtpMailer(settings: Pick<Settings, 'smtpUrl' | 'mailFrom'>): Mailer {
  const transport = createTransport(settings.smtpUrl);
  return {
    async send(mail) {
      await transport.sendMail({ from: settings.mailFrom, ...mail });
    },
  };
}
