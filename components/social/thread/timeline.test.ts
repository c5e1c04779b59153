import { buildTimeline } from '@/components/social/thread/timeline';
import { buildMessage, THREAD_ID } from '@/test/social';

function buildMessageAt(localDateTime: string) {
  return buildMessage({ sentAt: new Date(localDateTime).toISOString() });
}

it('starts a new day at local midnight', () => {
  const messages = ['2026-06-02T00:02', '2026-06-02T00:01', '2026-06-01T23:59'].map(buildMessageAt);

  expect(buildTimeline(messages, [])).toMatchObject([
    { isFirstOfDay: false },
    { isFirstOfDay: true },
    { isFirstOfDay: true },
  ]);
});

it('ends a group after a gap of five minutes', () => {
  const messages = ['2026-06-01T09:09', '2026-06-01T09:04', '2026-06-01T09:00'].map(buildMessageAt);

  expect(buildTimeline(messages, [])).toMatchObject([
    { isLastOfGroup: true },
    { isLastOfGroup: true },
    { isLastOfGroup: false },
  ]);
});

it('ends a group when the sender changes', () => {
  const messages = [buildMessage({ senderId: 'alex' }), buildMessage({ senderId: 'robin' })];

  expect(buildTimeline(messages, [])[1]).toMatchObject({ isLastOfGroup: true });
});

it('puts the unsent messages first, newest first', () => {
  const timeline = buildTimeline(
    [buildMessage({ id: 'sent' })],
    [
      { id: 'older', threadId: THREAD_ID, text: 'A', status: 'failed' },
      { id: 'newer', threadId: THREAD_ID, text: 'B', status: 'queued' },
    ],
  );

  expect(timeline.map(({ message }) => message.id)).toEqual(['newer', 'older', 'sent']);
});

it('omits an unsent message that the server has stored', () => {
  const timeline = buildTimeline(
    [buildMessage({ id: 'same' })],
    [{ id: 'same', threadId: THREAD_ID, text: 'A', status: 'queued' }],
  );

  expect(timeline).toMatchObject([{ type: 'sent' }]);
});
