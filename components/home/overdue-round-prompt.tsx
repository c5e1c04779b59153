import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { confirmRoundDeletion } from '@/components/rounds/confirm-round-deletion';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { SPACING } from '@/constants/theme';
import { useApplyEdit } from '@/lib/data/use-apply-edit';
import { deleteRound } from '@/lib/db/round-edits';
import type { RoundSummary } from '@/lib/db/round-summary';
import { useDeviceServices } from '@/lib/device/device-services';
import { formatRecordDate } from '@/lib/format/dates';
import { ROUND_STAGE_LABELS } from '@/lib/format/round';
import { joinDetails } from '@/lib/format/text';
import { useStackNavigation } from '@/lib/navigation/routes';

/** Asks what became of an unfinished round from an earlier day. */
export function OverdueRoundPrompt({ round }: { round: RoundSummary }): ReactElement {
  const navigation = useStackNavigation();
  const applyEdit = useApplyEdit();
  const { dialogs } = useDeviceServices();
  const hasScores = round.scoredHoleCount > 0;

  async function handleDelete(): Promise<void> {
    const issuePolicy = await confirmRoundDeletion(dialogs, { ...round, issueCount: 0 });
    if (issuePolicy !== null) {
      await applyEdit(deleteRound(round.id, issuePolicy));
    }
  }

  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <AppText variant="label" color="highlight">
          {joinDetails(ROUND_STAGE_LABELS.overdue, formatRecordDate(round.date, 'shortDate'))}
        </AppText>
        <AppText role="heading" variant="heading">
          {hasScores ? `How did ${round.course} end?` : `Did you play ${round.course}?`}
        </AppText>
      </View>
      <View style={styles.actions}>
        <Button
          label="Enter scores"
          style={styles.mainButton}
          onPress={() => navigation.navigate('Scorecard', { roundId: round.id })}
        />
        <Button
          label="Move"
          variant="text"
          onPress={() => navigation.navigate('RoundForm', { mode: 'edit', roundId: round.id })}
        />
        <IconButton icon="trash" label="Delete" color="error" onPress={handleDelete} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  text: { gap: SPACING.xs },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  mainButton: { flex: 1, marginRight: SPACING.sm },
});
