import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { users, type UserRow } from '../../src/db/schema';
import { createPendingRound, createTestUser, startTestServer, TEST_PASSWORD } from '../support';
import { createModerator, openRecord, submitForm } from './support';

const server = await startTestServer();
const ID = '00000000-0000-4000-8000-000000000000';

describe('signing in', () => {
  it('sets a cookie that scripts and other sites cannot use', async () => {
    const { cookieAttributes } = await createModerator(server);

    expect(cookieAttributes).toEqual([
      'Max-Age=43200',
      'Path=/moderation',
      'HttpOnly',
      'Secure',
      'SameSite=Strict',
    ]);
  });

  it.each([
    ['a golfer', 'golfer', TEST_PASSWORD, 403],
    ['a wrong password', 'moderator', 'wrong-password', 401],
  ] as const)('refuses %s', async (_description, role, password, expectedStatus) => {
    const { email } = await createTestUser(server, { role });

    const response = await submitForm(server, '/sign-in', { email, password });

    expect(response.status).toBe(expectedStatus);
    expect(response.headers.has('Set-Cookie')).toBe(false);
  });

  it('accepts the https origin of a site behind a TLS proxy', async () => {
    const { email } = await createTestUser(server, { role: 'moderator' });
    const fields = { email, password: TEST_PASSWORD };
    const headers = { Origin: server.url.replace('http:', 'https:') };

    const response = await submitForm(server, '/sign-in', fields, headers);

    expect(response.headers.get('Location')).toBe('/moderation');
  });

  it('is rate limited', async () => {
    const { email } = await createTestUser(server, { role: 'moderator' });
    for (let attempt = 0; attempt < server.settings.authLimitPerAccount; attempt += 1) {
      await submitForm(server, '/sign-in', { email, password: 'wrong-password' });
    }

    const response = await submitForm(server, '/sign-in', { email, password: TEST_PASSWORD });

    expect(response.status).toBe(429);
  });
});

describe('without a session', () => {
  it.each(['', `/records/${ID}`, '/reports', `/reports/${ID}/avatar`, '/suspended', '/history'])(
    'GET /moderation%s redirects to sign-in',
    async (path) => {
      const response = await server.request('GET', `/moderation${path}`);

      expect(response.headers.get('Location')).toBe('/moderation/sign-in');
    },
  );

  it.each([
    `/records/${ID}/approve`,
    `/records/${ID}/reject`,
    `/reports/${ID}/dismiss`,
    `/reports/${ID}/resolve`,
    `/suspended/${ID}/reinstate`,
  ])('POST /moderation%s redirects to sign-in', async (path) => {
    const response = await submitForm(server, path, {});

    expect(response.headers.get('Location')).toBe('/moderation/sign-in');
  });

  it('a moderator’s app token is not accepted as the cookie', async () => {
    const { accessToken } = await createTestUser(server, { role: 'moderator' });
    const headers = { Cookie: `moderation_session=${accessToken}` };

    expect((await server.request('GET', '/moderation', undefined, headers)).status).toBe(303);
  });
});

describe('a session', () => {
  it('is revoked on the server at sign-out', async () => {
    const moderator = await createModerator(server);

    await moderator.submitForm('/sign-out');

    expect((await moderator.getPage('')).status).toBe(303);
  });

  it('is revoked by a password reset', async () => {
    const moderator = await createModerator(server);
    const { email } = moderator.user;
    await server.request('POST', '/auth/password-reset', { email });
    const code = server.mailer.getLastMail(email)?.text.match(/\d{6}/)?.[0];

    await server.request('POST', '/auth/password-reset/confirm', {
      email,
      code,
      password: 'new-password',
    });

    expect((await moderator.getPage('')).status).toBe(303);
  });

  it.each<[string, Partial<UserRow>]>([
    ['the role is revoked', { role: 'golfer' }],
    ['the moderator is suspended', { suspendedAt: new Date() }],
  ])('ends when %s', async (_description, fields) => {
    const moderator = await createModerator(server);

    await server.db.update(users).set(fields).where(eq(users.id, moderator.user.id));

    expect((await moderator.getPage('')).status).toBe(303);
  });

  it('does not authorize a form on another site', async () => {
    const moderator = await createModerator(server);
    const round = await createPendingRound(await createTestUser(server));
    const fields = await openRecord(moderator, round.id);
    const headers = { Origin: 'https://other.invalid', 'Sec-Fetch-Site': 'cross-site' };

    const response = await moderator.submitForm(`/records/${round.id}/approve`, fields, headers);

    expect(response.status).toBe(403);
  });
});

describe('a page', () => {
  it('has a content security policy that allows no script', async () => {
    const { headers } = await server.request('GET', '/moderation/sign-in');

    expect(headers.get('Content-Security-Policy')).toBe(
      "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
    );
  });

  it('is never cached', async () => {
    const moderator = await createModerator(server);

    expect((await moderator.getPage('/reports')).headers.get('Cache-Control')).toBe('no-store');
  });

  it('is found when its address ends with a slash', async () => {
    const moderator = await createModerator(server);

    expect((await moderator.getPage('/')).headers.get('Location')).toBe('/moderation');
  });
});
