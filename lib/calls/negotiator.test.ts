import { Negotiator } from '@/lib/calls/negotiator';
import { createFakePeerConnection } from '@/test/fake-webrtc';

const CANDIDATE_SIGNAL = { type: 'candidate', candidate: { candidate: 'candidate:1' } } as const;

function createNegotiator() {
  const connection = createFakePeerConnection();
  const sendSignal = jest.fn();
  return { connection, sendSignal, negotiator: new Negotiator(connection, sendSignal) };
}

it('restarts ICE with every offer but the first', async () => {
  const { connection, negotiator } = createNegotiator();

  await negotiator.sendOffer();
  await negotiator.sendOffer();

  expect(connection.createOffer.mock.calls).toEqual([
    [{ iceRestart: false }],
    [{ iceRestart: true }],
  ]);
});

it('answers an offer with its number', async () => {
  const { sendSignal, negotiator } = createNegotiator();

  await negotiator.applySignal({ type: 'offer', offerNumber: 3, sdp: 'remote offer' });

  expect(sendSignal).toHaveBeenCalledWith({ type: 'answer', offerNumber: 3, sdp: 'local answer' });
});

it('applies only the answer to its newest offer', async () => {
  const { connection, negotiator } = createNegotiator();
  await negotiator.sendOffer();
  await negotiator.sendOffer();

  await negotiator.applySignal({ type: 'answer', offerNumber: 1, sdp: 'stale' });
  await negotiator.applySignal({ type: 'answer', offerNumber: 2, sdp: 'current' });

  expect(connection.setRemoteDescription.mock.calls).toEqual([
    [{ type: 'answer', sdp: 'current' }],
  ]);
});

it('adds a candidate only after the offer before it is applied', async () => {
  const { connection, negotiator } = createNegotiator();
  const steps: string[] = [];
  connection.setLocalDescription.mockImplementation(async () => steps.push('description'));
  connection.addIceCandidate.mockImplementation(async () => steps.push('candidate'));

  void negotiator.applySignal({ type: 'offer', offerNumber: 1, sdp: 'remote offer' });
  await negotiator.applySignal(CANDIDATE_SIGNAL);

  expect(steps).toEqual(['description', 'candidate']);
});

it('tolerates a rejected candidate', async () => {
  const { connection, negotiator } = createNegotiator();
  connection.addIceCandidate.mockRejectedValue(new Error('unknown ufrag'));

  await expect(negotiator.applySignal(CANDIDATE_SIGNAL)).resolves.toBeUndefined();
});
