import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';

import { ErrorState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';

export function CrashScreen({ onRetry }: { onRetry: () => unknown }): ReactElement {
  // An error during the first render leaves the splash screen up.
  useEffect(() => hideSplashScreen(), []);

  return (
    <Screen>
      <ErrorState
        title="Something went wrong"
        message="Everything you saved is still on this phone."
        onRetry={onRetry}
      />
    </Screen>
  );
}
