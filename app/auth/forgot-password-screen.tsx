import { zodResolver } from '@hookform/resolvers/zod';
import { passwordResetRequestSchema } from '@niblick/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { AuthFormScreen } from '@/components/auth/auth-form-screen';
import { EmailField } from '@/components/auth/credential-fields';
import { Button } from '@/components/ui/button';
import { useAuthActions } from '@/lib/data/auth';
import { useRequestSubmit } from '@/lib/forms/use-request-submit';
import type { AuthScreenProps } from '@/lib/navigation/auth-routes';

export function ForgotPasswordScreen({
  navigation,
  route,
}: AuthScreenProps<'ForgotPassword'>): ReactElement {
  const { requestResetCode } = useAuthActions();
  const form = useForm({
    resolver: zodResolver(passwordResetRequestSchema),
    defaultValues: { email: route.params.email },
  });
  const { submit, isSubmitting, formError } = useRequestSubmit(form, async ({ email }) => {
    await requestResetCode({ email });
    navigation.navigate('ResetPassword', { email });
  });

  return (
    <AuthFormScreen
      title="Reset password"
      headline="Take a mulligan"
      message="We’ll email you a code to choose a new password. Your log stays just as it is."
      formError={formError}
      submitButton={<Button label="Email me a code" loading={isSubmitting} onPress={submit} />}
    >
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
    </AuthFormScreen>
  );
}
