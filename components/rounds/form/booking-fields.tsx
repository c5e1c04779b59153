import { FULL_ROUND_HOLE_COUNT, type HoleScore, type Par } from '@niblick/domain';
import { memo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { type BookingForm, type RoundFormMode } from '@/components/rounds/form/booking-form';
import { CourseField } from '@/components/rounds/form/course-field';
import { HoleRangeFields } from '@/components/rounds/form/hole-range-fields';
import { PackingEditor } from '@/components/rounds/form/packing-editor';
import { ParGrid } from '@/components/rounds/form/par-grid';
import { TeeTimeFields } from '@/components/rounds/form/tee-time-fields';
import { useRememberedCourse } from '@/components/rounds/form/use-remembered-course';
import { RatingRow } from '@/components/rounds/rating-row';
import { DeferredContent } from '@/components/ui/deferred-content';
import { SPACING } from '@/constants/theme';

type BookingFieldsProps = {
  form: BookingForm;
  mode: RoundFormMode;
  courseNames: string[];
  /** The holes of the round being edited. */
  existingHoles?: HoleScore[];
};

/** Memoized, because `useForm` renders its owner again on mount and on a change of form state. */
export const BookingFields = memo(function BookingFields({
  form,
  mode,
  courseNames,
  existingHoles = [],
}: BookingFieldsProps): ReactElement {
  const { isRemembered, fillFromLatestRound, keepPars, saveRating } = useRememberedCourse(
    form,
    existingHoles,
  );
  const [holeCount, firstHoleNumber, pars, packing, courseRating, slopeRating] = useWatch({
    control: form.control,
    name: ['holeCount', 'firstHoleNumber', 'pars', 'packing', 'courseRating', 'slopeRating'],
  });

  function handleHoleRangeChange(): void {
    keepPars();
    void fillFromLatestRound();
  }

  function handleParsChange(visiblePars: Par[]): void {
    keepPars();
    form.setValue('pars', [...visiblePars, ...pars.slice(holeCount)], { shouldDirty: true });
  }

  return (
    <>
      <View style={styles.fields}>
        <CourseField
          form={form}
          courseNames={courseNames}
          onCourseChange={() => void fillFromLatestRound()}
        />
        {mode !== 'play' && <TeeTimeFields form={form} mode={mode} />}
        <HoleRangeFields
          form={form}
          existingHoles={existingHoles}
          onChange={handleHoleRangeChange}
        />
      </View>
      <ParGrid
        pars={pars.slice(0, holeCount)}
        firstHoleNumber={firstHoleNumber}
        isRemembered={isRemembered}
        onChange={handleParsChange}
      />
      <DeferredContent>
        {(mode === 'book' || mode === 'edit') && (
          <PackingEditor
            items={packing}
            onChange={(items) => form.setValue('packing', items, { shouldDirty: true })}
          />
        )}
        {holeCount === FULL_ROUND_HOLE_COUNT && (
          <RatingRow values={{ courseRating, slopeRating }} onSave={saveRating} />
        )}
      </DeferredContent>
    </>
  );
});

const styles = StyleSheet.create({ fields: { gap: SPACING.lg, paddingTop: SPACING.sm } });
