import { getCourseKey } from '@niblick/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { BookingForm } from '@/components/rounds/form/booking-form';
import { Chip, ChipRow } from '@/components/ui/chip';
import { FormTextField } from '@/components/ui/form-text-field';
import { SPACING } from '@/constants/theme';

const MAX_SUGGESTION_COUNT = 8;

type CourseFieldProps = {
  form: BookingForm;
  courseNames: string[];
  /** Not called for a change of case or spacing alone. */
  onCourseChange: () => void;
};

export function CourseField({ form, courseNames, onCourseChange }: CourseFieldProps): ReactElement {
  const courseKey = getCourseKey(useWatch({ control: form.control, name: 'course' }));
  const matchingNames = courseNames.filter((name) => getCourseKey(name).includes(courseKey));
  // The other courses follow the matches, so the row keeps its height while the user types.
  const suggestions = [...new Set([...matchingNames, ...courseNames])].slice(
    0,
    MAX_SUGGESTION_COUNT,
  );

  function handleChange(course: string): void {
    if (getCourseKey(course) !== courseKey) onCourseChange();
  }

  function handleSelect(course: string): void {
    Keyboard.dismiss();
    form.setValue('course', course, { shouldDirty: true, shouldValidate: true });
    handleChange(course);
  }

  return (
    <View style={styles.container}>
      <FormTextField
        control={form.control}
        name="course"
        label="Course"
        placeholder="Course name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={handleChange}
      />
      {suggestions.length > 0 && (
        <ChipRow key={suggestions[0]}>
          {suggestions.map((name) => (
            <Chip
              key={name}
              label={name}
              selected={getCourseKey(name) === courseKey}
              onPress={() => handleSelect(name)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.sm } });
