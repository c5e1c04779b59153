import { zodResolver } from '@hookform/resolvers/zod';
import { passwordResetRequestSchema } from '@niblick/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { AuthFormScreen } from '@/components/auth/auth-form-screen';
import { MulliganScene } from '@/components/auth/auth-scenes';
import { EmailField } from '@/components/auth/credential-fields';
import { SubmitButton } from '@/components/ui/submit-button';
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
  const submission = useRequestSubmit(form, async ({ email }) => {
    await requestResetCode({ email });
    navigation.navigate('ResetPassword', { email });
  });

  return (
    <AuthFormScreen
      scene={<MulliganScene />}
      headline="Take a mulligan"
      message="We’ll email you a code to choose a new password. Your log stays just as it is."
      footer={<SubmitButton label="Email me a code" submission={submission} />}
    >
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={submission.submit}
      />
    </AuthFormScreen>
  );
}
