import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { FLAG_CLEARANCE } from '@/components/ui/contour-panel';

type RoundPanelTextProps = { kicker: string; headline: string; course: string; detail: string };

/** The text of an unfinished round, for a ContourPanel. */
export function RoundPanelText({
  kicker,
  headline,
  course,
  detail,
}: RoundPanelTextProps): ReactElement {
  return (
    <>
      <AppText variant="label" color="onBrandSecondary">
        {kicker}
      </AppText>
      <AppText variant="display" color="onBrand">
        {headline}
      </AppText>
      <AppText variant="listTitle" color="onBrand" numberOfLines={2} style={styles.text}>
        {course}
      </AppText>
      <AppText variant="detail" color="onBrandSecondary" style={styles.text}>
        {detail}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ text: { marginRight: FLAG_CLEARANCE } });
