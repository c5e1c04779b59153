import { randomUUID } from 'expo-crypto';
import { type ReactElement, type ReactNode, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/stack-header';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { SPACING } from '@/constants/theme';
import { useApplyEdit } from '@/lib/data/use-apply-edit';
import type { RecordEdit } from '@/lib/db/record-store';
import { useStackNavigation } from '@/lib/navigation/routes';

type RecordFormScreenProps<Input extends FieldValues, Fields> = {
  title: string;
  submitLabel: string;
  form: UseFormReturn<Input, unknown, Fields>;
  /** `newId` is the ID for a new record. It is constant, so a repeated submission adds only one. */
  createEdit: (fields: Fields, newId: string) => RecordEdit;
  children: ReactNode;
};

/** The frame of a record's form. It closes once the edit is saved, and keeps the input if that fails. */
export function RecordFormScreen<Input extends FieldValues, Fields>({
  title,
  submitLabel,
  form,
  createEdit,
  children,
}: RecordFormScreenProps<Input, Fields>): ReactElement {
  const navigation = useStackNavigation();
  const applyEdit = useApplyEdit();
  const [newId] = useState(randomUUID);
  const allowRemove = useDiscardGuard(form.formState.isDirty);

  async function saveRecord(fields: Fields): Promise<void> {
    if (await applyEdit(createEdit(fields, newId))) {
      allowRemove();
      navigation.goBack();
    }
  }

  return (
    <Screen
      header={<StackHeader title={title} leading="close" />}
      footer={<Button label={submitLabel} onPress={form.handleSubmit(saveRecord)} />}
      contentStyle={styles.content}
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.gutter, paddingTop: SPACING.sm } });
