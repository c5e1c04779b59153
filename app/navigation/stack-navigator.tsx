import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { GuideScreen } from '@/app/guides/guide-screen';
import { CalendarScreen } from '@/app/log/calendar-screen';
import { ClubDetailScreen } from '@/app/log/club-detail-screen';
import { ClubFormScreen } from '@/app/log/club-form-screen';
import { IssueDetailScreen } from '@/app/log/issue-detail-screen';
import { IssueFormScreen } from '@/app/log/issue-form-screen';
import { PracticeDetailScreen } from '@/app/log/practice-detail-screen';
import { PracticeFormScreen } from '@/app/log/practice-form-screen';
import { CallScreen } from '@/app/calls/call-screen';
import { useCallRoute } from '@/app/calls/use-call-route';
import { TabNavigator } from '@/app/navigation/tab-navigator';
import { RecapScreen } from '@/app/rounds/recap-screen';
import { RoundDetailScreen } from '@/app/rounds/round-detail-screen';
import { RoundFormScreen } from '@/app/rounds/round-form-screen';
import { ScorecardScreen } from '@/app/rounds/scorecard-screen';
import { BlockedProfilesScreen } from '@/app/social/blocked-profiles-screen';
import { ProfileScreen } from '@/app/social/profile-screen';
import { ProfileSearchScreen } from '@/app/social/profile-search-screen';
import { SharedRecordScreen } from '@/app/social/shared-record-screen';
import { ThreadScreen } from '@/app/social/thread-screen';
import { HandicapScreen } from '@/app/stats/handicap-screen';
import { DeleteAccountScreen } from '@/app/settings/delete-account-screen';
import { SettingsScreen } from '@/app/settings/settings-screen';
import { PlayerHost } from '@/components/guides/player/player-host';
import type { StackParamList } from '@/lib/navigation/routes';
import { BackgroundPause, ScreenActivity } from '@/lib/navigation/screen-activity';

const Stack = createNativeStackNavigator<StackParamList>();

/** Every screen is a card: a native iOS modal would cover the toast and the mini player. */
export function StackNavigator(): ReactElement {
  const hasCall = useCallRoute();

  return (
    <Stack.Navigator
      layout={({ state, children }) => (
        // Each tap on the scorecard is a write, which must not recompute the screens under it.
        <BackgroundPause isPaused={state.routes[state.index]?.name === 'Scorecard'}>
          <PlayerHost state={state}>{children}</PlayerHost>
        </BackgroundPause>
      )}
      screenLayout={({ children }) => <ScreenActivity>{children}</ScreenActivity>}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="RoundDetail" component={RoundDetailScreen} />
      <Stack.Screen name="Calendar" component={CalendarScreen} />
      <Stack.Screen name="ClubDetail" component={ClubDetailScreen} />
      <Stack.Screen name="IssueDetail" component={IssueDetailScreen} />
      <Stack.Screen name="PracticeDetail" component={PracticeDetailScreen} />
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
        <Stack.Screen name="RoundForm" component={RoundFormScreen} />
        <Stack.Screen name="ClubForm" component={ClubFormScreen} />
        <Stack.Screen name="IssueForm" component={IssueFormScreen} />
        <Stack.Screen name="PracticeForm" component={PracticeFormScreen} />
      </Stack.Group>
      {/* A swipe to the right selects the previous hole, so it must not also go back. */}
      <Stack.Screen
        name="Scorecard"
        component={ScorecardScreen}
        options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
      />
      <Stack.Screen name="Recap" component={RecapScreen} />
      {/* From iOS 26 a swipe anywhere goes back, which competes with the seek bar. */}
      <Stack.Screen
        name="Guide"
        component={GuideScreen}
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="Handicap" component={HandicapScreen} />
      <Stack.Screen name="BlockedProfiles" component={BlockedProfilesScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="ProfileSearch" component={ProfileSearchScreen} />
      <Stack.Screen name="SharedRecord" component={SharedRecordScreen} />
      <Stack.Screen name="Thread" component={ThreadScreen} />
      {hasCall && (
        <Stack.Screen
          name="Call"
          component={CallScreen}
          options={{ animation: 'fade', gestureEnabled: false }}
        />
      )}
    </Stack.Navigator>
  );
}
