import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/button';
import { SPACING } from '@/constants/theme';

/** The `labelAction` of a field. It has a full touch target, and makes the label's line no taller. */
export function LabelButton(props: Omit<ButtonProps, 'variant' | 'style'>): ReactElement {
  return <Button variant="text" style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  button: { marginTop: -SPACING.lg, marginBottom: -SPACING.sm },
});
