import type { GuideVideo } from '@niblick/domain';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AccessBadge } from '@/components/guides/access-badge';
import { ARTWORK_ASPECT_RATIO, Poster } from '@/components/guides/poster';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText, type AppTextProps } from '@/components/ui/app-text';
import { MAX_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { describeGuide, GUIDE_CATEGORY_LABELS } from '@/lib/format/guide';
import { createThemedStyles } from '@/lib/theme';

const TILE_PADDING = SPACING.sm + SPACING.xxs;
const MIN_CAPTION_HEIGHT = 60;
const CATEGORY_OPACITY = 0.84;
const MIN_REGULAR_WINDOW_WIDTH = 380;

type PosterTileProps = { guide: GuideVideo; onPress: () => void };

/** The caption lies below the artwork, so the tile grows with a long title or large text. */
export function PosterTile({ guide, onPress }: PosterTileProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
  const textProps: AppTextProps = {
    color: guide.posterTone === 'dark' ? 'onMedia' : 'media',
    maxFontSizeMultiplier: MAX_FONT_SCALE.compact,
  };

  return (
    <AppPressable
      aria-label={describeGuide(guide)}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: guide.posterColor }]}
    >
      <Poster guide={guide} style={styles.artwork}>
        <AccessBadge guide={guide} style={styles.badge} />
      </Poster>
      <View style={styles.caption}>
        <AppText variant="label" style={styles.category} {...textProps}>
          {GUIDE_CATEGORY_LABELS[guide.category]}
        </AppText>
        <AppText variant={isNarrow ? 'chip' : 'listTitle'} {...textProps}>
          {guide.title}
        </AppText>
      </View>
    </AppPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { flexGrow: 1, overflow: 'hidden', borderRadius: RADIUS.md },
  artwork: { aspectRatio: ARTWORK_ASPECT_RATIO, padding: TILE_PADDING },
  badge: { alignSelf: 'flex-start', backgroundColor: colors.background },
  caption: {
    flexGrow: 1,
    minHeight: MIN_CAPTION_HEIGHT,
    justifyContent: 'flex-end',
    padding: TILE_PADDING,
    paddingTop: SPACING.xs,
  },
  category: { opacity: CATEGORY_OPACITY },
}));
