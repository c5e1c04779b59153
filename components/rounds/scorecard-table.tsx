import {
  calculateRoundTotals,
  getDisplayHoleNumber,
  HOLES_PER_NINE,
  type HoleResult,
} from '@niblick/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ScoreMark } from '@/components/rounds/score-mark';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText, type AppTextProps } from '@/components/ui/app-text';
import { MAX_FONT_SCALE, SIZE, SPACING } from '@/constants/theme';
import { describeHole } from '@/lib/format/hole';
import { createThemedStyles } from '@/lib/theme';

const ROW_HEIGHT = 20;
const SCORE_ROW_HEIGHT = 28;
const SCORE_COLUMN_FLEX = 1.4;

type ScorecardTableProps = {
  holes: HoleResult[];
  firstHoleNumber?: number;
  /** Makes each hole a button. Holes are then rows, because nine columns are too narrow to tap. */
  onHolePress?: (holeNumber: number) => void;
};

/** The whole card, one table per nine. */
export function ScorecardTable({ holes, ...tableProps }: ScorecardTableProps): ReactElement {
  const horizontalStyles = useHorizontalStyles();
  const verticalStyles = useVerticalStyles();
  const styles = tableProps.onHolePress ? verticalStyles : horizontalStyles;
  const nineProps = { ...tableProps, styles, hasPutts: holes.some((hole) => hole.putts !== null) };

  return (
    <View style={styles.card}>
      <NineTable holes={holes.slice(0, HOLES_PER_NINE)} {...nineProps} />
      {holes.length > HOLES_PER_NINE && (
        <NineTable holes={holes.slice(HOLES_PER_NINE)} {...nineProps} />
      )}
    </View>
  );
}

type NineTableProps = ScorecardTableProps & {
  hasPutts: boolean;
  styles: ReturnType<typeof useHorizontalStyles | typeof useVerticalStyles>;
};

function NineTable({
  holes,
  firstHoleNumber = 1,
  hasPutts,
  styles,
  onHolePress,
}: NineTableProps): ReactElement {
  const { totalStrokes, totalPutts, scoredHoleCount } = calculateRoundTotals(holes);
  const totalPar = holes.reduce((sum, hole) => sum + hole.par, 0);
  const isFrontNine = holes.some(
    (hole) => getDisplayHoleNumber(hole.number, firstHoleNumber) === 1,
  );
  const totalLabel = isFrontNine ? 'Out' : 'In';
  // The four headings of a vertical table fill its width at the default text size.
  const canScaleHeadings = onHolePress === undefined;

  function renderHole(hole: HoleResult): ReactElement {
    const displayNumber = getDisplayHoleNumber(hole.number, firstHoleNumber);
    const holeProps = { 'aria-label': describeHole(hole, displayNumber), style: styles.hole };
    const cells = (
      <>
        <Cell style={styles.cell}>{displayNumber}</Cell>
        <Cell variant="detail" style={styles.cell}>
          {hole.par}
        </Cell>
        <View style={styles.markCell}>
          <ScoreMark strokes={hole.strokes} par={hole.par} />
        </View>
        {hasPutts && (
          <Cell variant="chip" color="secondaryText" style={styles.cell}>
            {hole.putts ?? '·'}
          </Cell>
        )}
      </>
    );

    return onHolePress ? (
      <AppPressable key={hole.number} onPress={() => onHolePress(hole.number)} {...holeProps}>
        {cells}
      </AppPressable>
    ) : (
      <View key={hole.number} accessible role="group" {...holeProps}>
        {cells}
      </View>
    );
  }

  return (
    <View style={styles.nine}>
      <View aria-hidden style={styles.headings}>
        <Cell allowFontScaling={canScaleHeadings} style={styles.cell}>
          Hole
        </Cell>
        <Cell allowFontScaling={canScaleHeadings} style={styles.cell}>
          Par
        </Cell>
        <View style={styles.scoreCell}>
          <Cell allowFontScaling={canScaleHeadings}>Score</Cell>
        </View>
        {hasPutts && (
          <Cell allowFontScaling={canScaleHeadings} style={styles.cell}>
            Putts
          </Cell>
        )}
      </View>
      {holes.map(renderHole)}
      <View
        accessible
        role="group"
        aria-label={`${totalLabel}: ${scoredHoleCount > 0 ? totalStrokes : 'not scored'}`}
        style={styles.totals}
      >
        <Cell style={styles.cell}>{totalLabel}</Cell>
        <Cell variant="detail" style={styles.cell}>
          {totalPar}
        </Cell>
        <View style={styles.scoreCell}>
          <Cell variant="numeral" color="text">
            {scoredHoleCount > 0 ? totalStrokes : '–'}
          </Cell>
        </View>
        {hasPutts && (
          <Cell variant="chip" color="secondaryText" style={styles.cell}>
            {totalPutts ?? '–'}
          </Cell>
        )}
      </View>
    </View>
  );
}

function Cell(textProps: AppTextProps): ReactElement {
  return (
    <AppText
      variant="caption"
      color="tertiaryText"
      maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
      {...textProps}
    />
  );
}

const useHorizontalStyles = createThemedStyles((colors) => ({
  card: {},
  nine: {
    flexDirection: 'row',
    paddingVertical: SPACING.xs,
    borderBottomWidth: SIZE.border,
    borderBottomColor: colors.divider,
  },
  headings: { paddingRight: SPACING.xs },
  hole: { flex: 1, alignItems: 'center' },
  totals: { minWidth: SPACING.xl, alignItems: 'flex-end' },
  cell: { lineHeight: ROW_HEIGHT },
  scoreCell: { height: SCORE_ROW_HEIGHT, justifyContent: 'center' },
  markCell: {
    height: SCORE_ROW_HEIGHT,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

const useVerticalStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', gap: SPACING.md },
  nine: { flex: 1 },
  headings: {
    flexDirection: 'row',
    paddingVertical: SPACING.sm,
    borderBottomWidth: SIZE.border,
    borderBottomColor: colors.text,
  },
  hole: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: SIZE.border,
    borderBottomColor: colors.divider,
  },
  totals: { flexDirection: 'row', alignItems: 'center', paddingTop: SPACING.md },
  cell: { flex: 1, textAlign: 'center' },
  scoreCell: { flex: SCORE_COLUMN_FLEX, alignItems: 'center' },
  markCell: { flex: SCORE_COLUMN_FLEX, alignItems: 'center' },
}));
