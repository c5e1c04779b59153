import { describe, expect, it } from 'vitest';
import { createThreadsQuery, threadsQuerySchema } from './threads';

describe('createThreadsQuery', () => {
  it.each([
    ['Monday at midnight', new Date(2027, 5, 7)],
    ['Sunday night', new Date(2027, 5, 13, 23, 59)],
  ])('starts the week on the local Monday, on %s', (_description, now) => {
    expect(createThreadsQuery('this_week', now).weekStart).toBe(new Date(2027, 5, 7).toISOString());
  });

  it('omits weekStart for the other filters', () => {
    expect(createThreadsQuery('unread', new Date(2027, 5, 7))).toEqual({ filter: 'unread' });
  });
});

describe('threadsQuerySchema', () => {
  it('requires weekStart with the this_week filter', () => {
    expect(threadsQuerySchema.safeParse({ filter: 'this_week' }).success).toBe(false);
  });
});
