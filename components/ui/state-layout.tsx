import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';

type StateLayoutProps = {
  illustration: ReactNode;
  title: string;
  message?: string;
  children?: ReactNode;
};

/** The centred layout shared by the empty, error, offline and unavailable states. */
export function StateLayout({
  illustration,
  title,
  message,
  children,
}: StateLayoutProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>{illustration}</View>
      <AppText role="heading" variant="headline" align="center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="secondaryText" align="center" style={styles.message}>
          {message}
        </AppText>
      )}
      {Boolean(children) && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xl,
  },
  illustration: { alignItems: 'center', marginBottom: SPACING.sm },
  message: { paddingHorizontal: SPACING.sm },
  actions: { gap: SPACING.md, marginTop: SPACING.lg },
});
