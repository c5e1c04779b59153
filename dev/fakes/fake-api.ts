import {
  isReviewedRoundChange,
  REVIEWED_ROUND_POINTS,
  STARTING_POINTS,
  syncRequestSchema,
  type ErrorCode,
  type GuideEntry,
  type GuideVideoDetail,
  type SyncResponse,
  type UnlockResponse,
} from '@niblick/domain';

import { findGuide, getGuideCost, GUIDES, toGuideVideo } from '../../server/src/guides/catalogue';
import {
  createPullPage,
  parseChanges,
  resolvePush,
  type StoredRecord,
} from '../../server/src/sync/protocol';

export interface FakeRequest {
  userId: string;
  method: string;
  path: string;
  body?: unknown;
}

export interface FakeResponse {
  status: number;
  body: unknown;
}

interface FakeAccount {
  points: number;
  syncVersion: number;
  recordCount: number;
  awardedRoundIds: Set<string>;
  unlockTimesByVideoId: Map<string, string>;
}

function createErrorResponse(status: number, code: ErrorCode, message: string): FakeResponse {
  return { status, body: { error: { code, message } } };
}

/**
 * The sync and guide routes, backed by memory, for the app's tests. It imports nothing from Node,
 * and passes the same contract tests as the server (server/test/contract).
 */
export class FakeApi {
  private readonly accountsById = new Map<string, FakeAccount>();
  private readonly recordsById = new Map<string, StoredRecord>();

  handleRequest({ userId, method, path, body }: FakeRequest): FakeResponse {
    const route = `${method.toUpperCase()} ${path}`;
    const guide = findGuide(path.split('/')[2] ?? '');

    if (route === 'POST /sync') {
      return this.syncRecords(userId, body);
    }
    if (route === 'GET /videos') {
      const items = GUIDES.map((entry) => toGuideVideo(entry, this.getUnlockedIds(userId)));
      return { status: 200, body: { items, nextCursor: null } };
    }
    if (guide && route === `GET /videos/${guide.id}`) {
      return { status: 200, body: this.getGuideDetail(userId, guide) };
    }
    if (guide && route === `POST /videos/${guide.id}/unlock`) {
      return this.unlockGuide(userId, guide);
    }
    return createErrorResponse(404, 'not_found', `FakeApi has no route for ${route}`);
  }

  getPoints(userId: string): number {
    return this.getAccount(userId).points;
  }

  setPoints(userId: string, points: number): void {
    this.getAccount(userId).points = points;
  }

  setRecordCount(userId: string, recordCount: number): void {
    this.getAccount(userId).recordCount = recordCount;
  }

  /** Creates the account on first use. */
  private getAccount(userId: string): FakeAccount {
    const account = this.accountsById.get(userId) ?? {
      points: STARTING_POINTS,
      syncVersion: 0,
      recordCount: 0,
      awardedRoundIds: new Set(),
      unlockTimesByVideoId: new Map(),
    };
    this.accountsById.set(userId, account);
    return account;
  }

  private getUnlockedIds(userId: string): string[] {
    return [...this.getAccount(userId).unlockTimesByVideoId.keys()];
  }

  private syncRecords(userId: string, body: unknown): FakeResponse {
    const request = syncRequestSchema.safeParse(body);
    if (!request.success) {
      return createErrorResponse(400, 'invalid_request', request.error.message);
    }
    const account = this.getAccount(userId);
    const { cursor, accountVersion = 0 } = request.data;
    const { syncVersion: baseVersion, recordCount } = account;
    if (Math.max(cursor, accountVersion) > baseVersion) {
      return createErrorResponse(409, 'unknown_cursor', `The account is at version ${baseVersion}`);
    }
    const { changes, rejected } = parseChanges(request.data.changes);
    const push = resolvePush({ userId, baseVersion, recordCount, changes }, [
      ...this.recordsById.values(),
    ]);

    for (const write of push.writes) {
      const { id } = write.change;
      if (!this.recordsById.has(id)) {
        account.recordCount += 1;
      }
      this.recordsById.set(id, write);
      account.syncVersion = write.version;
      if (isReviewedRoundChange(write.change) && !account.awardedRoundIds.has(id)) {
        account.awardedRoundIds.add(id);
        account.points += REVIEWED_ROUND_POINTS;
      }
    }

    const newerRecords = [...this.recordsById.values()]
      .filter((stored) => stored.ownerId === userId && stored.version > cursor)
      .sort((first, second) => first.version - second.version);
    const response: SyncResponse = {
      ...createPullPage(newerRecords, cursor),
      accountVersion: account.syncVersion,
      rejected: [...rejected, ...push.rejected],
      points: account.points,
    };
    return { status: 200, body: response };
  }

  private getGuideDetail(userId: string, guide: GuideEntry): GuideVideoDetail {
    const video = toGuideVideo(guide, this.getUnlockedIds(userId));
    return {
      ...video,
      videoUrl: video.isUnlocked ? `/videos/${guide.id}/video.mp4` : null,
      bodyMarkdown: video.isUnlocked
        ? `## The drill\n\nThe written guide to ${guide.title}.`
        : null,
    };
  }

  private unlockGuide(userId: string, guide: GuideEntry): FakeResponse {
    const account = this.getAccount(userId);
    let unlockedAt = account.unlockTimesByVideoId.get(guide.id);
    if (unlockedAt === undefined) {
      if (account.points < getGuideCost(guide)) {
        return createErrorResponse(409, 'insufficient_points', 'Not enough points');
      }
      unlockedAt = new Date().toISOString();
      account.points -= getGuideCost(guide);
      account.unlockTimesByVideoId.set(guide.id, unlockedAt);
    }
    const response: UnlockResponse = { videoId: guide.id, unlockedAt, points: account.points };
    return { status: 200, body: response };
  }
}
