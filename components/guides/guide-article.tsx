import type { GuideVideo } from '@niblick/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GuideFallback } from '@/components/guides/guide-fallback';
import { GuideMarkdown } from '@/components/guides/guide-markdown';
import { RecordTitle } from '@/components/log/record-title';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { DeferredContent } from '@/components/ui/deferred-content';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { SIZE, SPACING } from '@/constants/theme';
import { useGuideDetail } from '@/lib/data/guides';
import { formatGuidePractice, GUIDE_CATEGORY_LABELS } from '@/lib/format/guide';
import { createThemedStyles } from '@/lib/theme';

const SKELETON_LINE_WIDTHS = ['100%', '94%', '98%', '90%', '60%'] as const;

type GuideArticleProps = { guide: GuideVideo; onLogPractice: () => void };

export function GuideArticle({ guide, onLogPractice }: GuideArticleProps): ReactElement {
  const styles = useStyles();
  const detailQuery = useGuideDetail(guide.id);
  const markdown = detailQuery.data?.bodyMarkdown;

  return (
    <View style={styles.article}>
      <View>
        <RecordTitle kicker={GUIDE_CATEGORY_LABELS[guide.category]} title={guide.title} />
        <AppText color="secondaryText">{guide.summary}</AppText>
        <View style={styles.practice}>
          <ListRow
            title="Log this practice"
            subtitle={formatGuidePractice(guide.practice)}
            leading={<Icon name="notebook-text" color="primary" />}
            onPress={onLogPractice}
          />
        </View>
      </View>
      <DeferredContent>
        {markdown ? (
          <>
            <GuideMarkdown markdown={markdown} />
            <Button label="Log this practice" onPress={onLogPractice} />
          </>
        ) : (
          <GuideFallback
            query={detailQuery}
            offlineState={
              <Notice
                icon="book-open"
                message="The written guide will load when you have a signal. After that you can read it anywhere."
              />
            }
            skeleton={
              <SkeletonGroup style={styles.skeleton}>
                {SKELETON_LINE_WIDTHS.map((width) => (
                  <Skeleton key={width} width={width} />
                ))}
              </SkeletonGroup>
            }
          />
        )}
      </DeferredContent>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  article: { gap: SPACING.gutter, paddingTop: SPACING.lg },
  practice: { marginTop: SPACING.lg, borderTopWidth: SIZE.border, borderTopColor: colors.text },
  skeleton: { gap: SPACING.md },
}));
