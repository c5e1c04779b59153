import { zodResolver } from '@hookform/resolvers/zod';
import { deleteAccountRequestSchema, type DeleteAccountRequest } from '@niblick/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { AuthFormScreen } from '@/components/auth/auth-form-screen';
import { PasswordField } from '@/components/auth/credential-fields';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useAccountActions } from '@/lib/data/account';
import { useRequestSubmit } from '@/lib/forms/use-request-submit';
import { showToast } from '@/lib/toast';

export function DeleteAccountScreen(): ReactElement {
  const { deleteAccount } = useAccountActions();
  const form = useForm({
    resolver: zodResolver(deleteAccountRequestSchema),
    defaultValues: { password: '' },
  });

  async function handleDelete(request: DeleteAccountRequest): Promise<void> {
    await deleteAccount(request);
    showToast('Your account has been deleted');
  }

  const { submit, isSubmitting, formError } = useRequestSubmit(form, handleDelete, {
    code: 'invalid_credentials',
    field: 'password',
  });

  return (
    <AuthFormScreen
      title="Delete account"
      headline="This is final"
      message="Your rounds, practice, clubs, issues, points, guides and messages will be erased from Niblick and from this phone."
      formError={formError}
      submitButton={
        <Button
          variant="destructive"
          label="Delete my account"
          loading={isSubmitting}
          onPress={submit}
        />
      }
    >
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        hint="Enter it to confirm that this is you"
        enterKeyHint="done"
      />
      <Notice message="To keep a copy of your log, go back and choose Export first." />
    </AuthFormScreen>
  );
}
