import type { NotificationLink, ServerEventOf } from '@niblick/domain';

import { navigationRef } from '@/lib/navigation/routes';
import { showToast } from '@/lib/toast';

function isThreadOpen(threadId: string): boolean {
  const route = navigationRef.getCurrentRoute();
  return route?.name === 'Thread' && route.params.threadId === threadId;
}

function openLink({ type, id }: NotificationLink): void {
  switch (type) {
    case 'thread':
      return navigationRef.navigate('Thread', { threadId: id });
    case 'profile':
      return navigationRef.navigate('Profile', { profileId: id });
    case 'round':
      return navigationRef.navigate('RoundDetail', { roundId: id });
    case 'practice':
      return navigationRef.navigate('PracticeDetail', { sessionId: id });
  }
}

/** Shows a push as a toast that opens its link, unless it is about the thread on screen. */
export function showNotification({ title, body, link }: ServerEventOf<'notification'>): void {
  if (link?.type === 'thread' && isThreadOpen(link.id)) return;
  // The linked screen would cover a call and its controls.
  const canOpenLink = link !== undefined && navigationRef.getCurrentRoute()?.name !== 'Call';
  showToast(body, { title, onPress: canOpenLink ? () => openLink(link) : undefined });
}
