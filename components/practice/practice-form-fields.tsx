import {
  getDeviceDate,
  getDeviceInstant,
  type Issue,
  type PracticeFields,
  type PracticeFormInput,
} from '@niblick/domain';
import { memo, type ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { CurrencyButton } from '@/components/practice/currency-button';
import { PresetNumberField } from '@/components/practice/preset-number-field';
import { DateTimeField } from '@/components/ui/date-time-field';
import { FormChipField } from '@/components/ui/form-chip-field';
import { FormTextField } from '@/components/ui/form-text-field';
import { SPACING } from '@/constants/theme';
import { useNow } from '@/lib/use-now';

const MINUTE_PRESETS = ['30', '45', '60'];
const BALL_PRESETS = ['25', '50', '100'];

type PracticeFormFieldsProps = {
  control: Control<PracticeFormInput, unknown, PracticeFields>;
  /** The issues that the session can be linked to. */
  issues: Issue[];
};

/** Memoized, because `useForm` renders its owner again on mount and on a change of form state. */
export const PracticeFormFields = memo(function PracticeFormFields({
  control,
  issues,
}: PracticeFormFieldsProps): ReactElement {
  const today = getDeviceDate(useNow());
  const date = useController({ control, name: 'date' });
  const currency = useController({ control, name: 'currency' });
  const issueId = useWatch({ control, name: 'issueId' });
  const isFoundIssueSelected = issues.some(
    (issue) => issue.id === issueId && issue.stage === 'found',
  );

  return (
    <>
      <DateTimeField
        label="Date"
        mode="date"
        value={getDeviceInstant(date.field.value, '12:00')}
        maximumDate={getDeviceInstant(today, '23:59')}
        error={date.fieldState.error?.message}
        onChange={(value) => date.field.onChange(getDeviceDate(value))}
      />
      <PresetNumberField
        control={control}
        name="minutes"
        label="Minutes"
        presets={MINUTE_PRESETS}
      />
      <PresetNumberField control={control} name="balls" label="Balls hit" presets={BALL_PRESETS} />
      <FormTextField
        control={control}
        name="cost"
        label="Cost"
        placeholder="0.00"
        inputMode="decimal"
        trailing={
          <CurrencyButton currency={currency.field.value} onChange={currency.field.onChange} />
        }
      />
      {issues.length > 0 && (
        <FormChipField
          control={control}
          name="issueId"
          label="Working on"
          hint={isFoundIssueSelected ? 'Saving moves this issue to In practice.' : undefined}
          options={[
            ...issues.map((issue) => ({ value: issue.id, label: issue.title })),
            { value: null, label: 'Nothing in particular' },
          ]}
        />
      )}
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="The drill, and how it went"
        multiline
        style={styles.notes}
      />
    </>
  );
});

const styles = StyleSheet.create({ notes: { minHeight: 2 * SPACING.xxxl } });
