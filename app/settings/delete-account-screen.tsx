import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PasswordField } from '@/components/auth/credential-fields';
import { SubmitButton } from '@/components/ui/submit-button';
import {
  DELETION_WARNING,
  useAccountDeletionForm,
} from '@/components/auth/use-account-deletion-form';
import { ExportRow } from '@/components/settings/export-row';
import { AppText } from '@/components/ui/app-text';
import { Metric, MetricRow } from '@/components/ui/metric';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { StackHeader } from '@/components/ui/stack-header';
import { SPACING } from '@/constants/theme';
import { useAccountActions } from '@/lib/data/account';
import { useProfile } from '@/lib/data/profile';
import { useRecordCounts } from '@/lib/data/record-counts';
import { formatInteger } from '@/lib/format/text';

export function DeleteAccountScreen(): ReactElement {
  const { points } = useProfile();
  const { data: counts } = useRecordCounts();
  const { deleteAccount } = useAccountActions();
  const { control, submission } = useAccountDeletionForm(deleteAccount);

  return (
    <Screen
      header={<StackHeader title="Delete account" />}
      footer={
        <SubmitButton variant="destructive" label="Delete my account" submission={submission} />
      }
    >
      <View style={styles.introduction}>
        <AppText role="heading" variant="title">
          This is final
        </AppText>
        <AppText color="secondaryText">{DELETION_WARNING}</AppText>
      </View>
      <PasswordField
        control={control}
        name="password"
        label="Password"
        hint="Enter it to confirm that this is you"
        enterKeyHint="done"
      />
      <SectionHeader title="What you’ll lose" />
      {counts !== undefined && (
        <MetricRow style={styles.metrics}>
          <Metric label="Rounds" value={formatInteger(counts.round)} />
          <Metric label="Sessions" value={formatInteger(counts.practice)} />
          <Metric label="Points" value={formatInteger(points)} color="highlight" />
        </MetricRow>
      )}
      <ExportRow title="Export a copy first" />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: SPACING.xl },
  metrics: { paddingBottom: SPACING.sm },
});
