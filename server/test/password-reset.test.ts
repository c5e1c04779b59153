import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { toRoundChange } from '@niblick/domain';
import { buildPlayedRound } from '@niblick/domain/test/builders';
import { addHours } from 'date-fns';
import { eq, lte } from 'drizzle-orm';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createSession } from '../src/auth/sessions';
import { passwordResets, rateLimits } from '../src/db/schema';
import { getListeningPort } from '../src/http/http-server';
import { createLogger } from '../src/logger';
import { createSmtpMailer } from '../src/mail/smtp-mailer';
import {
  connectSocket,
  createRequestSender,
  createTestEmail,
  createTestUser,
  startTestServer,
  TEST_PASSWORD,
} from './support';
import { syncChanges } from './support/sync';

const NEW_PASSWORD = 'new-password';

const server = await startTestServer();

function requestReset(email: string) {
  return server.request('POST', '/auth/password-reset', { email });
}

function extractCode(mailText = ''): string {
  return /password: (\d{6})\b/.exec(mailText)?.[1] ?? '';
}

async function requestCode(email: string): Promise<string> {
  await requestReset(email);
  return extractCode(server.mailer.getLastMail(email)?.text);
}

function confirmReset(email: string, code: string) {
  return server.request('POST', '/auth/password-reset/confirm', {
    email,
    code,
    password: NEW_PASSWORD,
  });
}

function getWrongCode(code: string): string {
  return code === '000000' ? '111111' : '000000';
}

describe('POST /auth/password-reset', () => {
  it('returns 204 and sends nothing for an unknown email', async () => {
    const email = createTestEmail();

    const response = await requestReset(email);

    expect(response.status).toBe(204);
    expect(server.mailer.getLastMail(email)).toBeUndefined();
  });

  it('returns 429 for a sixth mail in an hour', async () => {
    const { email } = await createTestUser(server);
    await Promise.all(Array.from({ length: 5 }, () => requestReset(email)));

    expect((await requestReset(email)).status).toBe(429);
  });

  it('returns 429 for an eleventh mail in a day', async () => {
    const { email } = await createTestUser(server);
    for (let hour = 0; hour < 2; hour += 1) {
      await Promise.all(Array.from({ length: 5 }, () => requestReset(email)));
      await server.db
        .delete(rateLimits)
        .where(lte(rateLimits.expire, addHours(new Date(), 1).getTime()));
    }

    expect((await requestReset(email)).status).toBe(429);
  });
});

