import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** `email` carries over what the user typed on the previous screen. */
export type AuthParamList = {
  SignIn: undefined;
  SignUp: { email: string };
  ForgotPassword: { email: string };
  ResetPassword: { email: string };
  SuspendedAccount: { email: string };
};

export type AuthScreenProps<Name extends keyof AuthParamList> = NativeStackScreenProps<
  AuthParamList,
  Name
>;
