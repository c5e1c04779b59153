import { calculateScoringStats, isDeletion } from '@niblick/domain';
import { describe, expect, it } from 'vitest';

import { seedDatabase } from '../../dev/seed';
import { TEST_LOGIN_PASSWORD, TEST_LOGINS, type TestLogin } from '../../dev/test-logins';
import { createRequestSender, startTestServer } from './support';
import { pullAllPages } from './support/sync';

const server = await startTestServer();
await seedDatabase(server);

async function pullChanges({ email }: TestLogin) {
  const { body } = await server.request('POST', '/auth/signin', {
    email,
    password: TEST_LOGIN_PASSWORD,
  });
  const { changes } = await pullAllPages({
    request: createRequestSender(server.url, body.accessToken),
  });
  return changes;
}

describe('seedDatabase', () => {
  it('creates an account with no records', async () => {
    expect(await pullChanges(TEST_LOGINS.empty)).toEqual([]);
  });

  it('creates a season that averages 90', async () => {
    const changes = await pullChanges(TEST_LOGINS.alex);

    const rounds = changes.flatMap((change) =>
      !isDeletion(change) && change.type === 'round' ? [{ id: change.id, ...change.record }] : [],
    );

    expect(calculateScoringStats(rounds)).toMatchObject({
      averageScore: 90,
      averagePutts: 36.4,
      bestScore: 85,
    });
  });

  it('changes nothing when it runs again', async () => {
    const expectedChanges = await pullChanges(TEST_LOGINS.alex);

    await seedDatabase(server);

    expect(await pullChanges(TEST_LOGINS.alex)).toEqual(expectedChanges);
  });
});
