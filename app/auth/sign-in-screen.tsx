import { zodResolver } from '@hookform/resolvers/zod';
import { signInRequestSchema } from '@niblick/domain';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { EmailField, PasswordField } from '@/components/auth/credential-fields';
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
  const isFocused = useIsFocused();
  const { height } = useWindowDimensions();
  const wordmarkVariant = height < LARGE_WORDMARK_MIN_WINDOW_HEIGHT ? 'title' : 'display';
  const signOutNotice = useSignOutNotice();
  const { signIn } = useAuthActions();
  const form = useForm({
    resolver: zodResolver(signInRequestSchema),
    defaultValues: { email: '', password: '' },
  });
  const { submit, isSubmitting, formError } = useRequestSubmit(form, signIn);

  function openScreen(name: 'SignUp' | 'ForgotPassword'): void {
    navigation.navigate(name, { email: form.getValues('email') });
  }

  return (
    <Screen padded={false} safeTop={false}>
      {isFocused && <StatusBar style="light" />}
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
            <Button
              variant="text"
              label="Forgot it?"
              onPress={() => openScreen('ForgotPassword')}
              style={styles.forgotButton}
            />
          }
          onSubmitEditing={submit}
        />
        {formError !== undefined && <Notice tone="error" message={formError} />}
      </View>
      <View style={styles.buttons}>
        <Button label="Sign in" loading={isSubmitting} onPress={submit} />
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
  // Keeps a full touch target without making the label's line taller.
  forgotButton: { marginTop: -SPACING.lg, marginBottom: -SPACING.sm },
  buttons: { gap: SPACING.md, paddingHorizontal: SPACING.gutter },
});
