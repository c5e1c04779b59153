import type { DeleteAccountRequest, Profile, UpdateProfileRequest } from '@niblick/domain';
import { toFormData } from 'axios';

import { useSession, useSessionManager } from '@/lib/auth/session-context';
import { OWN_PROFILE_QUERY_KEY } from '@/lib/data/profile-cache';
import { useDeviceServices } from '@/lib/device/device-services';

type AccountActions = {
  updateProfile(request: UpdateProfileRequest): Promise<void>;
  uploadAvatar(jpegUri: string): Promise<void>;
  signOut(): Promise<void>;
  /** Deletes the account on the server, then its data on this device. */
  deleteAccount(request: DeleteAccountRequest): Promise<void>;
};

export function useAccountActions(): AccountActions {
  const session = useSession();
  const sessionManager = useSessionManager();
  const { createJpegUpload } = useDeviceServices();
  const { api, queryClient } = session;

  async function updateCachedProfile(fields: Partial<Profile>): Promise<void> {
    // A request that is already in flight would bring the old values back.
    await queryClient.cancelQueries({ queryKey: OWN_PROFILE_QUERY_KEY });
    queryClient.setQueryData<Profile>(
      OWN_PROFILE_QUERY_KEY,
      (profile) => profile && { ...profile, ...fields },
    );
  }

  return {
    async updateProfile(request) {
      await updateCachedProfile(await api.patch<Profile>('/me', request));
    },

    async uploadAvatar(jpegUri) {
      const body = toFormData({ file: await createJpegUpload(jpegUri) }, new FormData());
      const { url } = await api.post<{ url: string }>('/media', body);
      await updateCachedProfile({ avatarUrl: url });
    },

    signOut: () => sessionManager.signOut(session),

    async deleteAccount(request) {
      await api.delete('/me', request);
      await sessionManager.eraseAccount(session.initialProfile);
    },
  };
}
