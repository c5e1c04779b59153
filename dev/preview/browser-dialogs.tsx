import type { ReactElement } from 'react';
import { Modal, View } from 'react-native';
import { create } from 'zustand';

import { AppText } from '@/components/ui/app-text';
import { Button, type ButtonProps } from '@/components/ui/button';
import { RADIUS, SPACING } from '@/constants/theme';
import { createDialogs, type ChooseRequest } from '@/lib/device/dialogs';
import { createThemedStyles, ThemeContext, useSystemTheme } from '@/lib/theme';

type Dialog = { title: string; message?: string; buttons: ButtonProps[] };

const useDialogStore = create<{ dialog: Dialog | null }>(() => ({ dialog: null }));

function showDialog<Value extends string>({
  title,
  message,
  options,
  cancelLabel = 'Cancel',
}: ChooseRequest<Value>): Promise<Value | null> {
  return new Promise((resolve) => {
    function closeDialog(value: Value | null): void {
      useDialogStore.setState({ dialog: null });
      resolve(value);
    }

    const buttons = options.map((option): ButtonProps => ({
      label: option.label,
      variant: option.isDestructive ? 'destructive' : 'primary',
      onPress: () => closeDialog(option.value),
    }));
    buttons.push({ label: cancelLabel, variant: 'text', onPress: () => closeDialog(null) });
    useDialogStore.setState({ dialog: { title, message, buttons } });
  });
}

export const browserDialogs = createDialogs(showDialog);

/** Renders the dialog that `browserDialogs` has open. */
export function BrowserDialogHost(): ReactElement {
  return (
    <ThemeContext value={useSystemTheme()}>
      <OpenDialog />
    </ThemeContext>
  );
}

function OpenDialog(): ReactElement | null {
  const styles = useStyles();
  const dialog = useDialogStore((state) => state.dialog);
  if (dialog === null) return null;

  return (
    <Modal transparent aria-label={dialog.title} onRequestClose={dialog.buttons.at(-1)?.onPress}>
      <View style={styles.scrim}>
        <View role="alertdialog" aria-label={dialog.title} style={styles.card}>
          <AppText role="heading" variant="heading" align="center">
            {dialog.title}
          </AppText>
          <AppText color="secondaryText" align="center" style={styles.message}>
            {dialog.message}
          </AppText>
          {dialog.buttons.map((button) => (
            <Button key={button.label} {...button} />
          ))}
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'center', padding: SPACING.xxl, backgroundColor: colors.scrim },
  card: {
    gap: SPACING.sm,
    padding: SPACING.gutter,
    paddingBottom: SPACING.md,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.card,
  },
  message: { marginBottom: SPACING.sm },
}));
