import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { TabNavigator } from '@/app/navigation/tab-navigator';
import type { StackParamList } from '@/lib/navigation/routes';

const Stack = createNativeStackNavigator<StackParamList>();

/** Every screen is a card: a native iOS modal would cover the toast and the mini player. */
export function StackNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
    </Stack.Navigator>
  );
}
