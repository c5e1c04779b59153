import { z } from 'zod';
import { callClientEventSchemas, callServerEventSchemas } from '../calls/call-events';
import { idSchema } from '../field-schemas';
import { messageSchema } from '../social/messages';
import { SHARED_RECORD_TYPES, sharedRecordKeySchema } from '../social/shared-records';
import { timestampSchema } from '../time';

/** What a tap on a notification opens. A round or practice session is the recipient's own. */
const notificationLinkSchema = z.object({
  type: z.enum(['thread', 'profile', ...SHARED_RECORD_TYPES]),
  id: idSchema,
});

export const clientEventSchema = z.discriminatedUnion('type', [
  // The first event of a connection. Sent again with a new token, it extends the connection.
  z.object({ type: z.literal('auth'), token: z.string().max(2048) }),
  z.object({ type: z.literal('ping') }),
  ...callClientEventSchemas,
]);

export const serverEventSchema = z.discriminatedUnion('type', [
  // Events are not replayed: after either of these two, the client refetches over HTTP.
  z.object({ type: z.literal('connection:ready'), connectionId: idSchema }),
  z.object({ type: z.literal('connection:resync') }),
  // The client answers with `auth` and a new token, or the connection closes at the expiry.
  z.object({ type: z.literal('auth:expiring') }),
  z.object({ type: z.literal('pong') }),
  // `eventType` is the type of the refused client event, or null when it could not be parsed.
  z.object({
    type: z.literal('error'),
    eventType: z.string().nullable(),
    code: z.string(),
    message: z.string(),
  }),
  z.object({ type: z.literal('message:new'), message: messageSchema }),
  // `readerId` has read every received message with a `sentAt` up to `lastSentAt`.
  z.object({
    type: z.literal('message:read'),
    threadId: idSchema,
    readerId: idSchema,
    lastSentAt: timestampSchema,
    readAt: timestampSchema,
  }),
  z.object({ type: z.literal('message:hidden'), threadId: idSchema, messageId: idSchema }),
  // A follow or a block between the recipient and `profileId` was added or removed.
  z.object({ type: z.literal('relationship:changed'), profileId: idSchema }),
  // A post was added to or removed from the board of one of the recipient's records.
  z.object({ type: z.literal('board:changed'), record: sharedRecordKeySchema }),
  // A moderator decided on one of the recipient's records.
  z.object({ type: z.literal('sync:required') }),
  // A moderator reset the recipient's name and avatar.
  z.object({ type: z.literal('profile:changed') }),
  z.object({
    type: z.literal('notification'),
    title: z.string(),
    body: z.string(),
    link: notificationLinkSchema.optional(),
  }),
  ...callServerEventSchemas,
]);

export type NotificationLink = z.infer<typeof notificationLinkSchema>;
export type ClientEvent = z.infer<typeof clientEventSchema>;
export type ServerEvent = z.infer<typeof serverEventSchema>;
export type ClientEventOf<Type extends ClientEvent['type']> = Extract<ClientEvent, { type: Type }>;
export type ServerEventOf<Type extends ServerEvent['type']> = Extract<ServerEvent, { type: Type }>;

export function isEventOfType<Event extends ClientEvent | ServerEvent, Type extends Event['type']>(
  event: Event,
  type: Type,
): event is Extract<Event, { type: Type }> {
  return event.type === type;
}
