import {
  type Issue,
  parseCalendarDate,
  type PracticeFields,
  type PracticeFormInput,
  toCalendarDate,
} from '@niblick/domain';
import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { DateTimeField } from '@/components/ui/date-time-field';
import { FormChipField } from '@/components/ui/form-chip-field';
import { FormTextField } from '@/components/ui/form-text-field';
import { SPACING } from '@/constants/theme';
import { useNow } from '@/lib/use-now';

type PracticeFormFieldsProps = {
  control: Control<PracticeFormInput, unknown, PracticeFields>;
  /** The issues that the session can be linked to. */
  issues: Issue[];
};

export function PracticeFormFields({ control, issues }: PracticeFormFieldsProps): ReactElement {
  const now = useNow();
  const date = useController({ control, name: 'date' });
  const issueId = useWatch({ control, name: 'issueId' });
  const isFoundIssueSelected = issues.some(
    (issue) => issue.id === issueId && issue.stage === 'found',
  );

  return (
    <>
      <DateTimeField
        label="Date"
        mode="date"
        value={parseCalendarDate(date.field.value)}
        maximumDate={now}
        error={date.fieldState.error?.message}
        onChange={(value) => date.field.onChange(toCalendarDate(value))}
      />
      <View style={styles.row}>
        <FormTextField
          control={control}
          name="minutes"
          label="Minutes"
          inputMode="numeric"
          containerStyle={styles.column}
        />
        <FormTextField
          control={control}
          name="balls"
          label="Balls hit"
          placeholder="0"
          inputMode="numeric"
          containerStyle={styles.column}
        />
      </View>
      <View style={styles.row}>
        <FormTextField
          control={control}
          name="cost"
          label="Cost"
          placeholder="0.00"
          inputMode="decimal"
          containerStyle={styles.column}
        />
        <FormTextField
          control={control}
          name="currency"
          label="Currency"
          autoCapitalize="characters"
          autoCorrect={false}
          selectTextOnFocus
          containerStyle={styles.column}
        />
      </View>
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
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  column: { flex: 1 },
  notes: { minHeight: 2 * SPACING.xxxl },
});
