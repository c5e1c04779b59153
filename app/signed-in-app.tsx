import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { StackNavigator } from '@/app/navigation/stack-navigator';
import { ThemedNavigationContainer } from '@/app/navigation/themed-navigation-container';
import { SocialEventListener } from '@/components/social/social-event-listener';
import type { Session } from '@/lib/auth/session';
import { SessionContext } from '@/lib/auth/session-context';
import { CallProvider } from '@/lib/calls/call-context';
import { GuidePlayerProvider } from '@/lib/guides/player-context';
import { RealtimeProvider } from '@/lib/realtime/realtime-context';

export function SignedInApp({ session }: { session: Session }): ReactElement {
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>
        <RealtimeProvider>
          <CallProvider>
            <SocialEventListener />
            <GuidePlayerProvider>
              <ThemedNavigationContainer>
                <StackNavigator />
              </ThemedNavigationContainer>
            </GuidePlayerProvider>
          </CallProvider>
        </RealtimeProvider>
      </QueryClientProvider>
    </SessionContext>
  );
}
