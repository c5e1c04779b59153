import type { GuideVideo } from '@niblick/domain';
import { Image, type ImageContentPosition } from 'expo-image';
import { type ReactElement, type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { MOTION } from '@/constants/theme';
import { useMediaUrl } from '@/lib/api/use-media-url';
import { useIsOffline } from '@/lib/data/connectivity';

/** The top of a poster image, which holds the artwork. The rest is filled with `posterColor`. */
export const ARTWORK_ASPECT_RATIO = 640 / 576;

type PosterProps = {
  guide: GuideVideo;
  contentPosition?: ImageContentPosition;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** A plain tile in the poster's colour shows until the image loads, and if it fails. */
export function Poster({
  guide,
  contentPosition = 'top',
  style,
  children,
}: PosterProps): ReactElement {
  const url = useMediaUrl(guide.posterUrl);
  const isOffline = useIsOffline();
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <View style={[styles.poster, { backgroundColor: guide.posterColor }, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Image
          // The new key requests a failed image again when the connection returns.
          key={hasFailed && !isOffline ? 'retry' : 'initial'}
          source={url}
          recyclingKey={guide.id}
          contentPosition={contentPosition}
          transition={MOTION.enterDurationMs}
          onError={() => setHasFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ poster: { overflow: 'hidden' } });
