import { toRoundChange } from '@niblick/domain';
import { buildPlayedRound, repeatValue } from '@niblick/domain/test/builders';
import { describe, expect, it } from 'vitest';

import { createLogger } from '../src/logger';
import { createTestUser, startTestServer, TEST_PASSWORD } from './support';
import { uploadAvatar } from './support/media';
import { syncChanges } from './support/sync';

const logLines: string[] = [];
const logger = createLogger('debug', { write: (line) => logLines.push(line) });
const server = await startTestServer({}, { logger });
const user = await createTestUser(server);

/** Sends a sign-up that PostgreSQL refuses with an error that quotes the row. */
async function sendFailingSignUp() {
  await server.pool.query(`alter table users add check (display_name <> 'Refused')`);
  const request = {
    email: 'refused@niblick.test',
    password: TEST_PASSWORD,
    displayName: 'Refused',
  };
  return server.request('POST', '/auth/signup', request);
}

describe('GET /health', () => {
  it('returns 200 with no access token', async () => {
    expect(await server.request('GET', '/health')).toMatchObject({
      status: 200,
      body: { status: 'ok' },
    });
  });
});

describe('errors', () => {
  it('returns 404 for an unknown route', async () => {
    const response = await user.request('GET', '/unknown');

    expect(response).toMatchObject({ status: 404, body: { error: { code: 'not_found' } } });
  });

  it('returns 400 for malformed JSON', async () => {
    const headers = { 'Content-Type': 'application/json' };

    const response = await fetch(`${server.url}/auth/signin`, {
      method: 'POST',
      headers,
      body: '{',
    });

    expect(response.status).toBe(400);
    expect(await response.json()).toMatchObject({ error: { code: 'invalid_request' } });
  });

  it('reveals no detail of an unexpected failure', async () => {
    const response = await sendFailingSignUp();

    expect(response.status).toBe(500);
    expect(response.body).toEqual({
      error: { code: 'internal_error', message: 'Something went wrong. Try again.' },
    });
  });
});

describe('body limits', () => {
  it.each([
    { path: '/auth/signin', size: 64 * 1024 },
    { path: '/sync', size: 4 * 1024 * 1024 },
  ])('returns 413 on $path above $size bytes', async ({ path, size }) => {
    const response = await user.request('POST', path, 'x'.repeat(size));

    expect(response).toMatchObject({ status: 413, body: { error: { code: 'payload_too_large' } } });
  });

  it('returns 413 for an oversized body with no Content-Length', async () => {
    const response = await fetch(`${server.url}/auth/signin`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: new Blob([JSON.stringify('x'.repeat(65 * 1024))]).stream(),
      duplex: 'half',
    });

    expect(response.status).toBe(413);
  });

  it('accepts a full sync page of the largest valid rounds', async () => {
    const packing = repeatValue({ label: '球'.repeat(40), done: false }, 50);
    const changes = Array.from({ length: 200 }, () =>
      toRoundChange(buildPlayedRound({ course: '球'.repeat(80), packing })),
    );

    expect((await syncChanges(user, changes)).changes).toHaveLength(200);
  });
});

describe('logs', () => {
  it('has the method, path and status of a request, without its query', async () => {
    await user.request('GET', '/me?token=secret');

    expect(JSON.parse(logLines.at(-1) ?? '')).toMatchObject({
      method: 'GET',
      path: '/me',
      status: 200,
    });
  });

  it('has no credentials from a sign-in', async () => {
    const credentials = { email: user.email, password: TEST_PASSWORD };

    const { body } = await user.request('POST', '/auth/signin', credentials);

    const secrets = [user.email, TEST_PASSWORD, user.accessToken, body.refreshToken];
    expect(secrets.filter((secret) => logLines.join().includes(secret))).toEqual([]);
  });

  it('has the cause of a failed query, without its values', async () => {
    await sendFailingSignUp();

    expect(logLines.join()).toContain('violates check constraint');
    expect(logLines.join()).not.toMatch(/refused@niblick\.test|argon2/);
  });
});

describe('Cache-Control', () => {
  it('forbids storing account data', async () => {
    const { headers } = await user.request('GET', '/me');

    expect(headers.get('Cache-Control')).toBe('no-store');
  });

  it('allows storing an avatar', async () => {
    const { url } = (await uploadAvatar(user)).body;

    const { headers } = await server.request('GET', url);

    expect(headers.get('Cache-Control')).toBe('private, max-age=31536000, immutable');
  });
});
