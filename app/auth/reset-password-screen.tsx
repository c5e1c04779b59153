import { zodResolver } from '@hookform/resolvers/zod';
import { passwordResetConfirmationSchema, RESET_CODE_LENGTH } from '@niblick/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { AuthFormScreen } from '@/components/auth/auth-form-screen';
import { PasswordField } from '@/components/auth/credential-fields';
import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { getErrorMessage } from '@/lib/api/api-error';
import { useAuthActions } from '@/lib/data/auth';
import { useRequestSubmit } from '@/lib/forms/use-request-submit';
import type { AuthScreenProps } from '@/lib/navigation/auth-routes';
import { showToast } from '@/lib/toast';

export function ResetPasswordScreen({ route }: AuthScreenProps<'ResetPassword'>): ReactElement {
  const { email } = route.params;
  const { requestResetCode, resetPassword } = useAuthActions();
  const form = useForm({
    resolver: zodResolver(passwordResetConfirmationSchema),
    defaultValues: { email, code: '', password: '' },
  });
  const { submit, isSubmitting, formError } = useRequestSubmit(form, resetPassword, {
    code: 'invalid_reset_code',
    field: 'code',
  });

  async function resendCode(): Promise<void> {
    try {
      await requestResetCode({ email });
      form.resetField('code');
      showToast('A new code is on its way', { tone: 'success' });
    } catch (error) {
      showToast(getErrorMessage(error), { tone: 'error' });
    }
  }

  return (
    <AuthFormScreen
      title="Reset password"
      headline="Check your email"
      message={`If ${email} has an account, we’ve sent it a ${RESET_CODE_LENGTH}-digit code.`}
      formError={formError}
      submitButton={<Button label="Save and sign in" loading={isSubmitting} onPress={submit} />}
    >
      <FormTextField
        control={form.control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label="New password"
        onSubmitEditing={submit}
      />
      <Button variant="text" label="Send a new code" onPress={resendCode} />
    </AuthFormScreen>
  );
}
