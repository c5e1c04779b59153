import { useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';

export type SheetAction = {
  label: string;
  description?: string;
  icon?: IconName;
  destructive?: boolean;
  /** Runs `onPress` while the sheet closes. It must not open a modal, a dialog or a system picker. */
  immediate?: boolean;
  onPress: () => void;
};

type ActionSheetProps = {
  visible: boolean;
  title: string;
  actions: SheetAction[];
  onClose: () => void;
  /** Shown above the actions. */
  children?: ReactNode;
};

/**
 * A Sheet of actions. By default the chosen action runs after the sheet has closed, so it may open
 * another modal. Keep the component mounted and toggle `visible`.
 */
export function ActionSheet({
  visible,
  title,
  actions,
  onClose,
  children,
}: ActionSheetProps): ReactElement {
  const selectedActionRef = useRef<SheetAction | null>(null);

  function handleSelect(action: SheetAction): void {
    onClose();
    if (action.immediate) action.onPress();
    else selectedActionRef.current = action;
  }

  function handleClosed(): void {
    const action = selectedActionRef.current;
    selectedActionRef.current = null;
    action?.onPress();
  }

  return (
    <Sheet visible={visible} title={title} onClose={onClose} onClosed={handleClosed}>
      <View>
        {children}
        {actions.map((action, index) => (
          <ListRow
            key={action.label}
            title={action.label}
            titleColor={action.destructive ? 'error' : 'text'}
            subtitle={action.description}
            leading={
              action.icon && (
                <Icon name={action.icon} color={action.destructive ? 'error' : 'primary'} />
              )
            }
            trailing={null}
            divider={index < actions.length - 1}
            onPress={() => handleSelect(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}
