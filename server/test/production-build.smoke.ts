import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { toRoundChange } from '@niblick/domain';
import { buildPlayedRound } from '@niblick/domain/test/builders';
import { afterAll, describe, expect, it } from 'vitest';

import { startProductionProcess } from '../../dev/production-process';
import { TEST_LOGIN_PASSWORD, TEST_LOGINS } from '../../dev/test-logins';
import { submitForm } from './moderation/support';
import {
  createRequestSender,
  createTestDatabase,
  createTestEmail,
  TEST_ENVIRONMENT,
  TEST_PASSWORD,
} from './support';
import { syncChanges } from './support/sync';

const databaseUrl = await createTestDatabase();
const server = await startProductionProcess('build', { DATABASE_URL: databaseUrl });
const request = createRequestSender(server.url);

afterAll(() => server.stop());

function getBuildPath(fileName: string): string {
  return fileURLToPath(new URL(`../dist/${fileName}`, import.meta.url));
}

async function signUp() {
  const email = createTestEmail();
  const { body } = await request('POST', '/auth/signup', {
    email,
    password: TEST_PASSWORD,
    displayName: 'Alex',
  });
  return { email, request: createRequestSender(server.url, body.accessToken) };
}

/** Runs the built set-role command, and returns its output. */
function grantModeratorRole(email: string): string {
  const env = { ...TEST_ENVIRONMENT, DATABASE_URL: databaseUrl };
  const commandArguments = [getBuildPath('set-role.js'), email, 'moderator'];
  return execFileSync(process.execPath, commandArguments, { env, encoding: 'utf8' });
}

describe('the production build', () => {
  it('syncs a round for a new account', async () => {
    const change = toRoundChange(buildPlayedRound({ stage: 'reviewed' }));

    const page = await syncChanges(await signUp(), [change]);

    expect(page).toMatchObject({ changes: [change], points: 260 });
  });

  it('serves the video of an unlocked guide', async () => {
    const user = await signUp();
    await user.request('POST', '/videos/plan-for-bogey/unlock');
    const { videoUrl } = (await user.request('GET', '/videos/plan-for-bogey')).body;

    const response = await request('GET', videoUrl, undefined, { Range: 'bytes=0-1' });

    expect(response.status).toBe(206);
  });

  it('serves the sign-in page for moderators', async () => {
    const response = await request('GET', '/moderation/sign-in');

    expect(response).toMatchObject({ status: 200, body: expect.stringContaining('<form') });
  });

  it.each(['base.css', 'Fraunces_500Medium.ttf'])(
    'serves the moderation asset %s',
    async (name) => {
      expect((await request('GET', `/moderation/assets/${name}`)).status).toBe(200);
    },
  );

  it('has the command that appoints a moderator', async () => {
    const { email } = await signUp();

    expect(grantModeratorRole(email)).toBe(`${email} now has the role moderator.\n`);
  });

  it('shows a published round to a moderator', async () => {
    const user = await signUp();
    grantModeratorRole(user.email);
    const round = buildPlayedRound({ publish: true });
    await syncChanges(user, [toRoundChange(round)]);
    const credentials = { email: user.email, password: TEST_PASSWORD };
    const { headers } = await submitForm(server, '/sign-in', credentials);
    const [cookie] = headers.get('Set-Cookie').split(';');

    const response = await request('GET', '/moderation', undefined, { Cookie: cookie });

    expect(response.body).toContain(round.id);
  });

  it('has no test login', async () => {
    const login = { email: TEST_LOGINS.alex.email, password: TEST_LOGIN_PASSWORD };

    expect((await request('POST', '/auth/signin', login)).status).toBe(401);
  });

  it('bundles no development or test file', async () => {
    const { sources } = JSON.parse(await readFile(getBuildPath('index.js.map'), 'utf8'));

    expect(sources.filter((path: string) => /\/(dev|test)\//.test(path))).toEqual([]);
  });

  it('allows no cross-origin request', async () => {
    const response = await request('GET', '/health', undefined, { Origin: 'https://niblick.test' });

    expect(response.headers.has('Access-Control-Allow-Origin')).toBe(false);
  });

  it('exits with the name of each missing setting', async () => {
    const start = startProductionProcess('build', { DATABASE_URL: '', TOKEN_SECRET: '' });

    await expect(start).rejects.toThrow(
      'Invalid settings:\n  DATABASE_URL is not set\n  TOKEN_SECRET is not set\n',
    );
  });
});
