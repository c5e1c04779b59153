import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ContourPanel, FLAG_CLEARANCE } from '@/components/ui/contour-panel';
import { SPACING } from '@/constants/theme';
import { useStackNavigation } from '@/lib/navigation/routes';

export function NoBookingPanel(): ReactElement {
  const navigation = useStackNavigation();

  return (
    <ContourPanel>
      <AppText variant="label" color="onBrandSecondary">
        Next round
      </AppText>
      <AppText variant="headline" color="onBrand" style={styles.title}>
        Nothing booked
      </AppText>
      <Button
        label="Book a round"
        variant="onBrand"
        style={styles.button}
        onPress={() => navigation.navigate('RoundForm', { mode: 'book' })}
      />
    </ContourPanel>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.xs, marginRight: FLAG_CLEARANCE },
  button: { alignSelf: 'flex-start', marginTop: SPACING.lg },
});
