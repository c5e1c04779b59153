import type { Page } from '@niblick/domain';
import { sql, type Column, type SQL } from 'drizzle-orm';
import { z } from 'zod';

const DEFAULT_PAGE_SIZE = 30;
const MAX_PAGE_SIZE = 100;
const CURSOR_PATTERN = /^\d{1,13}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** The sort key of the last row of a page. `id` orders rows with the same `time`. */
export interface Cursor {
  time: Date;
  id: string;
}

export function encodeCursor(cursor: Cursor): string {
  return `${cursor.time.getTime()}_${cursor.id}`;
}

function decodeCursor(text: string): Cursor {
  const separatorIndex = text.indexOf('_');
  const time = new Date(Number(text.slice(0, separatorIndex)));
  return { time, id: text.slice(separatorIndex + 1) };
}

const cursorSchema = z
  .string()
  .regex(CURSOR_PATTERN, 'Expected the nextCursor of an earlier page')
  .transform(decodeCursor);

export const pageQuerySchema = z.object({
  cursor: cursorSchema.optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export type PageQuery = z.output<typeof pageQuerySchema>;

/** Returns the condition for the next page of a list sorted by `time` and `id`, descending. */
export function isBeforeCursor(time: Column, id: Column, cursor?: Cursor): SQL | undefined {
  return cursor && sql`(${time}, ${id}) < (${cursor.time.toISOString()}, ${cursor.id})`;
}

/** Returns the condition for the next page of a list sorted by `time` and `id`, ascending. */
export function isAfterCursor(time: Column, id: Column, cursor?: Cursor): SQL | undefined {
  return cursor && sql`(${time}, ${id}) > (${cursor.time.toISOString()}, ${cursor.id})`;
}

/** Builds a page from a query for `limit + 1` rows. The extra row shows that more pages exist. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getCursor: (row: Row) => Cursor,
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  const hasMore = rows.length > limit && lastItem !== undefined;
  return { items, nextCursor: hasMore ? encodeCursor(getCursor(lastItem)) : null };
}
