import { zodResolver } from '@hookform/resolvers/zod';
import { passwordResetConfirmationSchema, RESET_CODE_LENGTH } from '@niblick/domain';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { AuthFormScreen } from '@/components/auth/auth-form-screen';
import { EnvelopeScene } from '@/components/auth/auth-scenes';
import { PasswordField } from '@/components/auth/credential-fields';
import { LabelButton } from '@/components/auth/label-button';
import { ResetCodeField } from '@/components/auth/reset-code-field';
import { SubmitButton } from '@/components/ui/submit-button';
import { getErrorMessage } from '@/lib/api/api-error';
import { useAuthActions } from '@/lib/data/auth';
import { useRequestSubmit } from '@/lib/forms/use-request-submit';
import type { AuthScreenProps } from '@/lib/navigation/auth-routes';
import { showToast } from '@/lib/toast';

export function ResetPasswordScreen({ route }: AuthScreenProps<'ResetPassword'>): ReactElement {
  const { email } = route.params;
  const { requestResetCode, resetPassword } = useAuthActions();
  const [isResending, setIsResending] = useState(false);
  const form = useForm({
    resolver: zodResolver(passwordResetConfirmationSchema),
    defaultValues: { email, code: '', password: '' },
  });
  const submission = useRequestSubmit(form, resetPassword, {
    code: 'invalid_reset_code',
    field: 'code',
  });

  async function resendCode(): Promise<void> {
    setIsResending(true);
    try {
      await requestResetCode({ email });
      form.resetField('code');
      showToast('A new code is on its way', { tone: 'success' });
    } catch (error) {
      showToast(getErrorMessage(error), { tone: 'error' });
    }
    setIsResending(false);
  }

  return (
    <AuthFormScreen
      scene={<EnvelopeScene />}
      headline="Check your email"
      message={`If ${email} has an account, we’ve sent it a ${RESET_CODE_LENGTH}-digit code.`}
      footer={<SubmitButton label="Save and sign in" submission={submission} />}
    >
      <ResetCodeField
        control={form.control}
        labelAction={
          <LabelButton label="Send a new code" loading={isResending} onPress={resendCode} />
        }
        onComplete={() => form.setFocus('password')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label="New password"
        onSubmitEditing={submission.submit}
      />
    </AuthFormScreen>
  );
}
