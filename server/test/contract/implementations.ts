import { randomUUID } from 'node:crypto';

import { STARTING_POINTS } from '@niblick/domain';

import { FakeApi } from '../../../dev/fakes/fake-api';
import { createTestUser, startTestServer } from '../support';
import type { ApiClient } from '../support/sync';

interface Implementation {
  name: string;
  createClient(points?: number, recordCount?: number): Promise<ApiClient>;
}

const server = await startTestServer();
const fakeApi = new FakeApi();

/** Every contract test runs against both of these. */
export const IMPLEMENTATIONS: Implementation[] = [
  {
    name: 'server',
    createClient: (points = STARTING_POINTS, recordCount = 0) =>
      createTestUser(server, { points, recordCount }),
  },
  {
    name: 'in-memory API',
    async createClient(points = STARTING_POINTS, recordCount = 0) {
      const userId = randomUUID();
      fakeApi.setPoints(userId, points);
      fakeApi.setRecordCount(userId, recordCount);
      return {
        request: async (method, path, body) =>
          fakeApi.handleRequest({ userId, method, path, body }),
      };
    },
  },
];
