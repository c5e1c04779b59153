import { describe, expect, it } from 'vitest';

import { DEV_ENVIRONMENT } from '../../dev/settings';
import { readSettings } from '../src/settings';

describe('readSettings', () => {
  it.each(['DATABASE_URL', 'TOKEN_SECRET', 'SMTP_URL', 'MAIL_FROM'])(
    'names %s when the environment is empty',
    (name) => {
      expect(() => readSettings({})).toThrow(`${name} is not set`);
    },
  );

  it.each([
    [{ TOKEN_SECRET: 'short' }, 'TOKEN_SECRET: must have at least 32 characters'],
    [{ DATABASE_URL: 'localhost' }, 'DATABASE_URL: must start with postgres://'],
    [{ SMTP_URL: 'mail.example.com' }, 'SMTP_URL: must start with smtp:// or smtps://'],
    [{ TURN_URLS: 'relay.invalid' }, 'TURN_URLS: must be comma-separated turn: or turns: URLs'],
    [{ TURN_URLS: 'turn:relay.invalid' }, 'TURN_SECRET is not set'],
    [{ ICE_TRANSPORT_POLICY: 'relay' }, 'TURN_URLS is not set'],
    [{ PORT: 'http' }, 'PORT: '],
  ])('explains the invalid value in %o', (overrides, expectedMessage) => {
    expect(() => readSettings({ ...DEV_ENVIRONMENT, ...overrides })).toThrow(expectedMessage);
  });

  it('uses the default for an empty variable', () => {
    expect(readSettings({ ...DEV_ENVIRONMENT, PORT: '' }).port).toBe(4000);
  });

  it('trusts no proxy by default', () => {
    expect(readSettings(DEV_ENVIRONMENT).trustedProxyCount).toBe(0);
  });
});
