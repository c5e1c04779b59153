import { MIN_HANDICAP_ROUND_COUNT, type HandicapEstimate, type Round } from '@niblick/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { ContourPanel, FLAG_CLEARANCE } from '@/components/ui/contour-panel';
import { Icon } from '@/components/ui/icon';
import { SPACING } from '@/constants/theme';
import { formatHandicap } from '@/lib/format/stats';
import { formatCount } from '@/lib/format/text';
import { useStackNavigation } from '@/lib/navigation/routes';

type HandicapPanelProps = { estimate: HandicapEstimate<Round> };

export function HandicapPanel({
  estimate,
  children,
}: HandicapPanelProps & { children?: ReactNode }): ReactElement {
  const { handicap, scores, countedScores } = estimate;

  return (
    <ContourPanel>
      <AppText variant="label" color="onBrandSecondary">
        Unofficial handicap
      </AppText>
      <View style={styles.content}>
        {handicap === null ? (
          <AppText variant="metricSmall" color="onBrand" style={styles.prompt}>
            {formatCount(MIN_HANDICAP_ROUND_COUNT - scores.length, 'round')} to go
          </AppText>
        ) : (
          <AppText variant="display" color="onBrand">
            {formatHandicap(handicap)}
          </AppText>
        )}
        <AppText variant="detail" color="onBrandSecondary">
          {handicap === null
            ? 'Each needs 18 holes, and the course rating and slope from its scorecard.'
            : `Estimate from best ${countedScores.length} of ${scores.length}`}
        </AppText>
        {children}
      </View>
    </ContourPanel>
  );
}

/** The panel as a button that opens the method. */
export function HandicapLink({ estimate }: HandicapPanelProps): ReactElement {
  const navigation = useStackNavigation();

  return (
    <AppPressable onPress={() => navigation.navigate('Handicap')} style={styles.link}>
      <HandicapPanel estimate={estimate}>
        <View style={styles.linkText}>
          <AppText variant="chip" color="onBrand">
            How it’s worked out
          </AppText>
          <Icon name="chevron-right" size="sm" color="onBrand" />
        </View>
      </HandicapPanel>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  content: { paddingRight: FLAG_CLEARANCE },
  prompt: { marginTop: SPACING.md, marginBottom: SPACING.xs },
  link: { marginTop: SPACING.xl },
  linkText: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginTop: SPACING.md },
});
