import { calculateRoundTotals, type HoleResult } from '@niblick/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';
import { formatScoreToPar } from '@/lib/format/hole';

type ScoreHeadlineProps = {
  kicker: string;
  holes: HoleResult[];
  /** Small print at the end of the line. */
  children?: ReactNode;
};

/** A round's total and its score to par, in display type. */
export function ScoreHeadline({ kicker, holes, children }: ScoreHeadlineProps): ReactElement {
  const { totalStrokes, scoreToPar } = calculateRoundTotals(holes);
  const scoreToParText = formatScoreToPar(scoreToPar);

  return (
    <View>
      <AppText variant="label" color="tertiaryText">
        {kicker}
      </AppText>
      <View style={styles.row}>
        <View
          accessible
          role="group"
          aria-label={`Total ${totalStrokes}, ${scoreToParText}`}
          style={styles.score}
        >
          <AppText variant="display">{totalStrokes}</AppText>
          <AppText variant="metric" color="primary">
            {scoreToParText}
          </AppText>
        </View>
        <View style={styles.details}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  score: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.md },
  details: { maxWidth: '100%', alignItems: 'flex-end', paddingBottom: SPACING.md },
});
