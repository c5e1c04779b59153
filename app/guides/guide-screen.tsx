import type { GuideVideo } from '@niblick/domain';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { GuideArticle } from '@/components/guides/guide-article';
import { GuideFallback } from '@/components/guides/guide-fallback';
import { LockedGuide } from '@/components/guides/locked-guide';
import { PlayerControls } from '@/components/guides/player/player-controls';
import { VideoSlot } from '@/components/guides/player/video-slot';
import { Screen } from '@/components/ui/screen';
import { SkeletonList } from '@/components/ui/skeleton';
import { HeaderTextButton, StackHeader } from '@/components/ui/stack-header';
import { UnavailableState } from '@/components/ui/unavailable-state';
import { SIZE } from '@/constants/theme';
import { useGuides } from '@/lib/data/guides';
import { useGuidePlayer, usePlaybackField } from '@/lib/guides/player-context';
import { GUIDE_HEADER_HEIGHT } from '@/lib/guides/player-layout';
import { useAutoplay } from '@/lib/guides/use-autoplay';
import { type StackScreenProps, useStackNavigation } from '@/lib/navigation/routes';
import { createThemedStyles } from '@/lib/theme';

export function GuideScreen({ route }: StackScreenProps<'Guide'>): ReactElement {
  const { guideId, issueId } = route.params;
  const guidesQuery = useGuides();
  const guide = guidesQuery.data?.find(({ id }) => id === guideId);
  const { closePlayer } = useGuidePlayer();
  const isInPlayer = usePlaybackField('guide')?.id === guideId;
  const hasLostAccess = isInPlayer && guidesQuery.data !== undefined && !guide?.isUnlocked;

  // A refreshed catalogue can lock or omit the guide, and its video would cover the explanation.
  useEffect(() => {
    if (hasLostAccess) closePlayer();
  }, [hasLostAccess, closePlayer]);

  if (guide?.isUnlocked) {
    return <UnlockedGuide key={guide.id} guide={guide} issueId={issueId} />;
  }
  if (guide) {
    return (
      <Screen header={<StackHeader title="Guide" />}>
        <LockedGuide guide={guide} />
      </Screen>
    );
  }
  return (
    <Screen header={<StackHeader title="Guide" />}>
      {guidesQuery.data ? (
        <UnavailableState subject="guide" />
      ) : (
        <GuideFallback query={guidesQuery} skeleton={<SkeletonList />} />
      )}
    </Screen>
  );
}

type UnlockedGuideProps = { guide: GuideVideo; issueId: string | undefined };

function UnlockedGuide({ guide, issueId }: UnlockedGuideProps): ReactElement {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { openGuide, closePlayer } = useGuidePlayer();
  const [isVideoVisible, setIsVideoVisible] = useState(true);
  useAutoplay(guide, issueId);

  function showVideo(): void {
    setIsVideoVisible(true);
    openGuide(guide, issueId);
  }

  function hideVideo(): void {
    setIsVideoVisible(false);
    closePlayer();
  }

  function logPractice(): void {
    navigation.navigate('PracticeForm', {
      preset: { ...guide.practice, issueId, notes: guide.title },
    });
  }

  const modeButton = isVideoVisible ? (
    <HeaderTextButton label="Read" aria-label="Read without the video" onPress={hideVideo} />
  ) : (
    <HeaderTextButton label="Watch" onPress={showVideo} />
  );
  // The slot is pinned, because VideoOverlay does not scroll.
  const header = (
    <>
      <View style={styles.titleBar}>
        <StackHeader title={isVideoVisible ? 'Guide' : guide.title} action={modeButton} />
      </View>
      {isVideoVisible && (
        <>
          <VideoSlot guide={guide} onPlay={showVideo} />
          <PlayerControls guide={guide} />
        </>
      )}
    </>
  );
  return (
    <Screen header={header}>
      <GuideArticle guide={guide} onLogPractice={logPractice} />
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  titleBar: {
    height: GUIDE_HEADER_HEIGHT,
    borderBottomWidth: SIZE.border,
    borderBottomColor: colors.divider,
  },
}));
