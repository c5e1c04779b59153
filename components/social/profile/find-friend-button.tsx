import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { useStackNavigation } from '@/lib/navigation/routes';

export function FindFriendButton(): ReactElement {
  const navigation = useStackNavigation();
  return (
    <Button
      label="Find a friend"
      icon="user-search"
      onPress={() => navigation.navigate('ProfileSearch')}
    />
  );
}
