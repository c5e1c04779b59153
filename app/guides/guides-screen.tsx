import type { GuideCategory } from '@niblick/domain';
import { type ReactElement, useState } from 'react';

import { CategoryFilter } from '@/components/guides/category-filter';
import { GuideFallback } from '@/components/guides/guide-fallback';
import { PointsBalance } from '@/components/guides/points-balance';
import { PosterGrid, PosterGridSkeleton } from '@/components/guides/poster-grid';
import { useGuideSelection } from '@/components/guides/use-guide-selection';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/tab-header';
import { useGuides } from '@/lib/data/guides';

export function GuidesScreen(): ReactElement {
  const guidesQuery = useGuides();
  const { selectGuide, unlockSheet } = useGuideSelection();
  const [category, setCategory] = useState<GuideCategory | null>(null);
  const guides = guidesQuery.data;
  const unlockedCount = guides?.filter((guide) => guide.isUnlocked).length;

  const header = (
    <>
      <TabHeader
        kicker={guides ? `${unlockedCount} of ${guides.length} open` : 'Video lessons'}
        title="Guides"
        actions={<PointsBalance />}
      />
      <CategoryFilter value={category} onChange={setCategory} />
    </>
  );

  if (!guides) {
    return (
      <Screen header={header}>
        <GuideFallback query={guidesQuery} skeleton={<PosterGridSkeleton />} />
      </Screen>
    );
  }
  return (
    <Screen header={header} scroll={false} padded={false}>
      {/* The key returns the grid to the top when the category changes. */}
      <PosterGrid
        key={category}
        guides={guides.filter((guide) => category === null || guide.category === category)}
        onSelect={selectGuide}
      />
      {unlockSheet}
    </Screen>
  );
}
