import type { NotificationLink } from '@niblick/domain';

/** Alerts a user. `link` names what a tap on the alert opens. */
export interface PushGateway {
  send(userId: string, title: string, body: string, link?: NotificationLink): Promise<void>;
}
