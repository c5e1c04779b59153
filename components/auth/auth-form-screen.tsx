import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/stack-header';
import { SPACING } from '@/constants/theme';

type AuthFormScreenProps = {
  title: string;
  headline: string;
  message: string;
  formError: string | undefined;
  submitButton: ReactNode;
  children: ReactNode;
};

/** The layout of a form that asks for credentials: an introduction, fields and a pinned button. */
export function AuthFormScreen({
  title,
  headline,
  message,
  formError,
  submitButton,
  children,
}: AuthFormScreenProps): ReactElement {
  return (
    <Screen
      header={<StackHeader title={title} />}
      footer={
        <>
          {formError !== undefined && <Notice tone="error" message={formError} />}
          {submitButton}
        </>
      }
      contentStyle={styles.content}
    >
      <View style={styles.introduction}>
        <AppText role="heading" variant="title">
          {headline}
        </AppText>
        <AppText color="secondaryText">{message}</AppText>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
  introduction: { gap: SPACING.sm, paddingVertical: SPACING.sm },
});
