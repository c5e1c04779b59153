import type { IssueCategory, Round, StrokeLoss, StrokeLosses } from '@niblick/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SectionHeader } from '@/components/ui/section-header';
import { RADIUS, SPACING } from '@/constants/theme';
import { formatHoleNumbers } from '@/lib/format/hole';
import { formatCount } from '@/lib/format/text';
import { createThemedStyles } from '@/lib/theme';

type StrokeLossesSectionProps = {
  round: Round;
  losses: StrokeLosses;
  proposedCategory: IssueCategory;
};

export function StrokeLossesSection({
  round,
  losses,
  proposedCategory,
}: StrokeLossesSectionProps): ReactElement {
  const { putting, tee, other } = losses;
  const hasPutts = round.holes.some((hole) => hole.putts !== null);
  const hasTeeClubs = round.holes.some((hole) => hole.teeClubId !== null);
  const sharedProps = {
    firstHoleNumber: round.firstHoleNumber,
    maxStrokeCount: Math.max(
      putting.lostStrokeCount,
      tee.lostStrokeCount,
      other.lostStrokeCount,
      1,
    ),
  };

  return (
    <View>
      <SectionHeader title="Where the strokes went" />
      <LossRow
        {...sharedProps}
        label="Putting"
        loss={putting}
        isProposed={proposedCategory === 'putting'}
        noLossText={hasPutts ? 'No three-putts' : 'Putts not counted'}
      />
      <LossRow
        {...sharedProps}
        label="Off the tee"
        loss={tee}
        isProposed={proposedCategory === 'tee'}
        noLossText={hasTeeClubs ? 'None with a driver or wood' : 'No tee clubs recorded'}
      />
      <LossRow
        {...sharedProps}
        label="Elsewhere"
        loss={other}
        isProposed={proposedCategory === 'other'}
        noLossText="No other holes over par"
      />
    </View>
  );
}

type LossRowProps = {
  label: string;
  loss: StrokeLoss;
  noLossText: string;
  isProposed: boolean;
  firstHoleNumber: number;
  maxStrokeCount: number;
};

function LossRow({
  label,
  loss,
  noLossText,
  isProposed,
  firstHoleNumber,
  maxStrokeCount,
}: LossRowProps): ReactElement {
  const styles = useStyles();
  const { lostStrokeCount, holeNumbers } = loss;
  const detail =
    lostStrokeCount === 0 ? noLossText : formatHoleNumbers(holeNumbers, firstHoleNumber);

  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${formatCount(lostStrokeCount, 'stroke')}. ${detail}`}
      style={styles.row}
    >
      <View style={styles.line}>
        <AppText variant="detailStrong">{label}</AppText>
        <AppText variant="detail" color="secondaryText" style={styles.detail}>
          {detail}
        </AppText>
        <AppText variant="listTitle">{lostStrokeCount}</AppText>
      </View>
      <View style={styles.track}>
        <View
          style={[
            styles.bar,
            isProposed && styles.proposedBar,
            { width: `${(100 * lostStrokeCount) / maxStrokeCount}%` },
          ]}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: SPACING.xxs, marginTop: SPACING.sm },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  detail: { flex: 1 },
  track: { borderRadius: RADIUS.full, backgroundColor: colors.fill },
  bar: {
    height: SPACING.xs + SPACING.xxs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.primaryMuted,
  },
  proposedBar: { backgroundColor: colors.primary },
}));
