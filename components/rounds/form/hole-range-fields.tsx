import {
  FULL_ROUND_HOLE_COUNT,
  hasScoreAfterNinthHole,
  hasScoredHole,
  type HoleCount,
  HOLES_PER_NINE,
  type HoleScore,
  type Round,
  swapNines,
} from '@niblick/domain';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type { BookingForm } from '@/components/rounds/form/booking-form';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { SegmentedControl } from '@/components/ui/segmented-control';

const HOLE_COUNT_OPTIONS = [
  { value: HOLES_PER_NINE, label: '9 holes' },
  { value: FULL_ROUND_HOLE_COUNT, label: '18 holes' },
] as const;

type HoleRangeFieldsProps = { form: BookingForm; existingHoles: HoleScore[]; onChange: () => void };

/** Selects 18 holes, the front nine or the back nine. */
export function HoleRangeFields({
  form,
  existingHoles,
  onChange,
}: HoleRangeFieldsProps): ReactElement {
  const [holeCount, firstHoleNumber] = useWatch({
    control: form.control,
    name: ['holeCount', 'firstHoleNumber'],
  });
  const [error, setError] = useState<string>();
  const hasScores = hasScoredHole(existingHoles);
  const isFullRound = holeCount === FULL_ROUND_HOLE_COUNT;

  function setFirstHoleNumber(value: Round['firstHoleNumber']): void {
    if (value === firstHoleNumber) return;
    form.setValue('firstHoleNumber', value, { shouldDirty: true });
    // Pars follow the course's holes until there are scores, and then stay with the scores.
    if (!hasScores) form.setValue('pars', swapNines(form.getValues('pars')));
  }

  function handleNineChange(value: Round['firstHoleNumber']): void {
    if (value === firstHoleNumber) return;
    setFirstHoleNumber(value);
    onChange();
  }

  function handleHoleCountChange(value: HoleCount): void {
    if (value === holeCount) return;
    if (value === HOLES_PER_NINE && hasScoreAfterNinthHole(existingHoles)) {
      setError('You’ve scored past the ninth hole. Clear those scores to make this nine holes.');
      return;
    }
    form.setValue('holeCount', value, { shouldDirty: true });
    if (value === FULL_ROUND_HOLE_COUNT && !hasScores) setFirstHoleNumber(1);
    onChange();
  }

  return (
    <Field
      error={error}
      hint={isFullRound && firstHoleNumber === 10 ? 'Holes 10 to 18, then 1 to 9.' : undefined}
    >
      <SegmentedControl
        label="Holes"
        options={HOLE_COUNT_OPTIONS}
        value={holeCount}
        onChange={handleHoleCountChange}
      />
      {!isFullRound && (
        <ChipRow wrap>
          <Chip
            label="Front nine"
            selected={firstHoleNumber === 1}
            onPress={() => handleNineChange(1)}
          />
          <Chip
            label="Back nine"
            selected={firstHoleNumber === 10}
            onPress={() => handleNineChange(10)}
          />
        </ChipRow>
      )}
    </Field>
  );
}
