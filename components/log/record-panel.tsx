import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ContourPanel, FLAG_CLEARANCE } from '@/components/ui/contour-panel';
import { SPACING } from '@/constants/theme';

type RecordPanelProps = {
  kicker: string;
  title: string;
  emblem: ReactElement;
  /** A Metric in the `onBrand` colour. */
  children: ReactNode;
};

/** The illustrated opening of a club or a practice session. */
export function RecordPanel({ kicker, title, emblem, children }: RecordPanelProps): ReactElement {
  return (
    <ContourPanel emblem={emblem} style={styles.panel}>
      <AppText variant="label" color="onBrandSecondary">
        {kicker}
      </AppText>
      <AppText role="heading" variant="headline" color="onBrand" style={styles.title}>
        {title}
      </AppText>
      <View style={styles.metric}>{children}</View>
    </ContourPanel>
  );
}

const styles = StyleSheet.create({
  panel: { marginVertical: SPACING.xs },
  title: { marginTop: SPACING.xs, marginBottom: SPACING.xxl, marginRight: SPACING.lg },
  metric: { marginTop: SPACING.md, marginRight: FLAG_CLEARANCE + SPACING.xxl },
});
