import fc from 'fast-check';
import { expect, it } from 'vitest';

import { startTestServer } from '../support';
import { createActiveCall, OFFER } from './support';

const server = await startTestServer();

const idArbitrary = fc.oneof(fc.uuid(), fc.jsonValue());
const signalArbitrary = fc.record({
  type: fc.constantFrom('offer', 'answer', 'candidate', 'tracks'),
  offerNumber: fc.oneof(fc.integer(), fc.jsonValue()),
  sdp: fc.oneof(fc.string({ unit: 'binary' }), fc.jsonValue()),
  candidate: fc.jsonValue(),
});
const fieldsArbitrary = fc.record(
  {
    callId: idArbitrary,
    calleeId: idArbitrary,
    topic: fc.oneof(fc.record({ type: fc.constant('round'), id: idArbitrary }), fc.jsonValue()),
    reason: fc.oneof(fc.constantFrom('hung_up', 'missed'), fc.jsonValue()),
    signal: fc.oneof(signalArbitrary, fc.jsonValue()),
  },
  { requiredKeys: [] },
);

it.each(['call:ring', 'call:accept', 'call:resume', 'call:end', 'call:signal'])(
  'answers a %s that has generated fields with a client error',
  async (type) => {
    const { alexSocket } = await createActiveCall(server);

    await fc.assert(
      fc.asyncProperty(fieldsArbitrary, async (fields) => {
        alexSocket.webSocket.send(JSON.stringify({ ...fields, type }));

        expect((await alexSocket.waitForEvent('error')).code).toBeOneOf([
          'invalid_request',
          'not_found',
        ]);
      }),
      { seed: 5 },
    );
  },
);

it.each([
  ['an oversized SDP', { type: 'call:signal', signal: { ...OFFER, sdp: 'a'.repeat(70_000) } }],
  ['an unknown signal', { type: 'call:signal', signal: { type: 'rollback' } }],
  ['an end reason that only the server gives', { type: 'call:end', reason: 'busy' }],
])('refuses %s from a participant', async (_description, event) => {
  const { alexSocket, callId } = await createActiveCall(server);

  alexSocket.webSocket.send(JSON.stringify({ ...event, callId }));

  expect((await alexSocket.waitForEvent('error')).code).toBe('invalid_request');
});
