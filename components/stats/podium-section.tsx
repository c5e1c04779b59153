import { calculateRoundTotals, getRoundDate, type Round } from '@niblick/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Footnote } from '@/components/stats/footnote';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { SectionHeader } from '@/components/ui/section-header';
import { RADIUS, SIZE, SPACING } from '@/constants/theme';
import { formatRecordDate } from '@/lib/format/dates';
import { useStackNavigation } from '@/lib/navigation/routes';
import { createThemedStyles } from '@/lib/theme';

type Step = { rankIndex: number; label: string; minHeight: number };

/** From left to right. */
const STEPS: Step[] = [
  { rankIndex: 1, label: '2nd', minHeight: 124 },
  { rankIndex: 0, label: '1st', minHeight: 148 },
  { rankIndex: 2, label: '3rd', minHeight: 108 },
];

/** `rounds` is ordered best first. */
export function PodiumSection({ rounds }: { rounds: Round[] }): ReactElement {
  const styles = useStyles();

  return (
    <>
      <SectionHeader title="Best rounds" detail="18 holes" />
      {rounds.length === 0 ? (
        <Footnote>Finish 18 holes to take the top step.</Footnote>
      ) : (
        <View style={styles.podium}>
          {STEPS.map((step) => (
            <PodiumStep key={step.label} step={step} round={rounds[step.rankIndex]} />
          ))}
        </View>
      )}
    </>
  );
}

function PodiumStep({ step, round }: { step: Step; round: Round | undefined }): ReactElement {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { rankIndex, label, minHeight } = step;

  if (round === undefined) {
    return (
      <View accessible style={[styles.step, styles.emptyStep, { minHeight }]}>
        <AppText variant="label" color="tertiaryText">
          {label}
        </AppText>
        <AppText variant="metric" color="tertiaryText">
          –
        </AppText>
        <AppText variant="detail" color="tertiaryText" align="center">
          Still open
        </AppText>
      </View>
    );
  }

  const isFirst = rankIndex === 0;
  const secondaryColor = isFirst ? 'onBrandSecondary' : 'secondaryText';
  const color = isFirst ? 'onBrand' : 'text';
  const { totalStrokes } = calculateRoundTotals(round.holes);
  const dateText = formatRecordDate(getRoundDate(round), 'dayMonth');
  return (
    <AppPressable
      aria-label={`${label}: ${totalStrokes}, ${round.course}, ${dateText}`}
      onPress={() => navigation.navigate('RoundDetail', { roundId: round.id })}
      style={[styles.step, isFirst ? styles.firstStep : styles.otherStep, { minHeight }]}
    >
      {isFirst && (
        <View style={styles.trophy}>
          <Icon name="trophy" size="md" color="flag" />
        </View>
      )}
      <AppText variant="label" color={secondaryColor}>
        {label}
      </AppText>
      <AppText variant="metric" color={color}>
        {totalStrokes}
      </AppText>
      <AppText variant="detail" color={color} numberOfLines={1}>
        {round.course}
      </AppText>
      <AppText variant="detail" color={secondaryColor} numberOfLines={1}>
        {dateText}
      </AppText>
    </AppPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  podium: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs, marginTop: SPACING.md },
  step: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
    borderTopLeftRadius: RADIUS.md,
    borderTopRightRadius: RADIUS.md,
  },
  firstStep: { backgroundColor: colors.brand },
  otherStep: { backgroundColor: colors.primaryContainer },
  emptyStep: { borderWidth: SIZE.border, borderColor: colors.divider },
  trophy: { marginBottom: SPACING.xs },
}));
