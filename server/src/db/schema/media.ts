import { pgTable, uuid } from 'drizzle-orm/pg-core';

import { binaryColumn } from './columns';
import { users } from './users';

export const avatars = pgTable('avatars', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  image: binaryColumn().notNull(),
});
