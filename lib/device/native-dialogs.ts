import { Alert, type AlertButton } from 'react-native';

import { createDialogs, type ChooseRequest } from '@/lib/device/dialogs';

function showAlert<Value extends string>({
  title,
  message,
  options,
  cancelLabel = 'Cancel',
}: ChooseRequest<Value>): Promise<Value | null> {
  return new Promise((resolve) => {
    const handleCancel = (): void => resolve(null);
    const optionButtons = options.map((option): AlertButton => ({
      text: option.label,
      style: option.isDestructive ? 'destructive' : 'default',
      onPress: () => resolve(option.value),
    }));

    Alert.alert(
      title,
      message,
      [{ text: cancelLabel, style: 'cancel', onPress: handleCancel }, ...optionButtons],
      { cancelable: true, onDismiss: handleCancel },
    );
  });
}

export const nativeDialogs = createDialogs(showAlert);
