import { useEffect, useRef } from 'react';
import { type ModalProps, Platform, View } from 'react-native';

/** Like React Native's own mock, but it also calls `onDismiss` on iOS, as the real Modal does. */
export function FakeModal({
  visible = true,
  onDismiss,
  children,
  'aria-label': label,
}: ModalProps) {
  const wasVisibleRef = useRef(visible);

  useEffect(() => {
    const didClose = wasVisibleRef.current && !visible;
    wasVisibleRef.current = visible;
    if (didClose && Platform.OS === 'ios') onDismiss?.();
  }, [visible, onDismiss]);

  return visible ? <View aria-label={label}>{children}</View> : null;
}
