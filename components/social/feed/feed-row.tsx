import {
  calculateRoundTotals,
  type SharedPractice,
  type SharedRecord,
  type SharedRound,
} from '@niblick/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HoleBars } from '@/components/social/feed/hole-bars';
import { ProfileAvatar } from '@/components/social/profile/profile-avatar';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { SIZE, SPACING } from '@/constants/theme';
import { formatRecordDate } from '@/lib/format/dates';
import { formatScoreToPar } from '@/lib/format/hole';
import { formatCount, joinDetails } from '@/lib/format/text';
import { useStackNavigation } from '@/lib/navigation/routes';
import { createThemedStyles } from '@/lib/theme';

const SKELETON_ROW_COUNT = 3;

type FeedRowProps = { record: SharedRecord; showsOwner?: boolean };

export function FeedRow({ record, showsOwner = true }: FeedRowProps): ReactElement {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { type, id, owner, postCount } = record;

  return (
    <AppPressable
      onPress={() => navigation.navigate('SharedRecord', { type, id })}
      style={styles.row}
    >
      {showsOwner && (
        <View style={styles.line}>
          <ProfileAvatar profile={owner} size="sm" />
          <AppText variant="detailStrong" numberOfLines={1} style={styles.fill}>
            {owner.displayName}
          </AppText>
          <PostCount count={postCount} />
        </View>
      )}
      {record.type === 'round' ? (
        <RoundSummary round={record.content} />
      ) : (
        <PracticeSummary practice={record.content} />
      )}
      {!showsOwner && <PostCount count={postCount} />}
    </AppPressable>
  );
}

function PostCount({ count }: { count: number }): ReactElement | null {
  const styles = useStyles();

  if (count === 0) return null;
  return (
    <View style={styles.postCount}>
      <Icon name="message-circle" size="sm" color="secondaryText" />
      <AppText variant="detail" color="secondaryText">
        {formatCount(count, 'post')}
      </AppText>
    </View>
  );
}

function RoundSummary({ round }: { round: SharedRound }): ReactElement {
  const { totalStrokes, totalPutts, scoreToPar, scoredHoleCount } = calculateRoundTotals(
    round.holes,
  );

  return (
    <>
      <SummaryLine
        title={round.course}
        details={joinDetails(
          formatRecordDate(round.date, 'dayMonth'),
          formatCount(scoredHoleCount, 'hole'),
          totalPutts !== null && formatCount(totalPutts, 'putt'),
        )}
        value={totalStrokes}
        suffix={formatScoreToPar(scoreToPar)}
      />
      <HoleBars holes={round.holes} />
    </>
  );
}

function PracticeSummary({ practice }: { practice: SharedPractice }): ReactElement {
  const { date, minutes, balls, notes } = practice;

  return (
    <>
      <SummaryLine
        title="Practice"
        details={joinDetails(
          formatRecordDate(date, 'dayMonth'),
          balls > 0 && formatCount(balls, 'ball'),
        )}
        value={minutes}
        suffix="min"
      />
      {notes !== '' && (
        <AppText color="secondaryText" numberOfLines={2}>
          {notes}
        </AppText>
      )}
    </>
  );
}

type SummaryLineProps = { title: string; details: string; value: number; suffix: string };

function SummaryLine({ title, details, value, suffix }: SummaryLineProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.line}>
      <View style={styles.fill}>
        <AppText variant="heading" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="detail" color="secondaryText">
          {details}
        </AppText>
      </View>
      <View style={styles.figure}>
        <AppText variant="metric">{value}</AppText>
        <AppText variant="listTitle" color="primary">
          {suffix}
        </AppText>
      </View>
    </View>
  );
}

export function FeedSkeleton(): ReactElement {
  const styles = useStyles();

  return (
    <SkeletonGroup>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width="30%" />
          <Skeleton width="60%" height={SPACING.xl} />
          <Skeleton height={SIZE.touchTarget} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    gap: SPACING.sm,
    paddingVertical: SPACING.lg,
    borderBottomWidth: SIZE.border,
    borderBottomColor: colors.divider,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
  postCount: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
}));
