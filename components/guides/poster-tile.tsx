import type { GuideVideo } from '@niblick/domain';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AccessBadge } from '@/components/guides/access-badge';
import { Poster, POSTER_ASPECT_RATIO } from '@/components/guides/poster';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText, type AppTextProps } from '@/components/ui/app-text';
import { MAX_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { describeGuide, GUIDE_CATEGORY_LABELS } from '@/lib/format/guide';
import { createThemedStyles } from '@/lib/theme';

const CATEGORY_OPACITY = 0.84;
/** With less width per unit of font scale, a two-line title would overlap the artwork. */
const MIN_REGULAR_WINDOW_WIDTH = 380;

type PosterTileProps = { guide: GuideVideo; onPress: () => void };

export function PosterTile({ guide, onPress }: PosterTileProps): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const titleVariant = width / fontScale < MIN_REGULAR_WINDOW_WIDTH ? 'chip' : 'listTitle';
  const textProps: AppTextProps = {
    color: guide.posterTone === 'dark' ? 'onMedia' : 'media',
    maxFontSizeMultiplier: MAX_FONT_SCALE.compact,
  };

  return (
    <AppPressable aria-label={describeGuide(guide)} onPress={onPress}>
      <Poster guide={guide} style={styles.poster}>
        <AccessBadge guide={guide} style={styles.badge} />
        <View>
          <AppText variant="label" numberOfLines={1} style={styles.category} {...textProps}>
            {GUIDE_CATEGORY_LABELS[guide.category]}
          </AppText>
          <AppText variant={titleVariant} numberOfLines={3} {...textProps}>
            {guide.title}
          </AppText>
        </View>
      </Poster>
    </AppPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  poster: {
    aspectRatio: POSTER_ASPECT_RATIO,
    justifyContent: 'space-between',
    padding: SPACING.sm + SPACING.xxs,
    borderRadius: RADIUS.md,
  },
  badge: { alignSelf: 'flex-start', backgroundColor: colors.background },
  category: { opacity: CATEGORY_OPACITY },
}));
