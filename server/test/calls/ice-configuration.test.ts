import { describe, expect, it } from 'vitest';

import { createIceConfiguration } from '../../src/calls/ice-configuration';

const RELAY_SETTINGS = {
  turnUrls: ['turn:relay.invalid:3478'],
  turnSecret: 'relay-secret',
  iceTransportPolicy: 'all' as const,
};

describe('createIceConfiguration', () => {
  const now = new Date('2027-01-10T12:00:00Z');

  it('signs a username that expires in ten minutes', () => {
    const { iceServers } = createIceConfiguration(RELAY_SETTINGS, 'room-caller', now);

    expect(iceServers).toEqual([
      {
        urls: ['turn:relay.invalid:3478'],
        username: '1799583000:room-caller',
        credential: '8BhmtzVzOqZwvTDCQXgZ/cJ7wSA=',
      },
    ]);
  });

  it('lists no server when no relay is configured', () => {
    const settings = { ...RELAY_SETTINGS, turnUrls: undefined, turnSecret: undefined };

    expect(createIceConfiguration(settings, 'room-caller', now).iceServers).toEqual([]);
  });
});
