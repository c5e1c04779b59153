import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppPressable } from '@/components/ui/app-pressable';
import { Avatar } from '@/components/ui/avatar';
import { Icon } from '@/components/ui/icon';
import { RADIUS, SPACING } from '@/constants/theme';
import { getErrorMessage } from '@/lib/api/api-error';
import { useMediaUrl } from '@/lib/api/use-media-url';
import { pickAvatarPhoto } from '@/lib/avatar-photo';
import { useAccountActions } from '@/lib/data/account';
import { useProfile } from '@/lib/data/profile';
import { createThemedStyles, useTheme } from '@/lib/theme';
import { showToast } from '@/lib/toast';

export function AvatarButton(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const profile = useProfile();
  const avatarUrl = useMediaUrl(profile.avatarUrl);
  const { uploadAvatar } = useAccountActions();
  const [isUploading, setIsUploading] = useState(false);

  async function uploadPhoto(uri: string): Promise<void> {
    setIsUploading(true);
    try {
      await uploadAvatar(uri);
      showToast('Photo updated', { tone: 'success' });
    } catch (error) {
      showToast(getErrorMessage(error), { tone: 'error' });
    }
    setIsUploading(false);
  }

  async function changePhoto(): Promise<void> {
    try {
      const uri = await pickAvatarPhoto();
      if (uri !== null) await uploadPhoto(uri);
    } catch {
      showToast('We can’t read that photo. Choose another one.', { tone: 'error' });
    }
  }

  return (
    <AppPressable
      aria-label="Change photo"
      aria-busy={isUploading}
      disabled={isUploading}
      onPress={() => void changePhoto()}
    >
      <Avatar name={profile.displayName} uri={avatarUrl} size="lg" />
      <View style={styles.badge}>
        {isUploading ? (
          <ActivityIndicator aria-hidden color={colors.onPrimary} />
        ) : (
          <Icon name="camera" size="sm" color="onPrimary" />
        )}
      </View>
    </AppPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    position: 'absolute',
    right: -SPACING.xs,
    bottom: -SPACING.xs,
    width: SPACING.xxl,
    height: SPACING.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: SPACING.xxs,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
}));
