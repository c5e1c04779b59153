import type {
  AuthResponse,
  PasswordResetConfirmation,
  PasswordResetRequest,
  SignInRequest,
  SignUpRequest,
} from '@niblick/domain';
import { useStore } from 'zustand';

import { useSessionManager } from '@/lib/auth/session-context';

type AuthActions = {
  signIn(request: SignInRequest): Promise<void>;
  signUp(request: SignUpRequest): Promise<void>;
  requestResetCode(request: PasswordResetRequest): Promise<void>;
  /** Sets the new password and signs in. */
  resetPassword(request: PasswordResetConfirmation): Promise<void>;
};

export function useAuthActions(): AuthActions {
  const { publicApi, startSession } = useSessionManager();

  async function requestSession(path: string, request: object): Promise<void> {
    await startSession(await publicApi.post<AuthResponse>(path, request));
  }

  return {
    signIn: (request) => requestSession('/auth/signin', request),
    signUp: (request) => requestSession('/auth/signup', request),
    requestResetCode: (request) => publicApi.post('/auth/password-reset', request),
    resetPassword: (request) => requestSession('/auth/password-reset/confirm', request),
  };
}

/** Returns the server's reason for ending the last session, or null if the user ended it. */
export function useSignOutNotice(): string | null {
  return useStore(useSessionManager().state, (state) =>
    state.status === 'signed_out' ? state.notice : null,
  );
}
