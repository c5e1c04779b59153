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
import { findRecoveryToken } from '@/lib/auth/recovery-tokens';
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

async function addRecoveryToken<Request extends { email: string }>(
  request: Request,
): Promise<Request> {
  return { ...request, recoveryToken: await findRecoveryToken(request.email) };
}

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
    signIn: async (request) => requestSession('/auth/signin', await addRecoveryToken(request)),
    signUp: async (request) => requestSession('/auth/signup', await addRecoveryToken(request)),
    requestResetCode: async (request) =>
      publicApi.post('/auth/password-reset', await addRecoveryToken(request)),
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
