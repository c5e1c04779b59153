import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { SCENE_BOUNDS } from '@/components/auth/auth-scenes';
import { AppText } from '@/components/ui/app-text';
import { ContourRings } from '@/components/ui/contour-motif';
import { IconButton } from '@/components/ui/icon-button';
import { SPACING } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/lib/theme';

const MIN_SCENE_AREA_HEIGHT = 64;
/** At least this much of a scene is in view, in the scene's units. */
const MIN_SCENE_WIDTH = 260;
/** The scene's origin, as a fraction of the width. */
const SCENE_ORIGIN_X = 0.68;
const RING_STROKE_WIDTH = 0.7;

export type AuthHeroProps = { scene: ReactElement; headline: string; message: string };

/** The brand panel above a form. It takes the spare height, and scales its scene to fit. */
export function AuthHero({ scene, headline, message }: AuthHeroProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const [sceneArea, setSceneArea] = useState<LayoutRectangle | null>(null);

  return (
    <View style={styles.hero}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {sceneArea !== null && sceneArea.width > 0 && <Artwork scene={scene} area={sceneArea} />}
      </View>
      <View style={styles.sceneArea} onLayout={(event) => setSceneArea(event.nativeEvent.layout)}>
        <IconButton icon="chevron-left" label="Back" color="onBrand" onPress={navigation.goBack} />
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant="title" color="onBrand">
          {headline}
        </AppText>
        <AppText color="onBrandSecondary">{message}</AppText>
      </View>
    </View>
  );
}

function Artwork({ scene, area }: { scene: ReactElement; area: LayoutRectangle }): ReactElement {
  const { colors } = useTheme();
  const { top, bottom } = SCENE_BOUNDS;
  const scale = Math.min(area.height / (bottom - top), area.width / MIN_SCENE_WIDTH);
  const originY = (area.height - scale * (top + bottom)) / 2;

  return (
    <Svg width="100%" height="100%">
      <G transform={`translate(${area.width * SCENE_ORIGIN_X} ${originY}) scale(${scale})`}>
        <G strokeWidth={RING_STROKE_WIDTH / scale}>
          <ContourRings ringCount={12} spacing={20} color={colors.onBrandSecondary} />
        </G>
        {scene}
      </G>
    </Svg>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: { flexGrow: 1, overflow: 'hidden', backgroundColor: colors.brand },
  sceneArea: {
    flexGrow: 1,
    minHeight: MIN_SCENE_AREA_HEIGHT,
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.xs,
  },
  text: { gap: SPACING.xs, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.lg },
}));
