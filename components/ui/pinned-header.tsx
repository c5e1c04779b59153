import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { registerScreenHeader } from '@/lib/toast';

/** Measures the header of a Screen, and keeps toasts below it while the screen is focused. */
export function PinnedHeader({ children }: { children: ReactNode }): ReactElement {
  const [height, setHeight] = useState(0);

  useFocusEffect(useCallback(() => registerScreenHeader({ height }), [height]));

  return <View onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>{children}</View>;
}
