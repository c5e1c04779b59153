import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { ListRow } from '@/components/ui/list-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { useReminderSwitch } from '@/lib/reminders/use-reminder-switch';

export function RemindersRow(): ReactElement {
  const { isOn, isBlocked, setIsOn } = useReminderSwitch();

  if (isBlocked) {
    return (
      <ListRow
        title="Round reminders"
        subtitle="Off. Allow notifications in your phone’s settings."
        onPress={() => void Linking.openSettings()}
      />
    );
  }
  return (
    <SwitchRow
      label="Round reminders"
      description="When it’s time to pack, and on the day"
      value={isOn}
      onChange={setIsOn}
    />
  );
}
