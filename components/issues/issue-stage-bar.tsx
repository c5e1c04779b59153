import { ISSUE_STAGES, type IssueStage } from '@niblick/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { MAX_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { ISSUE_STAGE_LABELS } from '@/lib/format/issue';
import { createThemedStyles } from '@/lib/theme';

export function IssueStageBar({ currentStage }: { currentStage: IssueStage }): ReactElement {
  const styles = useStyles();
  const currentIndex = ISSUE_STAGES.indexOf(currentStage);

  return (
    <View
      accessible
      role="group"
      aria-label={`Stage: ${ISSUE_STAGE_LABELS[currentStage]}`}
      style={styles.bar}
    >
      {ISSUE_STAGES.map((stage, index) => (
        <View key={stage} style={styles.stage}>
          <View style={[styles.track, index <= currentIndex && styles.reachedTrack]} />
          <AppText
            variant={stage === currentStage ? 'detailStrong' : 'detail'}
            color={stage === currentStage ? 'primary' : 'secondaryText'}
            maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
          >
            {ISSUE_STAGE_LABELS[stage]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', gap: SPACING.xs, marginTop: SPACING.sm },
  stage: { flex: 1, gap: SPACING.xs },
  track: { height: SPACING.xs, borderRadius: RADIUS.full, backgroundColor: colors.divider },
  reachedTrack: { backgroundColor: colors.primary },
}));
