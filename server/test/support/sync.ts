import {
  toClubChange,
  toRoundChange,
  type RecordChange,
  type SyncChange,
  type SyncResponse,
} from '@niblick/domain';
import { buildClub, buildPlayedRound } from '@niblick/domain/test/builders';

/** A signed-in user of the server or of the in-memory API. */
export interface ApiClient {
  request(
    method: string,
    path: string,
    body?: unknown,
  ): Promise<{ status: number; body: ReturnType<typeof JSON.parse> }>;
}

export function buildClubChanges(count: number): RecordChange[] {
  return Array.from({ length: count }, () => toClubChange(buildClub()));
}

export function buildReviewedRoundChange(): RecordChange {
  return toRoundChange(buildPlayedRound({ stage: 'reviewed' }));
}

/** Sends one `POST /sync`, and throws unless it succeeds. */
export async function syncChanges(
  client: ApiClient,
  changes: unknown[] = [],
  cursor = 0,
): Promise<SyncResponse> {
  const { status, body } = await client.request('POST', '/sync', { cursor, changes });
  if (status !== 200) {
    throw new Error(`POST /sync returned ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}

/** Pulls every page after `cursor`. */
export async function pullAllPages(client: ApiClient, cursor = 0): Promise<SyncResponse> {
  let page = await syncChanges(client, [], cursor);
  const changes: SyncChange[] = [...page.changes];
  while (page.hasMore) {
    page = await syncChanges(client, [], page.cursor);
    changes.push(...page.changes);
  }
  return { ...page, changes };
}
