import type {
  AccountKey,
  AuthResponse,
  PasswordResetConfirmation,
  PasswordResetRequest,
  SignInRequest,
  SignUpRequest,
} from '@niblick/domain';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useStore } from 'zustand';

import { hasErrorCode } from '@/lib/api/api-error';
import { useSessionManager } from '@/lib/auth/session-context';
import type { AuthParamList } from '@/lib/navigation/auth-routes';

type AuthActions = {
  signIn(request: SignInRequest): Promise<void>;
  signUp(request: SignUpRequest): Promise<void>;
  requestResetCode(request: PasswordResetRequest): Promise<void>;
  /** Sets the new password and signs in. */
  resetPassword(request: PasswordResetConfirmation): Promise<void>;
  /** Deletes the account on the server, then its data on this device. */
  deleteAccount(request: SignInRequest): Promise<void>;
};

/** An action that would sign in to a suspended account opens SuspendedAccount instead. */
export function useAuthActions(): AuthActions {
  const { publicApi, startSession, eraseAccount } = useSessionManager();
  const navigation = useNavigation<NavigationProp<AuthParamList>>();

  async function requestSession(path: string, request: { email: string }): Promise<void> {
    try {
      await startSession(await publicApi.post<AuthResponse>(path, request));
    } catch (error) {
      if (!hasErrorCode(error, 'account_suspended')) throw error;
      navigation.navigate('SuspendedAccount', { email: request.email });
    }
  }

  return {
    signIn: (request) => requestSession('/auth/signin', request),
    signUp: (request) => requestSession('/auth/signup', request),
    requestResetCode: (request) => publicApi.post('/auth/password-reset', request),
    resetPassword: (request) => requestSession('/auth/password-reset/confirm', request),
    deleteAccount: async (request) =>
      eraseAccount(await publicApi.post<AccountKey>('/auth/delete-account', request)),
  };
}

/** Returns the server's reason for ending the last session, or null if the user ended it. */
export function useSignOutNotice(): string | null {
  return useStore(useSessionManager().state, (state) =>
    state.status === 'signed_out' ? state.notice : null,
  );
}
