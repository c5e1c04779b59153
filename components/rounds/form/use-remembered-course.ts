import {
  FULL_ROUND_HOLE_COUNT,
  getCoursePars,
  type HoleScore,
  type Par,
  type RatingFields,
  type RatingFormInput,
  type Round,
} from '@niblick/domain';
import { useRef, useState } from 'react';

import { type BookingForm, toRatingInput } from '@/components/rounds/form/booking-form';
import { useFindLatestRoundOnLayout } from '@/lib/data/rounds';

type RememberedCourse = {
  isRemembered: boolean;
  /** Call this after the course or the holes change. */
  fillFromLatestRound: () => Promise<void>;
  /** Call this when the user edits the pars, so that the edit is not reverted. */
  keepPars: () => void;
  /** Sets a rating that the user entered, which is never reverted. */
  saveRating: (rating: RatingFields) => void;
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
  const parsBeforeFillRef = useRef<Par[] | null>(null);
  const ratingBeforeFillRef = useRef<RatingFormInput | null>(null);
  const lastLookupIdRef = useRef(0);

  function setRating({ courseRating, slopeRating }: RatingFormInput): void {
    form.setValue('courseRating', courseRating, { shouldDirty: true });
    form.setValue('slopeRating', slopeRating, { shouldDirty: true });
  }

  function saveRating(rating: RatingFields): void {
    ratingBeforeFillRef.current = null;
    setRating(toRatingInput(rating));
  }

  function fillRating(latestRound: Round | null): void {
    if (latestRound !== null && latestRound.courseRating !== null) {
      ratingBeforeFillRef.current ??= form.getValues();
      setRating(toRatingInput(latestRound));
    } else if (ratingBeforeFillRef.current !== null) {
      setRating(ratingBeforeFillRef.current);
    }
  }

  function keepPars(): void {
    parsBeforeFillRef.current = null;
    setIsRemembered(false);
  }

  function fillPars(latestRound: Round | null): void {
    if (latestRound === null) {
      if (parsBeforeFillRef.current !== null) {
        form.setValue('pars', parsBeforeFillRef.current, { shouldDirty: true });
      }
      keepPars();
      return;
    }
    const pars = getCoursePars(latestRound, form.getValues('firstHoleNumber'));
    for (const hole of existingHoles) {
      if (hole.strokes !== null) pars[hole.number - 1] = hole.par;
    }
    parsBeforeFillRef.current ??= form.getValues('pars');
    form.setValue('pars', pars, { shouldDirty: true });
    setIsRemembered(true);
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

    fillPars(latestRound);
    fillRating(latestRound);
  }

  return { isRemembered, fillFromLatestRound, keepPars, saveRating };
}
