import type { NotificationLink } from '@niblick/domain';

import type { PushGateway } from '../../server/src/push/push-gateway';

interface SentNotification {
  title: string;
  body: string;
  link?: NotificationLink;
}

/** Logs each notification to memory. */
export class FakePushGateway implements PushGateway {
  private readonly notificationsByUserId = new Map<string, SentNotification[]>();

  async send(userId: string, title: string, body: string, link?: NotificationLink): Promise<void> {
    const notifications = [...this.getNotifications(userId), { title, body, link }];
    this.notificationsByUserId.set(userId, notifications);
  }

  getNotifications(userId: string): SentNotification[] {
    return this.notificationsByUserId.get(userId) ?? [];
  }
}
