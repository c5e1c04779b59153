import type { ServerEvent } from '@niblick/domain';

import type { Session } from '@/lib/auth/session';
import {
  addCachedMessage,
  hideCachedMessage,
  markCachedMessagesRead,
} from '@/lib/data/message-cache';
import { OWN_PROFILE_QUERY_KEY } from '@/lib/data/profile-cache';
import { refetchSocialQueries, SOCIAL_KEYS } from '@/lib/data/social-cache';
import { fetchSocialProfile } from '@/lib/data/social-profiles';

/** Brings the session's cached data up to date with `event`. */
export function applyServerEvent(session: Session, event: ServerEvent): void {
  const { queryClient, sync } = session;
  switch (event.type) {
    // The server does not replay events, so whatever was missed is fetched over HTTP.
    case 'connection:ready':
    case 'connection:resync':
      void refetchSocialQueries(queryClient);
      void queryClient.invalidateQueries({ queryKey: OWN_PROFILE_QUERY_KEY });
      void sync.syncNow();
      break;
    case 'message:new':
      addCachedMessage(queryClient, event.message);
      break;
    case 'message:read':
      markCachedMessagesRead(queryClient, event);
      break;
    case 'message:hidden':
      hideCachedMessage(queryClient, event);
      break;
    case 'relationship:changed':
      // The event does not reveal a block. The profile's 404 does, here or when it is next opened.
      fetchSocialProfile(session, event.profileId).catch(() => undefined);
      void refetchSocialQueries(queryClient);
      break;
    case 'board:changed':
      void refetchSocialQueries(queryClient, [...SOCIAL_KEYS.posts, event.record.id]);
      void refetchSocialQueries(queryClient, SOCIAL_KEYS.feeds);
      break;
    case 'sync:required':
      void sync.syncNow();
      void refetchSocialQueries(queryClient, SOCIAL_KEYS.feeds);
      break;
    case 'profile:changed':
      void queryClient.invalidateQueries({ queryKey: OWN_PROFILE_QUERY_KEY });
      void refetchSocialQueries(queryClient);
      break;
  }
}
