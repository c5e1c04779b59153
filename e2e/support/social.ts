import { randomUUID } from 'node:crypto';

import type { Message, Round, Thread } from '@niblick/domain';
import { buildPlayedRound } from '@niblick/domain/test/builders';
import type { Browser, Page } from '@playwright/test';

import { callApi, createTestUser, pushRecords, type TestUser } from './api';
import { approveRecord } from './moderation';

export async function followUser(follower: TestUser, followee: TestUser): Promise<void> {
  await callApi(follower, 'PUT', `/follows/${followee.profile.id}`);
}

/** Creates Alex Morgan and Robin Shaw, who follow each other. */
export async function createMutualFollowers(): Promise<{ alex: TestUser; robin: TestUser }> {
  const alex = await createTestUser({ displayName: 'Alex Morgan' });
  const robin = await createTestUser({ displayName: 'Robin Shaw' });
  await followUser(alex, robin);
  await followUser(robin, alex);
  return { alex, robin };
}

export async function sendMessage(
  sender: TestUser,
  recipient: TestUser,
  text: string,
): Promise<Message> {
  const thread = await callApi<Thread>(sender, 'POST', '/threads', {
    profileId: recipient.profile.id,
  });
  return callApi(sender, 'POST', `/threads/${thread.id}/messages`, { id: randomUUID(), text });
}

/** Stores a published round and has the moderator approve it. */
export async function createSharedRound(
  browser: Browser,
  owner: TestUser,
  overrides: Partial<Round> = {},
): Promise<Round> {
  const round = buildPlayedRound({ course: 'Heron Marsh', ...overrides, publish: true });
  await pushRecords(owner, { rounds: [round] });
  await approveRecord(browser, round.id);
  return round;
}

export async function openSocialTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Fairway' }).click();
}

/** Starts on a tab. The thread must have a message. */
export async function openThread(page: Page, { profile }: TestUser): Promise<void> {
  await openSocialTab(page);
  await page.getByRole('button', { name: `${profile.displayName} · ` }).click();
}

/** Starts on a tab. */
export async function searchFriendId(page: Page, text: string): Promise<void> {
  await openSocialTab(page);
  await page.getByRole('button', { name: 'Search by friend ID' }).click();
  await page.getByRole('textbox', { name: 'Friend ID' }).fill(text);
}

/** Starts on a tab. */
export async function openProfile(page: Page, { profile }: TestUser): Promise<void> {
  await searchFriendId(page, profile.friendId);
  await page.getByRole('button', { name: new RegExp(`^${profile.displayName}`) }).click();
}

/** Starts on a tab, and opens the round or session whose row in the feed contains `title`. */
export async function openSharedRecord(page: Page, owner: TestUser, title: string): Promise<void> {
  await openProfile(page, owner);
  await page.getByRole('button', { name: title }).click();
}

/** Starts on a tab. */
export async function openOwnRound(page: Page, course: string): Promise<void> {
  await page.getByRole('tab', { name: 'Log' }).click();
  await page.getByRole('button', { name: course }).click();
}

export async function submitMessage(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Write a message' }).fill(text);
  await page.getByRole('button', { name: 'Send message' }).click();
}

export async function submitPost(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Add a comment' }).fill(text);
  await page.getByRole('button', { name: 'Post comment' }).click();
}
