import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { RADIUS, SIZE, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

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
  const styles = useStyles();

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

/** An icon in concentric rings, for a StateLayout's `illustration`. */
export function StateIcon({ name }: { name: IconName }): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.ring}>
      <View style={styles.disc}>
        <Icon name={name} size="xl" color="primary" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xl,
  },
  illustration: { alignItems: 'center', marginBottom: SPACING.sm },
  message: { paddingHorizontal: SPACING.sm },
  actions: { gap: SPACING.md, marginTop: SPACING.lg },
  ring: {
    padding: SPACING.sm,
    borderRadius: RADIUS.full,
    borderWidth: SIZE.border,
    borderColor: colors.divider,
  },
  disc: {
    padding: SPACING.gutter,
    borderRadius: RADIUS.full,
    backgroundColor: colors.primaryContainer,
  },
}));
