import { countRoundsToEarn, type GuideVideo, REVIEWED_ROUND_POINTS } from '@niblick/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Metric, MetricRow } from '@/components/ui/metric';
import { Notice } from '@/components/ui/notice';
import { SIZE, SPACING } from '@/constants/theme';
import { getErrorMessage } from '@/lib/api/api-error';
import { useIsOffline } from '@/lib/data/connectivity';
import { useUnlockGuide } from '@/lib/data/guides';
import { useProfile } from '@/lib/data/profile';
import { formatCount } from '@/lib/format/text';
import { playSuccessHaptic } from '@/lib/haptics';
import { useStackNavigation } from '@/lib/navigation/routes';
import { createThemedStyles } from '@/lib/theme';

type UnlockPanelProps = { guide: GuideVideo; onUnlocked?: () => void };

/** Offers a locked guide for points, or says how to earn the missing ones. */
export function UnlockPanel({ guide, onUnlocked }: UnlockPanelProps): ReactElement {
  const styles = useStyles();
  const { points } = useProfile();
  // The figures must not change while the sheet closes after the unlock.
  const pointsBefore = guide.isUnlocked ? points + guide.cost : points;
  const pointsAfter = pointsBefore - guide.cost;
  const isAffordable = pointsAfter >= 0;

  return (
    <View style={styles.panel}>
      <View style={styles.figures}>
        <MetricRow>
          <Metric label="You have" value={pointsBefore} />
          <Metric label="Cost" value={guide.cost} color="highlight" />
          {isAffordable ? (
            <Metric label="After" value={pointsAfter} color="primary" />
          ) : (
            <Metric label="To go" value={-pointsAfter} color="error" />
          )}
        </MetricRow>
      </View>
      {isAffordable ? (
        <UnlockAction guide={guide} onUnlocked={onUnlocked} />
      ) : (
        <InsufficientPoints missingPoints={-pointsAfter} />
      )}
    </View>
  );
}

function UnlockAction({ guide, onUnlocked }: UnlockPanelProps): ReactElement {
  const isOffline = useIsOffline();
  const unlock = useUnlockGuide();

  function handleSuccess(): void {
    playSuccessHaptic();
    onUnlocked?.();
  }

  return (
    <>
      {isOffline && (
        <Notice icon="wifi-off" message="You're offline. Unlock it when you have a signal." />
      )}
      {!isOffline && unlock.isError && (
        <Notice tone="error" message={getErrorMessage(unlock.error)} />
      )}
      <Button
        label={`Unlock for ${formatCount(guide.cost, 'point')}`}
        icon="lock-open"
        disabled={isOffline}
        loading={unlock.isPending}
        onPress={() => unlock.mutate(guide.id, { onSuccess: handleSuccess })}
      />
    </>
  );
}

function InsufficientPoints({ missingPoints }: { missingPoints: number }): ReactElement {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const missingRounds = formatCount(countRoundsToEarn(missingPoints), 'more round');

  function openRounds(): void {
    navigation.navigate('Tabs', { screen: 'Log', params: { recordType: 'round' } }, { pop: true });
  }

  return (
    <>
      <View style={styles.explanation}>
        <AppText role="alert" variant="heading">
          Not enough points
        </AppText>
        <AppText color="secondaryText">
          {`Finish a round and mark it reviewed to earn ${REVIEWED_ROUND_POINTS} points. Review ${missingRounds} to unlock this guide.`}
        </AppText>
      </View>
      <Button label="Go to your rounds" variant="secondary" onPress={openRounds} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { gap: SPACING.lg },
  figures: {
    paddingBottom: SPACING.md,
    borderTopWidth: SIZE.border,
    borderBottomWidth: SIZE.border,
    borderColor: colors.divider,
  },
  explanation: { gap: SPACING.xs },
}));
