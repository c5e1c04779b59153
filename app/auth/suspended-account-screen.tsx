import type { ReactElement } from 'react';

import { AuthFormScreen } from '@/components/auth/auth-form-screen';
import { RopeScene } from '@/components/auth/auth-scenes';
import { PasswordField } from '@/components/auth/credential-fields';
import { SubmitButton } from '@/components/ui/submit-button';
import {
  DELETION_WARNING,
  useAccountDeletionForm,
} from '@/components/auth/use-account-deletion-form';
import { AppText } from '@/components/ui/app-text';
import { useAuthActions } from '@/lib/data/auth';
import type { AuthScreenProps } from '@/lib/navigation/auth-routes';

export function SuspendedAccountScreen({
  navigation,
  route,
}: AuthScreenProps<'SuspendedAccount'>): ReactElement {
  const { email } = route.params;
  const { deleteAccount } = useAuthActions();
  const { control, submission } = useAccountDeletionForm(async ({ password }) => {
    await deleteAccount({ email, password });
    navigation.reset({ routes: [{ name: 'SignIn' }] });
  });

  return (
    <AuthFormScreen
      scene={<RopeScene />}
      headline="Account suspended"
      message="You can’t sign in unless a moderator lifts the suspension. We’ve kept your log."
      footer={
        <SubmitButton variant="destructive" label="Delete my account" submission={submission} />
      }
    >
      <AppText color="secondaryText">
        You can delete the account instead. {DELETION_WARNING}
      </AppText>
      <PasswordField control={control} name="password" label="Password" enterKeyHint="done" />
    </AuthFormScreen>
  );
}
