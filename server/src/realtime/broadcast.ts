import { randomUUID } from 'node:crypto';

import type { ServerEvent } from '@niblick/domain';

export const BROADCAST_CHANNEL = 'realtime';

/** A NOTIFY payload must be under 8,000 bytes. This leaves room for the chunk's header. */
const MAX_CHUNK_LENGTH = 7900;

/** An instruction to every server instance, which applies it to the sockets that it holds. */
export type Broadcast =
  | { type: 'user_event'; userIds: string[]; event: ServerEvent }
  | { type: 'connection_event'; connectionId: string; event: ServerEvent }
  | { type: 'disconnect_user'; userId: string };

/**
 * Splits `broadcast` into NOTIFY payloads of the form "id remainingCount base64". The ID keeps the
 * payloads distinct, because PostgreSQL drops duplicates within a transaction.
 */
export function encodeBroadcast(broadcast: Broadcast): string[] {
  const id = randomUUID();
  const base64 = Buffer.from(JSON.stringify(broadcast)).toString('base64');
  const chunkCount = Math.ceil(base64.length / MAX_CHUNK_LENGTH);
  return Array.from({ length: chunkCount }, (_, index) => {
    const chunk = base64.slice(index * MAX_CHUNK_LENGTH, (index + 1) * MAX_CHUNK_LENGTH);
    return `${id} ${chunkCount - index - 1} ${chunk}`;
  });
}

/**
 * Returns a function that takes each payload of one LISTEN connection, and returns the broadcast at
 * its last chunk. PostgreSQL delivers the payloads of a transaction together and in order.
 */
export function createBroadcastDecoder(): (payload: string) => Broadcast | null {
  const chunks: string[] = [];
  return (payload) => {
    const [, remainingCount, chunk = ''] = payload.split(' ');
    chunks.push(chunk);
    if (remainingCount !== '0') {
      return null;
    }
    const base64 = chunks.splice(0).join('');
    return JSON.parse(Buffer.from(base64, 'base64').toString());
  };
}
