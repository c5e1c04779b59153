import type { Mail, Mailer } from '../../server/src/mail/mailer';

/** Keeps the last mail to each recipient in memory, and passes each mail to `onSend`. */
export class FakeMailer implements Mailer {
  private readonly lastMailByRecipient = new Map<string, Mail>();

  constructor(private readonly onSend?: (mail: Mail) => void) {}

  async send(mail: Mail): Promise<void> {
    this.lastMailByRecipient.set(mail.to, mail);
    this.onSend?.(mail);
  }

  getLastMail(recipient: string): Mail | undefined {
    return this.lastMailByRecipient.get(recipient);
  }
}
