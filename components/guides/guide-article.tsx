import type { GuideVideo } from '@niblick/domain';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { GuideFallback } from '@/components/guides/guide-fallback';
import { GuideMarkdown } from '@/components/guides/guide-markdown';
import { RecordTitle } from '@/components/log/record-title';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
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
      <NextFrameContent>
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
      </NextFrameContent>
    </View>
  );
}

/**
 * Mounts `children` after the screen's first frame. Unlike DeferredContent's, this render cannot be
 * interrupted: each update of the playing video would discard it, and parse the Markdown again.
 */
function NextFrameContent({ children }: { children: ReactNode }): ReactNode {
  const [isMounted, setIsMounted] = useState(false);

  useEffect(() => {
    const frameId = requestAnimationFrame(() => setIsMounted(true));
    return () => cancelAnimationFrame(frameId);
  }, []);

  return isMounted ? children : null;
}

const useStyles = createThemedStyles((colors) => ({
  article: { gap: SPACING.gutter, paddingTop: SPACING.lg },
  practice: { marginTop: SPACING.lg, borderTopWidth: SIZE.border, borderTopColor: colors.text },
  skeleton: { gap: SPACING.md },
}));