describe('POST /auth/password-reset/confirm', () => {
  it.each([
    { password: NEW_PASSWORD, expectedStatus: 200 },
    { password: TEST_PASSWORD, expectedStatus: 401 },
  ])(
    'makes a sign-in with $password return $expectedStatus',
    async ({ password, expectedStatus }) => {
      const { email } = await createTestUser(server);
      await confirmReset(email, await requestCode(email));

      const response = await server.request('POST', '/auth/signin', { email, password });

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('keeps the rounds, friend ID and points', async () => {
    const user = await createTestUser(server, { points: 120 });
    const round = toRoundChange(buildPlayedRound());
    await syncChanges(user, [round]);

    const response = await confirmReset(user.email, await requestCode(user.email));

    expect(response.body.profile).toMatchObject({
      id: user.id,
      friendId: user.friendId,
      points: 120,
    });
    const request = createRequestSender(server.url, response.body.accessToken);
    expect((await syncChanges({ request })).changes).toEqual([round]);
  });

  it.each([
    ['GET', '/me', undefined],
    ['POST', '/sync', { cursor: 0, changes: [] }],
  ])('revokes an earlier access token on %s %s', async (method, path, body) => {
    const user = await createTestUser(server);

    await confirmReset(user.email, await requestCode(user.email));

    expect((await user.request(method, path, body)).status).toBe(401);
  });

  it('closes an open socket', async () => {
    const user = await createTestUser(server);
    const socket = await connectSocket(server, user);

    await confirmReset(user.email, await requestCode(user.email));

    expect(await socket.closed).toBe(4403);
  });

  it('gives a suspended account no session', async () => {
    const { email } = await createTestUser(server, { suspendedAt: new Date() });

    const response = await confirmReset(email, await requestCode(email));

    expect(response).toMatchObject({ status: 403, body: { error: { code: 'account_suspended' } } });
  });

  it('lets a suspended user delete the account with the new password', async () => {
    const { email } = await createTestUser(server, { suspendedAt: new Date() });
    await confirmReset(email, await requestCode(email));
    const credentials = { email, password: NEW_PASSWORD };

    expect((await server.request('POST', '/auth/delete-account', credentials)).status).toBe(200);
  });

  it('revokes every earlier refresh token', async () => {
    const { email, refreshToken } = await createTestUser(server);

    await confirmReset(email, await requestCode(email));

    expect((await server.request('POST', '/auth/refresh', { refreshToken })).status).toBe(401);
  });

  it('gives no session to a sign-in that verified the old password just before', async () => {
    const verifiedUser = await createTestUser(server);

    await confirmReset(verifiedUser.email, await requestCode(verifiedUser.email));

    await expect(createSession(server.pool, verifiedUser)).rejects.toMatchObject({ status: 401 });
  });

  it('accepts a code typed with spaces', async () => {
    const { email } = await createTestUser(server);
    const code = await requestCode(email);

    expect((await confirmReset(email, ` ${code.slice(0, 3)} ${code.slice(3)}`)).status).toBe(200);
  });

  it('returns 400 for a wrong code', async () => {
    const { email } = await createTestUser(server);

    const response = await confirmReset(email, getWrongCode(await requestCode(email)));

    expect(response.status).toBe(400);
    expect(response.body.error.code).toBe('invalid_reset_code');
  });

  it('accepts a code once, also from parallel requests', async () => {
    const { email } = await createTestUser(server);
    const code = await requestCode(email);

    const responses = await Promise.all([confirmReset(email, code), confirmReset(email, code)]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 400]);
  });

  it.each([
    { wrongCount: 4, expectedStatus: 200 },
    { wrongCount: 5, expectedStatus: 400 },
  ])('returns $expectedStatus for the code after $wrongCount wrong ones', async (testCase) => {
    const { email } = await createTestUser(server);
    const code = await requestCode(email);
    for (let attempt = 0; attempt < testCase.wrongCount; attempt += 1) {
      await confirmReset(email, getWrongCode(code));
    }

    expect((await confirmReset(email, code)).status).toBe(testCase.expectedStatus);
  });

  it('refuses an expired code', async () => {
    const user = await createTestUser(server);
    const code = await requestCode(user.email);
    await server.db
      .update(passwordResets)
      .set({ expiresAt: new Date(0) })
      .where(eq(passwordResets.userId, user.id));

    expect((await confirmReset(user.email, code)).status).toBe(400);
  });
});

describe('password reset over SMTP', () => {
  /** Starts an SMTP server on loopback, and an API instance that sends through it. */
  async function startSmtpInstance(options: SMTPServerOptions) {
    const smtp = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      ...options,
    });
    const listener = smtp.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    onTestFinished(() => smtp.close());
    const smtpUrl = `smtp://127.0.0.1:${getListeningPort(listener)}`;
    const mailer = createSmtpMailer({ smtpUrl, mailFrom: 'Niblick <no-reply@niblick.test>' });
    const logLines: string[] = [];
    const logger = createLogger('error', { write: (line) => logLines.push(line) });
    const { request } = await startTestServer(server.settings, { mailer, logger });
    return { request, logLines };
  }

  it('delivers a working code to the address of the account', async () => {
    const { email } = await createTestUser(server);
    const messagesByRecipient = new Map<string | undefined, string>();
    const instance = await startSmtpInstance({
      async onData(stream, session, done) {
        messagesByRecipient.set(session.envelope.rcptTo[0]?.address, await text(stream));
        done();
      },
    });

    await instance.request('POST', '/auth/password-reset', { email });

    const code = extractCode(messagesByRecipient.get(email));
    expect((await confirmReset(email, code)).status).toBe(200);
  });

  it('logs a refusal without the address of the account', async () => {
    const { email } = await createTestUser(server);
    const instance = await startSmtpInstance({
      onRcptTo: ({ address }, _session, done) => done(new Error(`<${address}> is unknown`)),
    });

    await instance.request('POST', '/auth/password-reset', { email });

    expect(instance.logLines.join()).toContain('is unknown');
    expect(instance.logLines.join()).not.toContain(email);
  });

  it('returns 503 when the SMTP server refuses the mail', async () => {
    const { email } = await createTestUser(server);
    const instance = await startSmtpInstance({
      onMailFrom: (_address, _session, done) => done(new Error('Sender refused')),
    });

    const response = await instance.request('POST', '/auth/password-reset', { email });

    expect(response).toMatchObject({ status: 503, body: { error: { code: 'unavailable' } } });
  });
});
