import { randomUUID } from 'node:crypto';

import { toRoundChange, type ReportTargetType, type Round } from '@niblick/domain';
import { buildPlayedRound } from '@niblick/domain/test/builders';
import { eq } from 'drizzle-orm';

import { records } from '../../src/db/schema';
import type { TestResponse } from './http';
import type { TestServer } from './server';
import { syncChanges } from './sync';
import { createTestUser, type TestUser } from './users';

export async function followEachOther(user: TestUser, otherUser: TestUser): Promise<void> {
  await user.request('PUT', `/follows/${otherUser.id}`);
  await otherUser.request('PUT', `/follows/${user.id}`);
}

/** Makes the users follow each other, and returns the ID of their thread. */
export async function createThread(user: TestUser, otherUser: TestUser): Promise<string> {
  await followEachOther(user, otherUser);
  const response = await user.request('POST', '/threads', { profileId: otherUser.id });
  return response.body.id;
}

/** Creates two users who follow each other and have an empty thread. */
export async function createMutualFollowers(server: TestServer) {
  const alex = await createTestUser(server, { displayName: 'Alex' });
  const robin = await createTestUser(server, { displayName: 'Robin' });
  return { alex, robin, threadId: await createThread(alex, robin) };
}

export function postMessage(
  user: TestUser,
  threadId: string,
  text = 'Hello',
  id: string = randomUUID(),
): Promise<TestResponse> {
  return user.request('POST', `/threads/${threadId}/messages`, { id, text });
}

export function markRead(
  user: TestUser,
  threadId: string,
  messageId: string,
): Promise<TestResponse> {
  return user.request('POST', `/threads/${threadId}/read`, { messageId });
}

export async function createPendingRound(
  owner: TestUser,
  overrides: Partial<Round> = {},
): Promise<Round> {
  const round = buildPlayedRound({ publish: true, ...overrides });
  await syncChanges(owner, [toRoundChange(round)]);
  return round;
}

export async function markApproved(
  server: TestServer,
  recordId: string,
  approvedAt = new Date(),
): Promise<void> {
  await server.db
    .update(records)
    .set({ reviewStatus: 'approved', approvedAt })
    .where(eq(records.id, recordId));
}

export async function createApprovedRound(
  server: TestServer,
  owner: TestUser,
  overrides: Partial<Round> = {},
): Promise<Round> {
  const round = await createPendingRound(owner, overrides);
  await markApproved(server, round.id);
  return round;
}

/** Creates an approved round, its owner, and a viewer named Robin. */
export async function createSharedRound(server: TestServer) {
  const owner = await createTestUser(server);
  const viewer = await createTestUser(server, { displayName: 'Robin' });
  const round = await createApprovedRound(server, owner);
  return { owner, viewer, round, path: `/records/round/${round.id}` };
}

export function postComment(
  user: TestUser,
  roundId: string,
  text = 'Hello',
): Promise<TestResponse> {
  return user.request('POST', `/records/round/${roundId}/posts`, { text });
}

export function postReport(
  user: TestUser,
  targetType: ReportTargetType,
  targetId: string,
): Promise<TestResponse> {
  return user.request('POST', '/reports', { targetType, targetId, reason: 'spam' });
}

/** Returns the items of every page of the list at `path`, fetched two at a time. */
export async function fetchAllPages(
  user: TestUser,
  path: string,
  query: Record<string, string> = {},
): Promise<TestResponse['body'][]> {
  const searchParams = new URLSearchParams({ ...query, limit: '2' });
  const { items, nextCursor } = (await user.request('GET', `${path}?${searchParams}`)).body;
  return nextCursor
    ? [...items, ...(await fetchAllPages(user, path, { ...query, cursor: nextCursor }))]
    : items;
}
