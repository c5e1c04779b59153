import type { CallRole, CallTopic } from '@niblick/domain';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { RoundSkeleton } from '@/components/rounds/round-skeleton';
import { SocialFallback } from '@/components/social/query-states';
import { SharedContentView } from '@/components/social/shared-content-view';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { MAX_FONT_SCALE, RADIUS, SIZE, SPACING } from '@/constants/theme';
import { useSharedRecord } from '@/lib/data/shared-records';
import { formatCallTopic } from '@/lib/format/call';
import { SHARED_RECORD_NOUNS } from '@/lib/format/social';
import { createThemedStyles } from '@/lib/theme';

type TopicProps = { topic: CallTopic; callRole: CallRole };

function getTopicTitle({ topic, callRole }: TopicProps): string {
  return `About ${callRole === 'callee' ? 'your' : 'their'} ${SHARED_RECORD_NOUNS[topic.type]}`;
}

export function TopicCard(props: TopicProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.card]}>
      <TopicSummary {...props} />
    </View>
  );
}

/** Opens the record over the video, so that both golfers can read it while they talk. */
export function TopicButton(props: TopicProps): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <AppPressable onPress={() => setIsOpen(true)} style={[styles.row, styles.button]}>
        <TopicSummary {...props} />
        <View style={styles.chevron}>
          <Icon name="chevron-up" size="md" color="onBrandSecondary" />
        </View>
      </AppPressable>
      <Sheet visible={isOpen} title={getTopicTitle(props)} onClose={() => setIsOpen(false)}>
        <TopicRecord topic={props.topic} />
      </Sheet>
    </>
  );
}

function TopicSummary(props: TopicProps): ReactElement {
  const styles = useStyles();
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE.compact };

  return (
    <>
      <View>
        <Icon name={props.topic.type === 'round' ? 'flag-triangle-right' : 'target'} color="flag" />
      </View>
      <View style={styles.text}>
        <AppText variant="label" color="onBrandSecondary" {...textProps}>
          {getTopicTitle(props)}
        </AppText>
        <AppText variant="listTitle" color="onBrand" {...textProps}>
          {formatCallTopic(props.topic)}
        </AppText>
      </View>
    </>
  );
}

function TopicRecord({ topic }: { topic: CallTopic }): ReactElement {
  const query = useSharedRecord(topic);

  if (query.data === null) {
    return (
      <AppText color="secondaryText">
        This {SHARED_RECORD_NOUNS[topic.type]} is no longer shared.
      </AppText>
    );
  }
  return query.data ? (
    <SharedContentView shared={query.data} />
  ) : (
    <SocialFallback query={query} skeleton={<RoundSkeleton />} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  card: {
    maxWidth: '100%',
    marginTop: SPACING.md,
    borderRadius: RADIUS.md,
    backgroundColor: colors.brandShadow,
  },
  button: { borderBottomWidth: SIZE.border, borderBottomColor: colors.mediaControl },
  text: { flexShrink: 1, gap: SPACING.xxs },
  chevron: { marginLeft: 'auto' },
}));
