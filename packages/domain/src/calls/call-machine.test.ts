import { describe, expect, it } from 'vitest';
import { reduceCall } from './call-machine';
import type { Call, CallInput, CallPhase, CallRole } from './call-state';

const NOW = 5000;
const ROBIN = { id: 'robin', displayName: 'Robin', friendId: 'RBN42ABC', avatarUrl: null };
const SAM = { ...ROBIN, id: 'sam', displayName: 'Sam' };
const START = { type: 'start', callId: 'call', peer: ROBIN, topic: null, isOnline: true } as const;
const RING = { type: 'call:ring', callId: 'other-call', caller: ROBIN, topic: null } as const;
const SERVER_ACCEPT: CallInput = {
  type: 'call:accept',
  callId: 'call',
  iceConfiguration: { iceServers: [], iceTransportPolicy: 'all' },
};

function applyInput(
  role: CallRole,
  phase: CallPhase,
  input: CallInput,
  overrides: Partial<Call> = {},
) {
  const { call, effects } = reduceCall(
    { id: 'call', role, phase, peer: ROBIN, topic: null, ...overrides },
    input,
    NOW,
  );
  const sentEvents = effects.flatMap((effect) => (effect.type === 'send' ? [effect.event] : []));
  return { call, effects, sentEvents };
}

describe('an outgoing call', () => {
  it('opens the camera without a prompt before it rings', () => {
    expect(reduceCall(null, START, NOW).effects).toEqual([
      { type: 'open_media', shouldPrompt: false },
    ]);
  });

  it('ends at once when the device is offline', () => {
    const transition = reduceCall(null, { ...START, isOnline: false }, NOW);

    expect(transition).toMatchObject({ call: { endReason: 'offline' }, effects: [] });
  });

  it('prompts once the user has read the explanation', () => {
    const { effects } = applyInput('caller', 'permission_required', {
      type: 'request_permissions',
    });

    expect(effects).toEqual([{ type: 'open_media', shouldPrompt: true }]);
  });

  it('rings once the camera is open', () => {
    const { sentEvents } = applyInput('caller', 'preparing', { type: 'media_opened' });

    expect(sentEvents).toEqual([
      { type: 'call:ring', callId: 'call', calleeId: 'robin', topic: null },
    ]);
  });

  it('ends as offline when the ring cannot be sent', () => {
    expect(applyInput('caller', 'outgoing', { type: 'send_failed' }).call?.endReason).toBe(
      'offline',
    );
  });

  it('keeps the message of a refusal', () => {
    const error = {
      type: 'error',
      eventType: 'call:ring',
      code: 'conflict',
      message: 'No.',
    } as const;

    expect(applyInput('caller', 'outgoing', error).call).toMatchObject({
      endReason: 'refused',
      refusalMessage: 'No.',
    });
  });

  it.each(['declined', 'busy', 'missed'] as const)(
    'ends as %s when the server says so',
    (reason) => {
      const { call } = applyInput('caller', 'outgoing', {
        type: 'call:end',
        callId: 'call',
        reason,
      });

      expect(call).toMatchObject({ phase: 'ended', endReason: reason, endedAt: 5000 });
    },
  );

  it('ignores the end of another call', () => {
    const end = { type: 'call:end', callId: 'other-call', reason: 'busy' } as const;

    expect(applyInput('caller', 'outgoing', end).call?.phase).toBe('outgoing');
  });

  it('negotiates when the callee accepts', () => {
    expect(applyInput('caller', 'outgoing', SERVER_ACCEPT)).toMatchObject({
      call: { phase: 'connecting' },
      effects: [{ type: 'negotiate', role: 'caller' }],
    });
  });
});

