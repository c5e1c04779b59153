import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { useStackNavigation } from '@/lib/navigation/routes';

/** The three ways to add a round, for an empty state. */
export function NewRoundButtons(): ReactElement {
  const navigation = useStackNavigation();

  return (
    <>
      <Button
        label="Book your first round"
        onPress={() => navigation.navigate('RoundForm', { mode: 'book' })}
      />
      <ButtonRow>
        <Button
          label="Play now"
          variant="secondary"
          onPress={() => navigation.navigate('RoundForm', { mode: 'play' })}
        />
        <Button
          label="Log a past round"
          variant="secondary"
          onPress={() => navigation.navigate('RoundForm', { mode: 'past' })}
        />
      </ButtonRow>
    </>
  );
}
