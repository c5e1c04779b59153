import {
  type BookingFormInput,
  FULL_ROUND_HOLE_COUNT,
  getCoursePars,
  type HoleScore,
} from '@niblick/domain';
import { useRef, useState } from 'react';

import { type BookingForm, toRatingInput } from '@/components/rounds/form/booking-form';
import { useFindLatestRoundOnLayout } from '@/lib/data/rounds';

type CourseValues = Pick<BookingFormInput, 'pars' | 'courseRating' | 'slopeRating'>;

type RememberedCourse = {
  isRemembered: boolean;
  /** Call this after the course or the holes change. */
  fillFromLatestRound: () => Promise<void>;
  /** Call this after the user edits a par, so that the edit is not reverted. */
  keepValues: () => void;
};

/**
 * Copies the pars, rating and slope from the latest round on the same holes of the course. Each of
 * `existingHoles` that has strokes keeps its par.
 */
export function useRememberedCourse(
  form: BookingForm,
  existingHoles: HoleScore[],
): RememberedCourse {
  const findLatestRound = useFindLatestRoundOnLayout();
  const [isRemembered, setIsRemembered] = useState(false);
  // Typing "Oak Hollow West" passes through "Oak Hollow", so a fill must be revertible.
  const valuesBeforeFillRef = useRef<CourseValues | null>(null);
  const lastLookupIdRef = useRef(0);

  function setCourseValues({ pars, courseRating, slopeRating }: CourseValues): void {
    form.setValue('pars', pars, { shouldDirty: true });
    form.setValue('courseRating', courseRating, { shouldDirty: true });
    form.setValue('slopeRating', slopeRating, { shouldDirty: true });
  }

  function keepValues(): void {
    valuesBeforeFillRef.current = null;
    setIsRemembered(false);
  }

  async function fillFromLatestRound(): Promise<void> {
    lastLookupIdRef.current += 1;
    const lookupId = lastLookupIdRef.current;
    const { course, holeCount, firstHoleNumber } = form.getValues();
    // A full round also covers either nine.
    const latestRound =
      (await findLatestRound({ course, holeCount, firstHoleNumber })) ??
      (await findLatestRound({ course, holeCount: FULL_ROUND_HOLE_COUNT, firstHoleNumber: 1 }));
    if (lookupId !== lastLookupIdRef.current) return;

    if (latestRound === null) {
      if (valuesBeforeFillRef.current) setCourseValues(valuesBeforeFillRef.current);
      keepValues();
      return;
    }

    const pars = getCoursePars(latestRound, firstHoleNumber);
    for (const hole of existingHoles) {
      if (hole.strokes !== null) pars[hole.number - 1] = hole.par;
    }
    valuesBeforeFillRef.current ??= form.getValues();
    const hasRating = latestRound.courseRating !== null;
    const rating = hasRating ? toRatingInput(latestRound) : valuesBeforeFillRef.current;
    setCourseValues({ ...rating, pars });
    setIsRemembered(true);
  }

  return { isRemembered, fillFromLatestRound, keepValues };
}
