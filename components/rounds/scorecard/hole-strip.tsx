import { getDisplayHoleNumber, type HoleResult } from '@niblick/domain';
import { memo, useCallback, useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ScoreMark } from '@/components/rounds/score-mark';
import { useDeferredRound } from '@/components/rounds/scorecard/scorecard-round-context';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { MAX_FONT_SCALE, SIZE, SPACING } from '@/constants/theme';
import { describeHole } from '@/lib/format/hole';
import { createThemedStyles } from '@/lib/theme';

type HoleStripProps = {
  selectedHoleNumber: number;
  onSelect: (holeNumber: number) => void;
};

/** Every hole's score in one scrolling line, centred on the selected hole. */
export function HoleStrip({ selectedHoleNumber, onSelect }: HoleStripProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const stripWidth = useWindowDimensions().width - 2 * SPACING.gutter;
  // Whole cells fill the strip, so that no hole number is cut at its edges.
  const visibleCellCount = Math.floor(stripWidth / SIZE.touchTarget);
  const cellWidth = stripWidth / visibleCellCount;
  const scrollOffset =
    Math.max(0, selectedHoleNumber - 1 - Math.floor(visibleCellCount / 2)) * cellWidth;

  const scrollToSelectedHole = useCallback(() => {
    scrollViewRef.current?.scrollTo({ x: scrollOffset, animated: !isMotionReduced });
  }, [scrollOffset, isMotionReduced]);

  useEffect(scrollToSelectedHole, [scrollToSelectedHole]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={scrollToSelectedHole}
      style={styles.strip}
    >
      <HoleCells
        selectedHoleNumber={selectedHoleNumber}
        cellWidth={cellWidth}
        onSelect={onSelect}
      />
    </ScrollView>
  );
}

function HoleCells({
  selectedHoleNumber,
  cellWidth,
  onSelect,
}: HoleStripProps & { cellWidth: number }): ReactElement {
  const { holes, firstHoleNumber } = useDeferredRound();
  const styles = useStyles();

  return (
    <View role="tablist" style={styles.cells}>
      {holes.map((hole) => (
        <HoleCell
          key={hole.number}
          hole={hole}
          width={cellWidth}
          displayNumber={getDisplayHoleNumber(hole.number, firstHoleNumber)}
          isSelected={hole.number === selectedHoleNumber}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

type HoleCellProps = {
  hole: HoleResult;
  width: number;
  displayNumber: number;
  isSelected: boolean;
  onSelect: (holeNumber: number) => void;
};

const HoleCell = memo(function HoleCell({
  hole,
  width,
  displayNumber,
  isSelected,
  onSelect,
}: HoleCellProps): ReactElement {
  const styles = useStyles();

  return (
    <AppPressable
      role="tab"
      aria-label={describeHole(hole, displayNumber)}
      aria-selected={isSelected}
      onPress={() => onSelect(hole.number)}
      style={[styles.cell, { width }, isSelected && styles.selected]}
    >
      <AppText
        variant="caption"
        color={isSelected ? 'primary' : 'tertiaryText'}
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
      >
        {displayNumber}
      </AppText>
      <ScoreMark strokes={hole.strokes} par={hole.par} />
    </AppPressable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  strip: {
    flexGrow: 0,
    flexShrink: 0,
    borderTopWidth: SIZE.border,
    borderBottomWidth: SIZE.border,
    borderColor: colors.divider,
  },
  cells: { flexDirection: 'row' },
  cell: {
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  selected: { backgroundColor: colors.primaryContainer },
}));
