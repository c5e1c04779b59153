import type { ServerEvent } from '@niblick/domain';
import { sql } from 'drizzle-orm';

import { defineStatement, type Database } from '../db/client';
import { BROADCAST_CHANNEL, encodeBroadcast, type Broadcast } from './broadcast';

const notifyChannel = defineStatement((db) =>
  db
    .select({ result: sql`pg_notify(${BROADCAST_CHANNEL}, payload)` })
    .from(sql`unnest(${sql.placeholder('payloads')}::text[]) payload`)
    .prepare('notify_channel'),
);

/** If `db` is a transaction, `broadcast` is delivered at its commit, and never after a rollback. */
async function publishBroadcast(db: Database, broadcast: Broadcast): Promise<void> {
  await notifyChannel(db).execute({ payloads: encodeBroadcast(broadcast) });
}

/** Sends `event` to every open socket of `userIds`, on any instance. */
export function publishToUsers(db: Database, userIds: string[], event: ServerEvent): Promise<void> {
  return publishBroadcast(db, { type: 'user_event', userIds, event });
}

/** Sends `event` to one socket, on any instance. */
export function publishToConnection(
  db: Database,
  connectionId: string,
  event: ServerEvent,
): Promise<void> {
  return publishBroadcast(db, { type: 'connection_event', connectionId, event });
}

/** Closes every socket of `userId`, on any instance. */
export function disconnectUser(db: Database, userId: string): Promise<void> {
  return publishBroadcast(db, { type: 'disconnect_user', userId });
}
