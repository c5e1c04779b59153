import type { RecordType, SharedRecordKey } from '@niblick/domain';
import {
  createNavigationContainerRef,
  type NavigatorScreenParams,
  useNavigation,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabParamList = {
  Home: undefined;
  Log: { recordType?: RecordType } | undefined;
  Stats: undefined;
  Guides: undefined;
  Social: undefined;
};

/** The values that a new practice session starts with. */
type PracticePreset = { issueId?: string; minutes?: number; balls?: number; notes?: string };

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `date` is a `YYYY-MM-DD` date. */
  RoundForm: { mode: 'book' | 'play' | 'past'; date?: string } | { mode: 'edit'; roundId: string };
  RoundDetail: { roundId: string };
  Scorecard: { roundId: string; holeNumber?: number };
  Recap: { roundId: string };
  Calendar: undefined;
  PracticeForm: { sessionId?: string; preset?: PracticePreset };
  PracticeDetail: { sessionId: string };
  ClubForm: { clubId?: string };
  ClubDetail: { clubId: string };
  IssueForm: { issueId?: string };
  IssueDetail: { issueId: string };
  /** `issueId` is the issue that the guide was opened from. */
  Guide: { guideId: string; issueId?: string };
  Handicap: undefined;
  Settings: undefined;
  DeleteAccount: undefined;
  BlockedProfiles: undefined;
  ProfileSearch: undefined;
  Profile: { profileId: string };
  Thread: { threadId: string };
  SharedRecord: SharedRecordKey;
  Call: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

/** For code outside the navigator, such as a tapped notification. */
export const navigationRef = createNavigationContainerRef<StackParamList>();

export function useStackNavigation(): NativeStackNavigationProp<StackParamList> {
  return useNavigation<NativeStackNavigationProp<StackParamList>>();
}
