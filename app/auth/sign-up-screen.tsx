import { zodResolver } from '@hookform/resolvers/zod';
import { signUpRequestSchema } from '@niblick/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { AuthFormScreen } from '@/components/auth/auth-form-screen';
import { TeeScene } from '@/components/auth/auth-scenes';
import { EmailField, PasswordField } from '@/components/auth/credential-fields';
import { SubmitButton } from '@/components/ui/submit-button';
import { FormTextField } from '@/components/ui/form-text-field';
import { useAuthActions } from '@/lib/data/auth';
import { useRequestSubmit } from '@/lib/forms/use-request-submit';
import type { AuthScreenProps } from '@/lib/navigation/auth-routes';

export function SignUpScreen({ route }: AuthScreenProps<'SignUp'>): ReactElement {
  const { signUp } = useAuthActions();
  const form = useForm({
    resolver: zodResolver(signUpRequestSchema),
    defaultValues: { displayName: '', email: route.params.email, password: '' },
  });
  const submission = useRequestSubmit(form, signUp, {
    code: 'email_taken',
    field: 'email',
  });

  return (
    <AuthFormScreen
      scene={<TeeScene />}
      headline="Start your log"
      message="Your rounds stay private unless you choose to share them."
      footer={<SubmitButton label="Create account" submission={submission} />}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="name"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label="Password"
        onSubmitEditing={submission.submit}
      />
    </AuthFormScreen>
  );
}
