import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef } from 'react';

import { useDeviceServices } from '@/lib/device/device-services';

/**
 * Asks for confirmation before the screen is removed while `isDirty` is true. Returns a function
 * that lifts the guard; call it after a save and before navigating.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const { dialogs } = useDeviceServices();
  const isRemoveAllowedRef = useRef(false);

  async function handleRemove(action: NavigationAction): Promise<void> {
    const shouldRemove =
      isRemoveAllowedRef.current ||
      (await dialogs.confirm({
        title: 'Discard changes?',
        message: 'What you entered here hasn’t been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (shouldRemove) navigation.dispatch(action);
  }

  usePreventRemove(isDirty, ({ data }) => void handleRemove(data.action));

  return function allowRemove(): void {
    isRemoveAllowedRef.current = true;
  };
}
