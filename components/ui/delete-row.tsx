import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';

export function DeleteRow({
  title,
  onPress,
}: {
  title: string;
  onPress: () => void;
}): ReactElement {
  return (
    <ListRow
      title={title}
      titleColor="error"
      trailing={<Icon name="trash" size="md" color="error" />}
      onPress={onPress}
    />
  );
}
