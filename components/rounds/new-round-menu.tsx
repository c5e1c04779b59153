import { type ReactElement, useState } from 'react';

import { ActionSheet } from '@/components/ui/action-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { useStackNavigation } from '@/lib/navigation/routes';

/** A header button that offers the three ways to add a round. */
export function NewRoundMenu(): ReactElement {
  const navigation = useStackNavigation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton icon="plus" label="Add a round" onPress={() => setIsOpen(true)} />
      <ActionSheet
        visible={isOpen}
        title="Add a round"
        onClose={() => setIsOpen(false)}
        actions={[
          {
            label: 'Book a round',
            description: 'Count down the days and pack for it',
            icon: 'calendar',
            immediate: true,
            onPress: () => navigation.navigate('RoundForm', { mode: 'book' }),
          },
          {
            label: 'Play now',
            description: 'Go straight to the scorecard',
            icon: 'flag-triangle-right',
            immediate: true,
            onPress: () => navigation.navigate('RoundForm', { mode: 'play' }),
          },
          {
            label: 'Log a past round',
            description: 'Copy in a card you’ve already played',
            icon: 'notebook-text',
            immediate: true,
            onPress: () => navigation.navigate('RoundForm', { mode: 'past' }),
          },
        ]}
      />
    </>
  );
}
