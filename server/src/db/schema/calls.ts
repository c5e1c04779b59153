import { CALL_END_REASONS, SHARED_RECORD_TYPES } from '@niblick/domain';
import { isNull } from 'drizzle-orm';
import { index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { timestampColumn } from './columns';
import { users } from './users';

export const callState = pgEnum('call_state', ['ringing', 'active', 'ended', 'missed']);
export const callEndReason = pgEnum('call_end_reason', CALL_END_REASONS);

export const callSessions = pgTable(
  'call_sessions',
  {
    id: uuid().primaryKey(),
    /** Identifies the call in TURN usernames, so that the relay learns no user ID. */
    roomName: uuid().notNull().defaultRandom(),
    callerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    calleeId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    aboutRecordId: uuid(),
    aboutRecordType: text({ enum: SHARED_RECORD_TYPES }),
    state: callState().notNull().default('ringing'),
    endReason: callEndReason(),
    /** The socket of each side. Null before the callee accepts, and after a socket closes. */
    callerConnectionId: uuid(),
    calleeConnectionId: uuid(),
    /** Renewed by the instance that holds the socket, so that a crash cannot leave a user busy. */
    callerSeenAt: timestampColumn().notNull().defaultNow(),
    calleeSeenAt: timestampColumn().notNull().defaultNow(),
    createdAt: timestampColumn().notNull().defaultNow(),
    acceptedAt: timestampColumn(),
    endedAt: timestampColumn(),
  },
  (table) => [
    index().on(table.callerId, table.endedAt),
    index().on(table.calleeId, table.endedAt),
    index('call_sessions_open_index').on(table.createdAt).where(isNull(table.endedAt)),
  ],
);

export type CallSession = typeof callSessions.$inferSelect;
