import { zodResolver } from '@hookform/resolvers/zod';
import {
  type Booking,
  type BookingFormInput,
  bookingFormSchema,
  FULL_ROUND_HOLE_COUNT,
  isPlayed,
  resolveCourseName,
  type Round,
  updateBooking,
} from '@niblick/domain';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { BookingFields } from '@/components/rounds/form/booking-fields';
import {
  createBookingInput,
  type RoundFormMode,
  toBookingInput,
} from '@/components/rounds/form/booking-form';
import { Button } from '@/components/ui/button';
import { ScorecardEmblem } from '@/components/ui/emblems';
import { EmptyState } from '@/components/ui/empty-state';
import { RecordFallbackScreen } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/stack-header';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { useBookingDefaults, useRound } from '@/lib/data/rounds';
import { useApplyEdit } from '@/lib/data/use-apply-edit';
import { addRound, updateRound } from '@/lib/db/round-edits';
import { type StackScreenProps, useStackNavigation } from '@/lib/navigation/routes';
import { useNow } from '@/lib/use-now';

const MODE_LABELS: Record<RoundFormMode, { title: string; submitLabel: string }> = {
  book: { title: 'Book a round', submitLabel: 'Book round' },
  play: { title: 'Play now', submitLabel: 'Start round' },
  past: { title: 'Log a past round', submitLabel: 'Enter scores' },
  edit: { title: 'Edit round', submitLabel: 'Save changes' },
};

export function RoundFormScreen({
  route: { params },
  navigation,
}: StackScreenProps<'RoundForm'>): ReactElement {
  const now = useNow();
  const defaultsQuery = useBookingDefaults();
  const roundQuery = useRound(params.mode === 'edit' ? params.roundId : null);
  const { data: defaults } = defaultsQuery;
  const { data: round } = roundQuery;
  const { title } = MODE_LABELS[params.mode];

  if (defaults && params.mode !== 'edit') {
    const initialValues = createBookingInput(params, defaults.packing, now);
    return (
      <RoundForm
        mode={params.mode}
        initialValues={initialValues}
        courseNames={defaults.courseNames}
      />
    );
  }
  if (!defaults || !round) {
    // The data of `roundQuery` is null for a new round, which the fallback would show as deleted.
    const queries = params.mode === 'edit' ? [roundQuery, defaultsQuery] : [defaultsQuery];
    return <RecordFallbackScreen title={title} subject="round" queries={queries} />;
  }
  if (isPlayed(round)) {
    return (
      <Screen header={<StackHeader title={title} leading="close" />}>
        <EmptyState
          emblem={<ScorecardEmblem />}
          title="This round is finished"
          message="Its booking can’t change now, but its scores can."
        >
          <Button
            label="Correct scores"
            onPress={() => navigation.replace('Scorecard', { roundId: round.id })}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <RoundForm
      mode="edit"
      round={round}
      initialValues={toBookingInput(round)}
      courseNames={defaults.courseNames}
    />
  );
}

type RoundFormProps = {
  mode: RoundFormMode;
  /** The round being edited. */
  round?: Round;
  initialValues: BookingFormInput;
  courseNames: string[];
};

function RoundForm({ mode, round, initialValues, courseNames }: RoundFormProps): ReactElement {
  const navigation = useStackNavigation();
  const applyEdit = useApplyEdit();
  // One ID per form, so that a repeated submission cannot add a second round.
  const [roundId] = useState(() => round?.id ?? randomUUID());
  const form = useForm({ resolver: zodResolver(bookingFormSchema), defaultValues: initialValues });
  const allowRemove = useDiscardGuard(form.formState.isDirty);
  const { title, submitLabel } = MODE_LABELS[mode];

  async function saveRound(values: Booking): Promise<void> {
    const booking = { ...values, course: resolveCourseName(values.course, courseNames) };
    // The form hides the rating and slope for nine holes, where they do not apply.
    if (booking.holeCount !== FULL_ROUND_HOLE_COUNT) {
      booking.courseRating = null;
      booking.slopeRating = null;
    }
    const edit = round
      ? updateRound(roundId, (storedRound, now) => updateBooking(storedRound, booking, now))
      : addRound(roundId, booking);
    if (!(await applyEdit(edit))) return;

    allowRemove();
    if (mode === 'play' || mode === 'past') {
      navigation.replace('Scorecard', { roundId });
    } else {
      navigation.goBack();
    }
  }

  return (
    <Screen
      header={<StackHeader title={title} leading="close" />}
      footer={<Button label={submitLabel} onPress={form.handleSubmit(saveRound)} />}
    >
      <BookingFields
        form={form}
        mode={mode}
        courseNames={courseNames}
        existingHoles={round?.holes}
      />
    </Screen>
  );
}
