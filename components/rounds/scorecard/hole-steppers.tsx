import {
  getStepperValues,
  getHole,
  MAX_STROKE_COUNT,
  MIN_STROKE_COUNT,
  stepPutts,
  stepStrokes,
} from '@niblick/domain';
import { useCallback, type ReactElement } from 'react';

import { ScoreStepper } from '@/components/rounds/scorecard/score-stepper';
import { useLatestRound } from '@/components/rounds/scorecard/scorecard-round-context';
import type { EditRound } from '@/lib/data/editable-round';

type HoleSteppersProps = {
  holeNumber: number;
  typicalScoreToPar: number;
  isCountingPutts: boolean;
  isCompact: boolean;
  editRound: EditRound;
};

export function HoleSteppers({
  holeNumber,
  typicalScoreToPar,
  isCountingPutts,
  isCompact,
  editRound,
}: HoleSteppersProps): ReactElement {
  const hole = getHole(useLatestRound(), holeNumber);
  const { strokes, putts } = getStepperValues(hole, typicalScoreToPar);

  // A step is relative to the latest round, so taps that arrive before a render still add up.
  const handleStrokesStep = useCallback(
    (delta: number) =>
      editRound((round, now) => stepStrokes(round, { holeNumber, typicalScoreToPar }, delta, now)),
    [editRound, holeNumber, typicalScoreToPar],
  );
  const handlePuttsStep = useCallback(
    (delta: number) =>
      editRound((round, now) => stepPutts(round, { holeNumber, typicalScoreToPar }, delta, now)),
    [editRound, holeNumber, typicalScoreToPar],
  );

  return (
    <>
      <ScoreStepper
        label="Strokes"
        value={strokes}
        min={MIN_STROKE_COUNT}
        max={MAX_STROKE_COUNT}
        par={hole.par}
        isSuggested={hole.strokes === null}
        isCompact={isCompact}
        onStep={handleStrokesStep}
      />
      {isCountingPutts && (
        <ScoreStepper
          label="Putts"
          value={putts}
          min={0}
          max={strokes}
          isSuggested={hole.putts === null}
          isCompact={isCompact}
          onStep={handlePuttsStep}
        />
      )}
    </>
  );
}
