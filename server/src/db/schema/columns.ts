import { customType, timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

/** A timestamp with the precision of a JavaScript Date, so that keyset cursors compare exactly. */
export function timestampColumn(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3, mode: 'date' });
}

export const binaryColumn = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const bigintRangesColumn = customType<{ data: string }>({
  dataType: () => 'int8multirange',
});
