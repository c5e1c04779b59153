import { type ReactElement, useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import { QuotedText } from '@/components/social/safety/quoted-text';
import { ReportSheet, type ReportTarget } from '@/components/social/safety/report-sheet';
import { useConfirmBlock } from '@/components/social/safety/use-confirm-block';
import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { useOwnProfileId } from '@/lib/data/social-profiles';

type MenuContent = {
  title: string;
  target: ReportTarget;
  /** Listed above Report and Block. */
  actions?: SheetAction[];
};

export type ContentMenuState = {
  /** Kept after closing, for the exit animation and the report that may follow. */
  content: MenuContent | null;
  isOpen: boolean;
  open(content: MenuContent): void;
  close(): void;
};

export function useContentMenu(): ContentMenuState {
  const [content, setContent] = useState<MenuContent | null>(null);
  const [isOpen, setIsOpen] = useState(false);

  const openMenu = useCallback((newContent: MenuContent) => {
    // A composer that kept its focus would bring the keyboard back between the menu and the report.
    Keyboard.dismiss();
    setContent(newContent);
    setIsOpen(true);
  }, []);

  return { content, isOpen, open: openMenu, close: () => setIsOpen(false) };
}

type ContentMenuProps = { menu: ContentMenuState; onBlocked?: () => void };

/** The actions on a profile, post or message, with Report and Block unless it is the user's own. */
export function ContentMenu({ menu, onBlocked }: ContentMenuProps): ReactElement | null {
  const ownProfileId = useOwnProfileId();
  const confirmProfileBlock = useConfirmBlock();
  const [isReportOpen, setIsReportOpen] = useState(false);

  if (menu.content === null) return null;
  const { title, target, actions = [] } = menu.content;

  async function handleBlock(): Promise<void> {
    if (await confirmProfileBlock(target.author)) onBlocked?.();
  }

  const safetyActions: SheetAction[] = [
    { label: `Report ${target.type}`, icon: 'flag', onPress: () => setIsReportOpen(true) },
    {
      label: `Block ${target.author.displayName}`,
      icon: 'ban',
      destructive: true,
      onPress: () => void handleBlock(),
    },
  ];
  const isOwn = target.author.id === ownProfileId;

  return (
    <>
      <ActionSheet
        visible={menu.isOpen}
        title={title}
        actions={isOwn ? actions : [...actions, ...safetyActions]}
        onClose={menu.close}
      >
        {target.text !== undefined && <QuotedText text={target.text} />}
      </ActionSheet>
      <ReportSheet
        key={target.id}
        visible={isReportOpen}
        target={target}
        onClose={() => setIsReportOpen(false)}
      />
    </>
  );
}
