import { zodResolver } from '@hookform/resolvers/zod';
import { signInRequestSchema } from '@niblick/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { EmailField, PasswordField } from '@/components/auth/credential-fields';
import { LabelButton } from '@/components/auth/label-button';
import { SubmitButton } from '@/components/ui/submit-button';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ContourPanel } from '@/components/ui/contour-panel';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SPACING } from '@/constants/theme';
import { useAuthActions, useSignOutNotice } from '@/lib/data/auth';
import { useRequestSubmit } from '@/lib/forms/use-request-submit';
import type { AuthScreenProps } from '@/lib/navigation/auth-routes';

const MIN_HERO_HEIGHT = 208;
/** In a shorter window, the large wordmark would cover the flag. */
const LARGE_WORDMARK_MIN_WINDOW_HEIGHT = 660;

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>): ReactElement {
  const { height } = useWindowDimensions();
  const wordmarkVariant = height < LARGE_WORDMARK_MIN_WINDOW_HEIGHT ? 'title' : 'display';
  const signOutNotice = useSignOutNotice();
  const { signIn } = useAuthActions();
  const form = useForm({
    resolver: zodResolver(signInRequestSchema),
    defaultValues: { email: '', password: '' },
  });
  const submission = useRequestSubmit(form, signIn, {
    code: 'invalid_credentials',
    field: 'password',
  });

  function openScreen(name: 'SignUp' | 'ForgotPassword'): void {
    navigation.navigate(name, { email: form.getValues('email') });
  }

  return (
    <Screen padded={false} safeTop={false}>
      <ContourPanel variant="hero" style={styles.hero}>
        <AppText role="heading" variant={wordmarkVariant} color="onBrand" allowFontScaling={false}>
          Niblick
        </AppText>
        <AppText variant="listTitle" color="onBrandSecondary" allowFontScaling={false}>
          Play it. Learn from it. Beat it.
        </AppText>
      </ContourPanel>
      <View style={styles.fields}>
        {signOutNotice !== null && <Notice message={signOutNotice} />}
        <EmailField
          control={form.control}
          name="email"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          control={form.control}
          name="password"
          label="Password"
          labelAction={
            <LabelButton label="Forgot it?" onPress={() => openScreen('ForgotPassword')} />
          }
          onSubmitEditing={submission.submit}
        />
      </View>
      <View style={styles.buttons}>
        <SubmitButton label="Sign in" submission={submission} />
        <Button
          variant="secondary"
          label="Create an account"
          onPress={() => openScreen('SignUp')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 6, minHeight: MIN_HERO_HEIGHT },
  fields: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.gutter, paddingTop: SPACING.xl },
  buttons: { gap: SPACING.md, paddingHorizontal: SPACING.gutter },
});
