import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { StateIcon, StateLayout } from '@/components/ui/state-layout';

type UnavailableStateProps = {
  /** The user's word for what is missing, such as "round". */
  subject: string;
};

export function UnavailableState({ subject }: UnavailableStateProps): ReactElement {
  const navigation = useNavigation();

  return (
    <StateLayout
      illustration={<StateIcon name="eye-off" />}
      title={`This ${subject} is no longer available`}
    >
      <Button label="Go back" variant="secondary" onPress={navigation.goBack} />
    </StateLayout>
  );
}
