import type { ProfileSummary } from '@niblick/domain';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { ProfileAvatar } from '@/components/social/profile/profile-avatar';
import { buildContourPath } from '@/lib/contour';
import { useTheme } from '@/lib/theme';

const ARTWORK_SIZE = 720;
const RING_ASPECT_RATIO = 0.88;
const RINGS = [86, 106, 129, 156, 187, 223, 264, 310].map((radius, index) => ({
  path: buildContourPath(radius, RING_ASPECT_RATIO),
  opacity: 0.55 * 0.8 ** index,
}));
const RING_FADE_HEIGHT = 100;
const PULSE_SCALE = 1.08;
const PULSE_DURATION_MS = 1100;

type PeerPortraitProps = { peer: ProfileSummary; isPulsing?: boolean };

/** An avatar at the centre of a green's contour lines, which extend beyond its layout. */
export function PeerPortrait({ peer, isPulsing = false }: PeerPortraitProps): ReactElement {
  const { colors } = useTheme();
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  // Reanimated skips the animation under Reduce Motion.
  useEffect(() => {
    if (isPulsing) {
      scale.set(withRepeat(withTiming(PULSE_SCALE, { duration: PULSE_DURATION_MS }), -1, true));
    }
    return () => scale.set(1);
  }, [isPulsing, scale]);

  return (
    <View aria-hidden style={styles.portrait}>
      <Animated.View style={[styles.rings, animatedStyle]}>
        <Svg
          width={ARTWORK_SIZE}
          height={ARTWORK_SIZE}
          viewBox={`${-ARTWORK_SIZE / 2} ${-ARTWORK_SIZE / 2} ${ARTWORK_SIZE} ${ARTWORK_SIZE}`}
        >
          {/* The lines fade out below the avatar, where text follows. */}
          <Defs>
            <LinearGradient
              id="ring-fade"
              gradientUnits="userSpaceOnUse"
              x1={0}
              y1={0}
              x2={0}
              y2={RING_FADE_HEIGHT}
            >
              <Stop offset="0" stopColor={colors.onBrandSecondary} />
              <Stop offset="1" stopColor={colors.onBrandSecondary} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          {RINGS.map(({ path, opacity }) => (
            <Path
              key={path}
              d={path}
              fill="none"
              stroke="url(#ring-fade)"
              strokeOpacity={opacity}
            />
          ))}
        </Svg>
      </Animated.View>
      <ProfileAvatar profile={peer} size="xl" isOnBrand />
    </View>
  );
}

const styles = StyleSheet.create({
  portrait: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  rings: { position: 'absolute', width: ARTWORK_SIZE, height: ARTWORK_SIZE },
});
