import type { GuideVideo } from '@niblick/domain';
import { type ReactNode, useState } from 'react';

import { GuidePreview } from '@/components/guides/guide-preview';
import { UnlockPanel } from '@/components/guides/unlock-panel';
import { Sheet } from '@/components/ui/sheet';
import { useGuides } from '@/lib/data/guides';
import { useStackNavigation } from '@/lib/navigation/routes';

type GuideSelection = {
  /** Opens an unlocked guide, or the unlock sheet of a locked one. */
  selectGuide: (guide: GuideVideo) => void;
  /** The caller renders this. */
  unlockSheet: ReactNode;
};

/** `issueId` is the issue that practice logged from the guide is linked to. */
export function useGuideSelection(issueId?: string): GuideSelection {
  const navigation = useStackNavigation();
  const [offeredGuideId, setOfferedGuideId] = useState<string | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const offeredGuide = useGuides().data?.find((guide) => guide.id === offeredGuideId);

  function openGuideScreen(guideId: string): void {
    setIsSheetVisible(false);
    navigation.navigate('Guide', { guideId, issueId });
  }

  function selectGuide(guide: GuideVideo): void {
    if (guide.isUnlocked) {
      openGuideScreen(guide.id);
    } else {
      setOfferedGuideId(guide.id);
      setIsSheetVisible(true);
    }
  }

  const unlockSheet = offeredGuide && (
    <Sheet
      visible={isSheetVisible}
      title={offeredGuide.title}
      onClose={() => setIsSheetVisible(false)}
    >
      <GuidePreview guide={offeredGuide} />
      <UnlockPanel guide={offeredGuide} onUnlocked={() => openGuideScreen(offeredGuide.id)} />
    </Sheet>
  );
  return { selectGuide, unlockSheet };
}
