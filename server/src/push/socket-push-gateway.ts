import type { Database } from '../db/client';
import { publishToUsers } from '../realtime/publish';
import type { PushGateway } from './push-gateway';

/** Delivers over the user's open sockets. A user with no open socket gets no alert. */
export function createSocketPushGateway(db: Database): PushGateway {
  return {
    send(userId, title, body, link) {
      return publishToUsers(db, [userId], { type: 'notification', title, body, link });
    },
  };
}
