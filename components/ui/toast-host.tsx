import { useEffect, useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { MAX_FONT_SCALE, MOTION, RADIUS, SIZE, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';
import { hideToast, registerToastHost, useToastStore, type Toast } from '@/lib/toast';
import { useAnnouncement } from '@/lib/use-announcement';

const TOAST_DURATION_MS = 4000;

type ToastHostProps = {
  /** A modal covers the screen's header, so its toasts stay at the top of the window. */
  isInModal?: boolean;
};

/** Displays the toast from showToast, unless another host was mounted after this one. */
export function ToastHost({ isInModal = false }: ToastHostProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hostId = useId();
  const toast = useToastStore((state) => (state.hostIds.at(-1) === hostId ? state.toast : null));
  const header = useToastStore((state) => (isInModal ? null : state.header));
  const top = insets.top + (header?.height ?? 0) + SPACING.xs;

  useEffect(() => registerToastHost(hostId), [hostId]);

  return (
    <View style={[styles.host, header ? styles.belowHeader : styles.atWindowTop, { top }]}>
      {toast && <ToastView key={toast.id} toast={toast} />}
    </View>
  );
}

function ToastView({ toast }: { toast: Toast }): ReactElement {
  const styles = useStyles();
  const { title, message, tone, onPress } = toast;
  useAnnouncement(title ? `${title}: ${message}` : message);

  useEffect(() => {
    const timeout = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, []);

  function handlePress(): void {
    hideToast();
    onPress?.();
  }

  return (
    <Animated.View entering={FadeInUp.duration(MOTION.enterDurationMs)} style={styles.container}>
      <AppPressable onPress={handlePress} style={[styles.toast, tone === 'error' && styles.error]}>
        {tone === 'success' && <ToastIcon name="circle-check" />}
        {tone === 'error' && <ToastIcon name="circle-alert" />}
        <View style={styles.text}>
          {title !== undefined && (
            <AppText
              variant="detailStrong"
              color="background"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
            >
              {title}
            </AppText>
          )}
          <AppText
            variant="detail"
            color="background"
            numberOfLines={4}
            maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
          >
            {message}
          </AppText>
        </View>
        {onPress && <ToastIcon name="chevron-right" />}
      </AppPressable>
    </Animated.View>
  );
}

/** The wrapper stops a long message from shrinking the icon. */
function ToastIcon({ name }: { name: IconName }): ReactElement {
  return (
    <View>
      <Icon name={name} size="md" color="background" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  host: { position: 'absolute', alignItems: 'center', pointerEvents: 'box-none' },
  belowHeader: { left: SPACING.md, right: SPACING.md },
  // The side margins leave the corner buttons uncovered, such as a sheet's Dismiss.
  atWindowTop: { left: SIZE.button, right: SIZE.button },
  container: { maxWidth: '100%' },
  toast: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.text,
  },
  error: { backgroundColor: colors.error },
  text: { flexShrink: 1 },
}));
