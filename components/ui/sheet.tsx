import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, KeyboardEvents } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { ToastHost } from '@/components/ui/toast-host';
import { MAX_FONT_SCALE, MOTION, RADIUS, SIZE, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

const ENTER_OFFSET = 64;
const DRAG_ACTIVATION_DISTANCE = 10;
const DRAG_CLOSE_DISTANCE = 80;

type SheetProps = {
  visible: boolean;
  title: string;
  /** Called when the user asks to close the sheet. The parent then sets `visible` to false. */
  onClose: () => void;
  /**
   * Called once the sheet has left the screen. Open another sheet, a dialog or a system picker
   * from here: iOS drops a modal that is presented while another is being dismissed.
   */
  onClosed?: () => void;
  /** Stays in view below `children`, which scroll. */
  footer?: ReactNode;
  children: ReactNode;
};

export function Sheet({
  visible,
  title,
  onClose,
  onClosed,
  footer,
  children,
}: SheetProps): ReactElement {
  const navigation = use(NavigationContext);
  const wasVisibleRef = useRef(visible);

  // Modal does not call onDismiss on Android.
  useEffect(() => {
    const didClose = wasVisibleRef.current && !visible;
    wasVisibleRef.current = visible;
    if (didClose && Platform.OS === 'android') onClosed?.();
  }, [visible, onClosed]);

  // A native modal would cover a screen that opens by itself, such as an incoming call.
  useEffect(() => {
    return visible ? navigation?.addListener('blur', onClose) : undefined;
  }, [visible, navigation, onClose]);

  return (
    <Modal
      aria-label={title}
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
      onDismiss={onClosed}
    >
      <SheetPanel title={title} onClose={onClose} footer={footer}>
        {children}
      </SheetPanel>
      {/* A native modal covers the root view's ToastHost. */}
      {visible && <ToastHost isInModal />}
    </Modal>
  );
}

function SheetPanel({
  title,
  onClose,
  footer,
  children,
}: Pick<SheetProps, 'title' | 'onClose' | 'footer' | 'children'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const translateY = useSharedValue(ENTER_OFFSET);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));

  useEffect(() => {
    translateY.set(withTiming(0, { duration: MOTION.enterDurationMs }));
  }, [translateY]);

  // The keyboard shortens the panel, and a form's inputs and submit button are at its end.
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () =>
      scrollViewRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate((event) => translateY.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DRAG_CLOSE_DISTANCE) onClose();
      else translateY.set(withTiming(0, { duration: MOTION.exitDurationMs }));
    });

  // Android gives a Modal its own window, which needs its own gesture root.
  return (
    <GestureHandlerRootView style={styles.root}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}
      >
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.panel, { paddingBottom: insets.bottom }, animatedStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <View style={styles.header}>
                <AppText
                  role="heading"
                  variant="heading"
                  numberOfLines={3}
                  maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
                  style={styles.title}
                >
                  {title}
                </AppText>
                <IconButton icon="x" label="Dismiss" color="secondaryText" onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          <ScrollView
            ref={scrollViewRef}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer !== undefined && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: SPACING.xxl,
    height: SPACING.xs,
    marginTop: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: colors.divider,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gutter },
  footer: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
    borderTopWidth: SIZE.border,
    borderTopColor: colors.divider,
  },
}));
