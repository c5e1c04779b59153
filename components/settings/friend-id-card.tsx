import { formatFriendId } from '@niblick/domain';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ContourPanel, FLAG_CLEARANCE } from '@/components/ui/contour-panel';
import { IconButton } from '@/components/ui/icon-button';
import { SPACING } from '@/constants/theme';
import { useDeviceServices } from '@/lib/device/device-services';
import { formatInvitation } from '@/lib/format/invitation';
import { showToast } from '@/lib/toast';

export function FriendIdCard({ friendId }: { friendId: string }): ReactElement {
  const { sharing } = useDeviceServices();

  async function copyFriendId(): Promise<void> {
    await setStringAsync(friendId);
    showToast('Friend ID copied', { tone: 'success' });
  }

  function shareFriendId(): Promise<void> {
    return sharing.shareText(formatInvitation(friendId));
  }

  return (
    <ContourPanel>
      <AppText variant="label" color="onBrandSecondary">
        Your friend ID
      </AppText>
      <AppText variant="metricSmall" color="onBrand" style={styles.friendId}>
        {formatFriendId(friendId)}
      </AppText>
      <View style={styles.buttons}>
        <IconButton icon="copy" label="Copy friend ID" color="onBrand" onPress={copyFriendId} />
        <IconButton icon="share" label="Share friend ID" color="onBrand" onPress={shareFriendId} />
      </View>
    </ContourPanel>
  );
}

const styles = StyleSheet.create({
  friendId: { marginVertical: SPACING.xs, marginRight: FLAG_CLEARANCE },
  // The negative margins align the icons, rather than their touch targets, with the text.
  buttons: { flexDirection: 'row', marginLeft: -SPACING.md, marginBottom: -SPACING.md },
});
