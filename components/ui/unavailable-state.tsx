import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyTeeEmblem } from '@/components/ui/emblems';
import { EmptyState } from '@/components/ui/empty-state';

type UnavailableStateProps = {
  /** The user's word for what is missing, such as "round". */
  subject: string;
};

export function UnavailableState({ subject }: UnavailableStateProps): ReactElement {
  const navigation = useNavigation();

  return (
    <EmptyState emblem={<EmptyTeeEmblem />} title={`This ${subject} is no longer available`}>
      <Button label="Go back" variant="secondary" onPress={navigation.goBack} />
    </EmptyState>
  );
}
