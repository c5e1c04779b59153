import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { ForgotPasswordScreen } from '@/app/auth/forgot-password-screen';
import { ResetPasswordScreen } from '@/app/auth/reset-password-screen';
import { SignInScreen } from '@/app/auth/sign-in-screen';
import { SignUpScreen } from '@/app/auth/sign-up-screen';
import { SuspendedAccountScreen } from '@/app/auth/suspended-account-screen';
import type { AuthParamList } from '@/lib/navigation/auth-routes';

const Stack = createNativeStackNavigator<AuthParamList>();

export function AuthNavigator(): ReactElement {
  return (
    <>
      <StatusBar style="light" />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignUp" component={SignUpScreen} />
        <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        <Stack.Screen name="SuspendedAccount" component={SuspendedAccountScreen} />
      </Stack.Navigator>
    </>
  );
}
