import { MAX_ACTIVE_CLUB_COUNT } from '@niblick/domain';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Notice } from '@/components/ui/notice';

type ClubLimitNoticeProps = { activeClubCount: number; style?: StyleProp<ViewStyle> };

/** Warns when `activeClubCount` is above the limit, and renders nothing otherwise. */
export function ClubLimitNotice({
  activeClubCount,
  style,
}: ClubLimitNoticeProps): ReactElement | null {
  if (activeClubCount <= MAX_ACTIVE_CLUB_COUNT) {
    return null;
  }
  return (
    <Notice
      tone="highlight"
      icon="triangle-alert"
      message={`That makes ${activeClubCount} clubs in your bag. The Rules of Golf allow ${MAX_ACTIVE_CLUB_COUNT} in a round.`}
      style={style}
    />
  );
}
