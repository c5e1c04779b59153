import type {
  BoardPost,
  Message,
  ServerEvent,
  SharedRecord,
  SocialProfile,
  TextMessage,
  Thread,
} from '@niblick/domain';
import { act } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import type { FakeServer } from '@/test/fake-server';
import { FakeWebSocket } from '@/test/fake-web-socket';

const TIMESTAMP = '2026-06-01T12:00:00.000Z';

export const MUTUAL_PROFILE: SocialProfile = {
  id: randomUUID(),
  displayName: 'Robin',
  friendId: 'RBN42ABC',
  avatarUrl: null,
  isFollowing: true,
  isFollower: true,
};

export const THREAD_ID = randomUUID();

export function buildMessage(overrides: Partial<TextMessage> = {}): Message {
  return {
    id: randomUUID(),
    threadId: THREAD_ID,
    senderId: MUTUAL_PROFILE.id,
    sentAt: TIMESTAMP,
    readAt: TIMESTAMP,
    kind: 'text',
    text: 'Good game',
    hidden: false,
    ...overrides,
  };
}

export function buildThread(overrides: Partial<Thread> = {}): Thread {
  return {
    id: THREAD_ID,
    profile: MUTUAL_PROFILE,
    lastMessage: buildMessage(),
    unreadCount: 0,
    ...overrides,
  };
}

export function buildSharedPractice(): SharedRecord {
  return {
    id: randomUUID(),
    type: 'practice',
    content: { date: '2026-06-01', minutes: 45, balls: 60, notes: 'Ladder drill' },
    owner: MUTUAL_PROFILE,
    approvedAt: TIMESTAMP,
    postCount: 0,
  };
}

export function buildPost(overrides: Partial<BoardPost> = {}): BoardPost {
  return {
    id: randomUUID(),
    author: MUTUAL_PROFILE,
    text: 'Nice work',
    createdAt: TIMESTAMP,
    canRemove: false,
    ...overrides,
  };
}

export function setResponse(server: FakeServer, route: string, body: object) {
  server.setRoute(route, () => ({ status: 200, body }));
}

export function setListResponse(server: FakeServer, route: string, items: object[]) {
  setResponse(server, route, { items, nextCursor: null });
}

export async function emitServerEvent(event: ServerEvent) {
  await act(async () => FakeWebSocket.getLatest().emitEvent(event));
}
