import {
  GUIDE_COST_POINTS,
  guideEntrySchema,
  type GuideEntry,
  type GuideVideo,
} from '@niblick/domain';

import catalogue from '../../content/guides/catalogue.json' with { type: 'json' };

export const GUIDES: GuideEntry[] = guideEntrySchema.array().parse(catalogue);

export function findGuide(id: string): GuideEntry | undefined {
  return GUIDES.find((guide) => guide.id === id);
}

export function getGuideCost(guide: GuideEntry): number {
  return guide.free ? 0 : GUIDE_COST_POINTS;
}

export function toGuideVideo(guide: GuideEntry, unlockedIds: string[]): GuideVideo {
  return {
    ...guide,
    cost: getGuideCost(guide),
    isUnlocked: guide.free || unlockedIds.includes(guide.id),
    posterUrl: `/videos/${guide.id}/poster.webp`,
  };
}
