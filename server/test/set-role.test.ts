import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { describe, expect, it } from 'vitest';

import { getUser } from '../src/account/service';
import { createTestUser, startTestServer, TEST_ENVIRONMENT } from './support';

const server = await startTestServer();

describe('the set-role command', () => {
  function runSetRole(...commandArguments: string[]) {
    const script = fileURLToPath(new URL('../src/set-role.ts', import.meta.url));
    const env = { ...process.env, ...TEST_ENVIRONMENT, DATABASE_URL: server.settings.databaseUrl };
    return promisify(execFile)(process.execPath, ['--import', 'tsx', script, ...commandArguments], {
      env,
    });
  }

  it('grants the role, whatever the case of the email', async () => {
    const user = await createTestUser(server);

    await runSetRole(user.email.toUpperCase(), 'moderator');

    expect((await getUser(server.db, user.id)).role).toBe('moderator');
  });

  it('fails for an unknown email', async () => {
    await expect(runSetRole('nobody@niblick.test', 'moderator')).rejects.toThrow(
      'No account has the email nobody@niblick.test',
    );
  });
});