describe('an incoming call', () => {
  it('rings without opening the camera', () => {
    expect(reduceCall(null, RING, NOW)).toMatchObject({ call: { phase: 'incoming' }, effects: [] });
  });

  it('does not connect until this device accepts', () => {
    expect(applyInput('callee', 'incoming', SERVER_ACCEPT)).toMatchObject({
      call: { phase: 'incoming' },
      effects: [],
    });
  });

  it('accepts once the camera is open', () => {
    const { sentEvents } = applyInput('callee', 'preparing', { type: 'media_opened' });

    expect(sentEvents).toEqual([{ type: 'call:accept', callId: 'call' }]);
  });

  it('tells the caller when the camera does not open', () => {
    const { sentEvents } = applyInput('callee', 'preparing', { type: 'media_unavailable' });

    expect(sentEvents).toEqual([{ type: 'call:end', callId: 'call', reason: 'failed' }]);
  });

  it.each<CallInput>([
    { type: 'call:end', callId: 'call', reason: 'hung_up' },
    { type: 'call:answered', callId: 'call' },
    { type: 'socket_closed' },
    { type: 'timeout' },
  ])('stops ringing after $type', (input) => {
    expect(applyInput('callee', 'incoming', input)).toMatchObject({ call: null, effects: [] });
  });

  it('closes without hanging up when another device answered first', () => {
    const transition = applyInput('callee', 'accepting', { type: 'call:answered', callId: 'call' });

    expect(transition).toMatchObject({ call: null, effects: [] });
  });

  it('continues on the device that answered', () => {
    const { call } = applyInput('callee', 'connecting', { type: 'call:answered', callId: 'call' });

    expect(call?.phase).toBe('connecting');
  });

  it('shows as missed when it ends during the permission explanation', () => {
    const end = { type: 'call:end', callId: 'call', reason: 'hung_up' } as const;

    expect(applyInput('callee', 'permission_required', end).call?.endReason).toBe('missed');
  });
});

describe('a ring during another call', () => {
  it('is answered when it comes from the user being called', () => {
    expect(applyInput('caller', 'outgoing', RING).sentEvents).toEqual([
      { type: 'call:end', callId: 'call', reason: 'hung_up' },
      { type: 'call:accept', callId: 'other-call' },
    ]);
  });

  it.each(['outgoing', 'active'] as const)('from a third user is ignored while %s', (phase) => {
    expect(applyInput('caller', phase, { ...RING, caller: SAM }).call?.id).toBe('call');
  });

  it.each(['permission_required', 'ended'] as const)('replaces a call that is %s', (phase) => {
    expect(applyInput('caller', phase, RING).call).toMatchObject({
      id: 'other-call',
      phase: 'incoming',
    });
  });

  it('is ignored when it repeats the current call', () => {
    expect(applyInput('callee', 'preparing', { ...RING, callId: 'call' }).call?.phase).toBe(
      'preparing',
    );
  });
});

describe('an accepted call', () => {
  it('starts its timer when the media connects', () => {
    const { call } = applyInput('caller', 'connecting', { type: 'peer_connected' });

    expect(call).toMatchObject({ phase: 'active', connectedAt: 5000 });
  });

  it('requests an ICE restart when the media stops', () => {
    expect(applyInput('callee', 'active', { type: 'peer_disconnected' })).toMatchObject({
      call: { phase: 'reconnecting' },
      sentEvents: [{ type: 'call:resume', callId: 'call' }],
    });
  });

  it('keeps its timer after reconnecting', () => {
    const { call } = applyInput(
      'caller',
      'reconnecting',
      { type: 'peer_connected' },
      { connectedAt: 1000 },
    );

    expect(call).toMatchObject({ phase: 'active', connectedAt: 1000 });
  });

  it('stays active while its socket is closed', () => {
    expect(applyInput('callee', 'active', { type: 'socket_closed' }).call?.phase).toBe('active');
  });

  it('resumes on a new socket', () => {
    const { sentEvents } = applyInput('callee', 'active', {
      type: 'connection:ready',
      connectionId: 'socket',
    });

    expect(sentEvents).toEqual([{ type: 'call:resume', callId: 'call' }]);
  });

  it('fails when the server no longer knows it', () => {
    const error = {
      type: 'error',
      eventType: 'call:resume',
      code: 'not_found',
      message: '',
    } as const;

    expect(applyInput('caller', 'active', error).call?.endReason).toBe('failed');
  });

  it.each(['timeout', 'negotiation_failed'] as const)('fails on both sides after %s', (type) => {
    expect(applyInput('caller', 'connecting', { type })).toMatchObject({
      call: { endReason: 'failed' },
      sentEvents: [{ type: 'call:end', reason: 'failed' }],
    });
  });
});

describe('leaving', () => {
  it.each([
    ['callee', 'incoming', 'declined'],
    ['callee', 'permission_denied', 'declined'],
    ['callee', 'accepting', 'hung_up'],
    ['caller', 'outgoing', 'hung_up'],
    ['caller', 'active', 'hung_up'],
  ] as const)('as the %s while %s sends %s', (role, phase, reason) => {
    expect(applyInput(role, phase, { type: 'leave' })).toMatchObject({
      call: null,
      sentEvents: [{ type: 'call:end', callId: 'call', reason }],
    });
  });

  it.each(['preparing', 'ended'] as const)('as the caller while %s sends nothing', (phase) => {
    expect(applyInput('caller', phase, { type: 'leave' })).toMatchObject({
      call: null,
      effects: [],
    });
  });
});
