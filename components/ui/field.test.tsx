import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Field } from '@/components/ui/field';

it('announces an error to the screen reader when it appears', () => {
  render(<Field label="Course">{null}</Field>);

  screen.rerender(
    <Field label="Course" error="Enter a course">
      {null}
    </Field>,
  );

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    ['Enter a course'],
  ]);
});
