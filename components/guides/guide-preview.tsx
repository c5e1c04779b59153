import type { GuideVideo } from '@niblick/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Poster } from '@/components/guides/poster';
import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { RADIUS, SPACING } from '@/constants/theme';
import { formatVideoTime, GUIDE_CATEGORY_LABELS } from '@/lib/format/guide';

const POSTER_SIZE = 72;

/** What an unlock buys: the poster, the contents and the summary. */
export function GuidePreview({ guide }: { guide: GuideVideo }): ReactElement {
  return (
    <View style={styles.preview}>
      <View style={styles.header}>
        <Poster guide={guide} style={styles.poster} />
        <View style={styles.contents}>
          <AppText variant="label" color="tertiaryText">
            {GUIDE_CATEGORY_LABELS[guide.category]}
          </AppText>
          <ContentRow icon="circle-play" text={`${formatVideoTime(guide.durationSeconds)} video`} />
          <ContentRow icon="book-open" text="Written guide" />
        </View>
      </View>
      <AppText>{guide.summary}</AppText>
    </View>
  );
}

function ContentRow({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size="sm" color="primary" />
      <AppText variant="detail" color="secondaryText" style={styles.rowText}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  poster: { width: POSTER_SIZE, height: POSTER_SIZE, borderRadius: RADIUS.md },
  contents: { flex: 1, gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  rowText: { flex: 1 },
});
