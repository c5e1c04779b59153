import { zodResolver } from '@hookform/resolvers/zod';
import { type RatingFields, type RatingFormInput, ratingFormSchema } from '@niblick/domain';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { SPACING } from '@/constants/theme';

const TITLE = 'Course rating and slope';

function describeRating({ courseRating, slopeRating }: RatingFormInput): string {
  if (courseRating === '' && slopeRating === '') return 'Optional, for your handicap estimate';
  return `Rating ${courseRating || 'not set'} · Slope ${slopeRating || 'not set'}`;
}

type RatingRowProps = { values: RatingFormInput; onSave: (rating: RatingFields) => void };

/** A summary row that opens a sheet for the course rating and slope. */
export function RatingRow({ values, onSave }: RatingRowProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // The form outlives the sheet, so typed text is still there after a dismissal or a failed save.
  const { control, handleSubmit } = useForm({ resolver: zodResolver(ratingFormSchema), values });

  function handleSave(rating: RatingFields): void {
    setIsSheetVisible(false);
    onSave(rating);
  }

  return (
    <>
      <ListRow
        title={TITLE}
        subtitle={describeRating(values)}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet visible={isSheetVisible} title={TITLE} onClose={() => setIsSheetVisible(false)}>
        <AppText variant="detail" color="secondaryText">
          They’re printed on the course’s scorecard, beside your tees. Your handicap estimate needs
          both.
        </AppText>
        <View style={styles.row}>
          <FormTextField
            control={control}
            name="courseRating"
            label="Course rating"
            placeholder="e.g. 71.5"
            keyboardType="decimal-pad"
            containerStyle={styles.field}
          />
          <FormTextField
            control={control}
            name="slopeRating"
            label="Slope"
            placeholder="e.g. 128"
            keyboardType="number-pad"
            containerStyle={styles.field}
          />
        </View>
        <Button label="Save" onPress={handleSubmit(handleSave)} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  field: { flex: 1 },
});
