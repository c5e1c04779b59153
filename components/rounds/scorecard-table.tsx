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

type ScorecardTableProps = {
  holes: HoleResult[];
  firstHoleNumber?: number;
  /** Makes each hole's column a button. */
  onHolePress?: (holeNumber: number) => void;
};

/** The whole card, one table per nine. */
export function ScorecardTable({ holes, ...nineProps }: ScorecardTableProps): ReactElement {
  const hasPutts = holes.some((hole) => hole.putts !== null);

  return (
    <View>
      <NineTable holes={holes.slice(0, HOLES_PER_NINE)} hasPutts={hasPutts} {...nineProps} />
      {holes.length > HOLES_PER_NINE && (
        <NineTable holes={holes.slice(HOLES_PER_NINE)} hasPutts={hasPutts} {...nineProps} />
      )}
    </View>
  );
}

function NineTable({
  holes,
  firstHoleNumber = 1,
  hasPutts,
  onHolePress,
}: ScorecardTableProps & { hasPutts: boolean }): ReactElement {
  const styles = useStyles();
  const { totalStrokes, totalPutts, scoredHoleCount } = calculateRoundTotals(holes);
  const totalPar = holes.reduce((sum, hole) => sum + hole.par, 0);
  const isFrontNine = holes.some(
    (hole) => getDisplayHoleNumber(hole.number, firstHoleNumber) === 1,
  );
  const totalLabel = isFrontNine ? 'Out' : 'In';

  return (
    <View style={styles.table}>
      <View aria-hidden style={styles.labelColumn}>
        <Cell>Hole</Cell>
        <Cell>Par</Cell>
        <View style={styles.scoreCell}>
          <Cell>Score</Cell>
        </View>
        {hasPutts && <Cell>Putts</Cell>}
      </View>
      {holes.map((hole) => (
        <ScorecardColumn
          key={hole.number}
          hole={hole}
          displayNumber={getDisplayHoleNumber(hole.number, firstHoleNumber)}
          hasPutts={hasPutts}
          onPress={onHolePress}
        />
      ))}
      <View
        accessible
        role="group"
        aria-label={`${totalLabel}: ${scoredHoleCount > 0 ? totalStrokes : 'not scored'}`}
        style={styles.totalColumn}
      >
        <Cell>{totalLabel}</Cell>
        <Cell variant="detail">{totalPar}</Cell>
        <View style={styles.scoreCell}>
          <Cell variant="numeral" color="text">
            {scoredHoleCount > 0 ? totalStrokes : '–'}
          </Cell>
        </View>
        {hasPutts && (
          <Cell variant="chip" color="secondaryText">
            {totalPutts ?? '–'}
          </Cell>
        )}
      </View>
    </View>
  );
}

type ScorecardColumnProps = {
  hole: HoleResult;
  displayNumber: number;
  hasPutts: boolean;
  onPress?: (holeNumber: number) => void;
};

function ScorecardColumn({
  hole,
  displayNumber,
  hasPutts,
  onPress,
}: ScorecardColumnProps): ReactElement {
  const styles = useStyles();
  const label = describeHole(hole, displayNumber);
  const cells = (
    <>
      <Cell>{displayNumber}</Cell>
      <Cell variant="detail">{hole.par}</Cell>
      <View style={[styles.scoreCell, styles.markCell]}>
        <ScoreMark strokes={hole.strokes} par={hole.par} />
      </View>
      {hasPutts && (
        <Cell variant="chip" color="secondaryText">
          {hole.putts ?? '·'}
        </Cell>
      )}
    </>
  );

  if (!onPress) {
    return (
      <View accessible role="group" aria-label={label} style={styles.holeColumn}>
        {cells}
      </View>
    );
  }
  return (
    <AppPressable aria-label={label} onPress={() => onPress(hole.number)} style={styles.holeColumn}>
      {cells}
    </AppPressable>
  );
}

function Cell(textProps: AppTextProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.cell}>
      <AppText
        variant="caption"
        color="tertiaryText"
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        {...textProps}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  table: {
    flexDirection: 'row',
    paddingVertical: SPACING.xs,
    borderBottomWidth: SIZE.border,
    borderBottomColor: colors.divider,
  },
  labelColumn: { paddingRight: SPACING.xs },
  holeColumn: { flex: 1, alignItems: 'center' },
  totalColumn: { minWidth: SPACING.xl, alignItems: 'flex-end' },
  cell: { height: ROW_HEIGHT, justifyContent: 'center' },
  scoreCell: { height: SCORE_ROW_HEIGHT, justifyContent: 'center' },
  markCell: { alignSelf: 'stretch', alignItems: 'center' },
}));
