import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoundPanelText } from '@/components/rounds/round-panel-text';
import { AppPressable } from '@/components/ui/app-pressable';
import { ContourPanel } from '@/components/ui/contour-panel';
import { SPACING } from '@/constants/theme';
import type { RoundSummary } from '@/lib/db/round-summary';
import { useStackNavigation } from '@/lib/navigation/routes';

type RoundPanelProps = {
  round: RoundSummary;
  kicker: string;
  headline: string;
  detail: string;
  action?: ReactNode;
};

/** The green panel of one unfinished round. Its text opens the round. */
export const RoundPanel = memo(function RoundPanel({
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
        <RoundPanelText kicker={kicker} headline={headline} course={round.course} detail={detail} />
      </AppPressable>
      {action && <View style={styles.action}>{action}</View>}
    </ContourPanel>
  );
});

const styles = StyleSheet.create({
  panel: { gap: SPACING.lg },
  action: { alignSelf: 'flex-start' },
});
