import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AuthHero, type AuthHeroProps } from '@/components/auth/auth-hero';
import { Screen } from '@/components/ui/screen';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

type AuthFormScreenProps = AuthHeroProps & { footer: ReactNode; children: ReactNode };

/** A hero and fields that scroll together, so that the keyboard pushes the hero out of view. */
export function AuthFormScreen({
  footer,
  children,
  ...heroProps
}: AuthFormScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Screen
      padded={false}
      safeTop={false}
      header={<View style={[styles.statusBarBackground, { height: insets.top }]} />}
      footer={footer}
      contentStyle={styles.content}
    >
      <AuthHero {...heroProps} />
      <View style={styles.fields}>{children}</View>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  statusBarBackground: { backgroundColor: colors.brand },
  content: { paddingBottom: SPACING.sm },
  fields: { gap: SPACING.lg, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.gutter },
}));
