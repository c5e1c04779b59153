import { INITIAL_PUBLICATION, type ReviewStatus } from '@niblick/domain';

import { getPublishStatus } from '@/components/social/publish/publish-status';

const SYNCED = { isOffline: false, hasUnsyncedChange: false };
const EDITED_OFFLINE = { isOffline: true, hasUnsyncedChange: true };

type Case = [publish: boolean, reviewStatus: ReviewStatus, expectedText: string];

it('returns null for a record that was never published', () => {
  expect(getPublishStatus(INITIAL_PUBLICATION, EDITED_OFFLINE)).toBeNull();
});

it.each<Case>([
  [true, 'none', 'Sending it for review'],
  [true, 'pending', 'Waiting for review'],
  [true, 'approved', 'Published'],
  [true, 'rejected', 'Not approved: Rude course name'],
  [false, 'approved', 'Hiding it'],
])('online, with publish %s and status %s, says "%s"', (publish, reviewStatus, expectedText) => {
  const record = {
    ...INITIAL_PUBLICATION,
    publish,
    reviewStatus,
    reviewReason: 'Rude course name',
  };

  expect(getPublishStatus(record, SYNCED)?.message).toContain(expectedText);
});

it.each<Case>([
  [true, 'none', 'sent for review when you reconnect'],
  [true, 'approved', 'goes for review when you reconnect'],
  [false, 'pending', 'hidden as soon as you reconnect'],
  [false, 'approved', 'hidden as soon as you reconnect'],
])('offline, with publish %s and status %s, says "%s"', (publish, reviewStatus, expectedText) => {
  const record = { ...INITIAL_PUBLICATION, publish, reviewStatus };

  expect(getPublishStatus(record, EDITED_OFFLINE)?.message).toContain(expectedText);
});
