import { render, screen } from '@testing-library/react-native';

import { SwitchRow } from '@/components/ui/switch-row';

it('passes its label to the native switch', () => {
  render(<SwitchRow label="Count putts" value onChange={jest.fn()} />);

  expect(screen.getByLabelText('Count putts')).toHaveProp('accessibilityLabel', 'Count putts');
});
