import type { GuideVideo } from '@niblick/domain';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { GuidePreview } from '@/components/guides/guide-preview';
import { ARTWORK_ASPECT_RATIO, Poster } from '@/components/guides/poster';
import { UnlockPanel } from '@/components/guides/unlock-panel';
import { RecordTitle } from '@/components/log/record-title';
import { AppText } from '@/components/ui/app-text';
import { COMPACT_WINDOW_HEIGHT, RADIUS, SPACING } from '@/constants/theme';
import { GUIDE_CATEGORY_LABELS } from '@/lib/format/guide';

export function LockedGuide({ guide }: { guide: GuideVideo }): ReactElement {
  // In a shorter window, a full-width poster pushes the unlock button off the screen.
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;

  return (
    <View style={styles.container}>
      {isCompact ? (
        <>
          <AppText role="heading" variant="title">
            {guide.title}
          </AppText>
          <GuidePreview guide={guide} />
        </>
      ) : (
        <>
          <Poster guide={guide} style={styles.poster} />
          <View>
            <RecordTitle kicker={GUIDE_CATEGORY_LABELS[guide.category]} title={guide.title} />
            <AppText color="secondaryText">{guide.summary}</AppText>
          </View>
        </>
      )}
      <UnlockPanel guide={guide} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.lg },
  poster: { aspectRatio: ARTWORK_ASPECT_RATIO, borderRadius: RADIUS.lg },
});
