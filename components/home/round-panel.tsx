import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { ContourPanel } from '@/components/ui/contour-panel';
import { SPACING } from '@/constants/theme';
import type { RoundSummary } from '@/lib/db/round-summary';
import { useStackNavigation } from '@/lib/navigation/routes';

/** Keeps text off the flag in the panel's corner. */
export const FLAG_CLEARANCE = 64;

type RoundPanelProps = {
  round: RoundSummary;
  kicker: string;
  headline: string;
  detail: string;
  action?: ReactNode;
};

/** The green panel of one unfinished round. Its text opens the round. */
export function RoundPanel({
  round,
  kicker,
  headline,
  detail,
  action,
}: RoundPanelProps): ReactElement {
  const navigation = useStackNavigation();

  return (
    <ContourPanel style={styles.panel}>
      <AppPressable onPress={() => navigation.navigate('RoundDetail', { roundId: round.id })}>
        <AppText variant="label" color="onBrandSecondary">
          {kicker}
        </AppText>
        <AppText variant="display" color="onBrand">
          {headline}
        </AppText>
        <AppText variant="listTitle" color="onBrand" numberOfLines={2} style={styles.text}>
          {round.course}
        </AppText>
        <AppText variant="detail" color="onBrandSecondary" style={styles.text}>
          {detail}
        </AppText>
      </AppPressable>
      {action}
    </ContourPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.lg },
  text: { marginRight: FLAG_CLEARANCE },
});
