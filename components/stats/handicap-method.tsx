import {
  MAX_COUNTED_STROKES_OVER_PAR,
  MAX_HANDICAP,
  MAX_HANDICAP_ROUND_COUNT,
  STANDARD_SLOPE_RATING,
  type HandicapEstimate,
  type Round,
} from '@niblick/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Footnote } from '@/components/stats/footnote';
import { AppText } from '@/components/ui/app-text';
import { SectionHeader } from '@/components/ui/section-header';
import { SPACING } from '@/constants/theme';
import { formatOneDecimal } from '@/lib/format/text';

function describeAveraging({ scores, countedScores, adjustment }: HandicapEstimate<Round>): string {
  if (countedScores.length === 0) {
    return 'Average the lowest differentials: 1 of your first 3, rising to 8 of 20.';
  }
  const selection =
    countedScores.length === 1 ? 'take the lowest' : `average the lowest ${countedScores.length}`;
  const deduction = adjustment === 0 ? '' : `, then subtract ${formatOneDecimal(-adjustment)}`;
  return `With ${scores.length} differentials, ${selection}${deduction}.`;
}

export function HandicapMethod({ estimate }: { estimate: HandicapEstimate<Round> }): ReactElement {
  const steps = [
    `Take your latest ${MAX_HANDICAP_ROUND_COUNT} complete 18-hole rounds that have a course rating and slope.`,
    `Count no hole as more than ${MAX_COUNTED_STROKES_OVER_PAR} over par.`,
    `Find each round’s differential:\n${STANDARD_SLOPE_RATING} ÷ slope × (score − rating).`,
    describeAveraging(estimate),
  ];

  return (
    <>
      <SectionHeader title="How it’s worked out" />
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <AppText variant="listTitle" color="primary" style={styles.stepNumber}>
            {index + 1}
          </AppText>
          <AppText style={styles.stepText}>{step}</AppText>
        </View>
      ))}
      <Footnote>
        The most it can be is {formatOneDecimal(MAX_HANDICAP)}, and a plus sign means better than
        scratch. An official handicap also allows for each hole’s stroke index and the day’s
        conditions, so this one can’t be used in competitions.
      </Footnote>
    </>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.md },
  stepNumber: { minWidth: SPACING.lg },
  stepText: { flex: 1 },
});
