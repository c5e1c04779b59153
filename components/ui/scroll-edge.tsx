import { useState, type ReactElement } from 'react';
import { View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import { SIZE } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

type ScrollState = {
  isScrolled: boolean;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
};

/** Tracks whether the scroll view that receives `onScroll` has left its top. */
export function useScrollState(): ScrollState {
  const [isScrolled, setIsScrolled] = useState(false);
  return { isScrolled, onScroll: (event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0) };
}

/** The hairline between pinned and scrolling content. It adds no height to the layout. */
export function ScrollEdge({ isVisible }: { isVisible: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.edge, isVisible && styles.visible]} />;
}

const useStyles = createThemedStyles((colors) => ({
  edge: { height: SIZE.border, marginTop: -SIZE.border },
  visible: { backgroundColor: colors.divider },
}));
