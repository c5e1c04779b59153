import { createHmac } from 'node:crypto';

import type { IceConfiguration } from '@niblick/domain';

import type { Settings } from '../settings';

/** coturn checks the expiry only when it creates an allocation, so a call can last longer. */
const TURN_CREDENTIAL_TTL_SECONDS = 600;

type RelaySettings = Pick<Settings, 'turnUrls' | 'turnSecret' | 'iceTransportPolicy'>;

/** Returns a configuration with credentials for `subject` in coturn's `use-auth-secret` format. */
export function createIceConfiguration(
  { turnUrls, turnSecret, iceTransportPolicy }: RelaySettings,
  subject: string,
  now: Date,
): IceConfiguration {
  if (turnUrls === undefined || turnSecret === undefined) {
    return { iceServers: [], iceTransportPolicy };
  }
  const expiresAtSeconds = Math.floor(now.getTime() / 1000) + TURN_CREDENTIAL_TTL_SECONDS;
  const username = `${expiresAtSeconds}:${subject}`;
  const credential = createHmac('sha1', turnSecret).update(username).digest('base64');
  return { iceServers: [{ urls: turnUrls, username, credential }], iceTransportPolicy };
}
