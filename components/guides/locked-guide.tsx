import type { GuideVideo } from '@niblick/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ARTWORK_ASPECT_RATIO, Poster } from '@/components/guides/poster';
import { UnlockPanel } from '@/components/guides/unlock-panel';
import { RecordTitle } from '@/components/log/record-title';
import { AppText } from '@/components/ui/app-text';
import { RADIUS, SPACING } from '@/constants/theme';
import { GUIDE_CATEGORY_LABELS } from '@/lib/format/guide';

export function LockedGuide({ guide }: { guide: GuideVideo }): ReactElement {
  return (
    <View style={styles.container}>
      <Poster guide={guide} style={styles.poster} />
      <View>
        <RecordTitle kicker={GUIDE_CATEGORY_LABELS[guide.category]} title={guide.title} />
        <AppText color="secondaryText">{guide.summary}</AppText>
      </View>
      <UnlockPanel guide={guide} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.lg },
  poster: { aspectRatio: ARTWORK_ASPECT_RATIO, borderRadius: RADIUS.lg },
});
