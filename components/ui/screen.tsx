import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PinnedHeader } from '@/components/ui/pinned-header';
import { ScrollEdge, useScrollState } from '@/components/ui/scroll-edge';
import { useRefreshControl } from '@/components/ui/use-refresh-control';
import { SIZE, SPACING } from '@/constants/theme';
import { BottomInsetContext } from '@/lib/bottom-inset';
import { createThemedStyles } from '@/lib/theme';

/** Space kept under the caret of a focused input, for the input's border and error message. */
const FOCUSED_INPUT_MARGIN = 56;

type ScreenProps = {
  /** Pinned above the content: a TabHeader or StackHeader. */
  header?: ReactNode;
  /** Pinned below the content, and above the keyboard when that is open. */
  footer?: ReactNode;
  /** Pass false when the content is a list that scrolls by itself. */
  scroll?: boolean;
  /** Pass false to drop the page gutter from the content. */
  padded?: boolean;
  /** Pass false to draw under the status bar. */
  safeTop?: boolean;
  /** Enables pull to refresh on a scrolling screen. A list uses useRefreshControl instead. */
  onRefresh?: () => Promise<unknown>;
  scrollViewRef?: Ref<KeyboardAwareScrollViewRef>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function Screen({
  header,
  footer,
  scroll = true,
  padded = true,
  safeTop = true,
  onRefresh,
  scrollViewRef,
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const { isScrolled, onScroll } = useScrollState();

  // The tab bar already covers the bottom safe area.
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const overlayHeight = use(BottomInsetContext);
  const paddingBottom = overlayHeight + (isAboveTabBar ? 0 : insets.bottom);
  const safeAreaStyle = {
    paddingTop: safeTop ? insets.top : 0,
    paddingBottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const hasFooter = Boolean(footer);
  // Without safeTop, `header` is only a background for the status bar.
  const pinnedHeader = header && safeTop ? <PinnedHeader>{header}</PinnedHeader> : header;

  if (!scroll) {
    return (
      <View style={[styles.screen, safeAreaStyle]}>
        {pinnedHeader}
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={[styles.fill, padded && styles.gutter, contentStyle]}>{children}</View>
          {hasFooter && <View style={[styles.footer, styles.footerEdge]}>{footer}</View>}
        </KeyboardAvoidingView>
      </View>
    );
  }

  const isOverflowing = Math.round(contentHeight) > Math.round(viewportHeight);
  // With nothing pinned below it, content scrolls to the display's edge and ends above the inset.
  const scrollInset = hasFooter || overlayHeight > 0 ? 0 : paddingBottom;

  return (
    <View style={[styles.screen, safeAreaStyle, { paddingBottom: paddingBottom - scrollInset }]}>
      {pinnedHeader}
      <ScrollEdge isVisible={isScrolled} />
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={(hasFooter ? footerHeight : 0) + FOCUSED_INPUT_MARGIN}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        onScroll={onScroll}
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        style={styles.fill}
        contentContainerStyle={[
          styles.scrollContent,
          { paddingBottom: SPACING.xl + scrollInset },
          padded && styles.gutter,
          contentStyle,
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {hasFooter && (
        <KeyboardStickyView
          offset={{ opened: paddingBottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, isOverflowing && styles.footerEdge]}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  gutter: { paddingHorizontal: SPACING.gutter },
  scrollContent: { flexGrow: 1 },
  footer: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.md - SIZE.border,
    paddingBottom: SPACING.md,
    borderTopWidth: SIZE.border,
    borderTopColor: colors.background,
    backgroundColor: colors.background,
  },
  footerEdge: { borderTopColor: colors.divider },
}));
