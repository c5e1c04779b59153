import { findMatchingGuides, isActiveIssue, type Issue } from '@niblick/domain';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccessBadge } from '@/components/guides/access-badge';
import { Poster } from '@/components/guides/poster';
import { useGuideSelection } from '@/components/guides/use-guide-selection';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { RADIUS, SIZE } from '@/constants/theme';
import { useGuides } from '@/lib/data/guides';
import { describeGuide, formatGuideAccess, GUIDE_CATEGORY_LABELS } from '@/lib/format/guide';
import { formatCount, joinDetails } from '@/lib/format/text';

const COLLAPSED_GUIDE_COUNT = 3;

/** The guides for an active issue. Renders nothing until the catalogue has loaded once. */
export function IssueGuidesSection({ issue }: { issue: Issue }): ReactElement | null {
  const { selectGuide, unlockSheet } = useGuideSelection(issue.id);
  const [isExpanded, setIsExpanded] = useState(false);
  const guides = findMatchingGuides(useGuides().data ?? [], issue.category);

  if (guides.length === 0 || !isActiveIssue(issue)) return null;

  const visibleGuides = isExpanded ? guides : guides.slice(0, COLLAPSED_GUIDE_COUNT);
  const hiddenCount = guides.length - visibleGuides.length;
  return (
    <View>
      <SectionHeader title="Guides that help" />
      {visibleGuides.map((guide) => (
        <ListRow
          key={guide.id}
          aria-label={describeGuide(guide)}
          title={guide.title}
          subtitle={joinDetails(
            `${formatGuideAccess(guide)} guide`,
            GUIDE_CATEGORY_LABELS[guide.category],
          )}
          leading={<Poster guide={guide} style={styles.poster} />}
          trailing={
            guide.isUnlocked ? (
              <Icon name="circle-play" color="primary" />
            ) : (
              <AccessBadge guide={guide} />
            )
          }
          onPress={() => selectGuide(guide)}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          label={`Show ${formatCount(hiddenCount, 'more guide')}`}
          variant="text"
          onPress={() => setIsExpanded(true)}
        />
      )}
      {unlockSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { width: SIZE.touchTarget, height: SIZE.touchTarget, borderRadius: RADIUS.sm },
});
