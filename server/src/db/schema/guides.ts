import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { timestampColumn } from './columns';
import { users } from './users';

export const unlocks = pgTable(
  'unlocks',
  {
    profileId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    videoId: text().notNull(),
    unlockedAt: timestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.profileId, table.videoId] })],
);
