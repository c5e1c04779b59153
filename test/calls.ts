import type { ServerEventOf } from '@niblick/domain';

import { MUTUAL_PROFILE } from '@/test/social';

export const CALL_ID = '00000000-0000-4000-8000-00000000ca11';

export const RING_EVENT: ServerEventOf<'call:ring'> = {
  type: 'call:ring',
  callId: CALL_ID,
  caller: MUTUAL_PROFILE,
  topic: null,
};

export const ACCEPT_EVENT: ServerEventOf<'call:accept'> = {
  type: 'call:accept',
  callId: CALL_ID,
  iceConfiguration: { iceServers: [], iceTransportPolicy: 'all' },
};

export const HANG_UP_EVENT = { type: 'call:end', callId: CALL_ID, reason: 'hung_up' } as const;
