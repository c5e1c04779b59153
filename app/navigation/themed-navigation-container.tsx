import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo } from 'react';

import { navigationRef } from '@/lib/navigation/routes';
import { useTheme } from '@/lib/theme';

export function ThemedNavigationContainer({ children }: { children: ReactNode }): ReactElement {
  const { colors, isDark } = useTheme();
  const theme = useMemo<Theme>(
    () => ({
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.card,
        text: colors.text,
        border: colors.divider,
        notification: colors.primary,
      },
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      {children}
    </NavigationContainer>
  );
}
