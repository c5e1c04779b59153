import {
  areAllHolesScored,
  getNextHoleNumber,
  getStepperValues,
  getHole,
  isPlayed,
  stepPutts,
  stepStrokes,
} from '@niblick/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDeferredRound } from '@/components/rounds/scorecard/scorecard-round-context';
import { Button, type ButtonProps } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { MAX_FONT_SCALE, SPACING } from '@/constants/theme';
import type { EditRound } from '@/lib/data/editable-round';
import { formatCount } from '@/lib/format/text';
import { playLightHaptic } from '@/lib/haptics';

/** After Save the button acts on the next hole, so it ignores the second half of a double tap. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

type ScorecardFooterProps = {
  holeNumber: number;
  typicalScoreToPar: number;
  isCountingPutts: boolean;
  editRound: EditRound;
  onSelectHole: (holeNumber: number) => void;
  onFinish: () => Promise<void>;
  onDone: () => void;
};

export function ScorecardFooter({
  holeNumber,
  typicalScoreToPar,
  isCountingPutts,
  editRound,
  onSelectHole,
  onFinish,
  onDone,
}: ScorecardFooterProps): ReactElement {
  const round = useDeferredRound();
  const hole = getHole(round, holeNumber);
  const { strokes, putts } = getStepperValues(hole, typicalScoreToPar);
  const wasPlayedWithoutPutts =
    isPlayed(round) && round.holes.every((roundHole) => roundHole.putts === null);
  const isMissingPutts = hole.putts === null && isCountingPutts && !wasPlayedWithoutPutts;
  const isHoleRecorded = hole.strokes !== null && !isMissingPutts;
  const [isIgnoringTaps, setIsIgnoringTaps] = useState(false);

  useEffect(() => {
    if (!isIgnoringTaps) return undefined;
    const timer = setTimeout(() => setIsIgnoringTaps(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isIgnoringTaps]);

  function handleSave(): void {
    playLightHaptic();
    setIsIgnoringTaps(true);
    const target = { holeNumber, typicalScoreToPar };
    const stepScore = isCountingPutts ? stepPutts : stepStrokes;
    // A step of 0 records the values as shown.
    void editRound((latestRound, now) => stepScore(latestRound, target, 0, now));
    onSelectHole(getNextHoleNumber(round.holes, holeNumber));
  }

  function getMainAction(): ButtonProps {
    if (isHoleRecorded && isPlayed(round)) return { label: 'Done', onPress: onDone };
    if (isHoleRecorded && areAllHolesScored(round.holes)) {
      return { label: 'Finish', icon: 'flag-triangle-right', onPress: onFinish };
    }
    const label = isCountingPutts
      ? `Save ${strokes}, ${formatCount(putts, 'putt')}`
      : `Save ${strokes}`;
    return { label, trailingIcon: 'arrow-right', onPress: handleSave };
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label="Previous hole"
        variant="outlined"
        disabled={holeNumber === 1}
        onPress={() => onSelectHole(holeNumber - 1)}
      />
      {/* A collapsable view would re-parent the button, and take the screen reader's focus off it. */}
      <View
        collapsable={false}
        pointerEvents={isIgnoringTaps ? 'none' : 'auto'}
        style={styles.mainButton}
      >
        <Button {...getMainAction()} maxFontScale={MAX_FONT_SCALE.compact} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  mainButton: { flex: 1 },
});
