import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AvatarButton } from '@/components/settings/avatar-button';
import { NameForm } from '@/components/settings/name-form';
import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { SPACING } from '@/constants/theme';
import { useProfile } from '@/lib/data/profile';

export function ProfileSummary(): ReactElement {
  const { displayName, email } = useProfile();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <View style={styles.row}>
      <AvatarButton />
      <View style={styles.text}>
        <AppText variant="heading" numberOfLines={2}>
          {displayName}
        </AppText>
        <AppText variant="detail" color="secondaryText" numberOfLines={1} ellipsizeMode="middle">
          {email}
        </AppText>
      </View>
      <IconButton
        icon="pencil"
        label="Change name"
        onPress={() => setIsEditing(true)}
        style={styles.editButton}
      />
      <Sheet visible={isEditing} title="Change name" onClose={() => setIsEditing(false)}>
        <NameForm displayName={displayName} onSaved={() => setIsEditing(false)} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.gutter,
  },
  text: { flex: 1, marginLeft: SPACING.lg },
  editButton: { marginRight: -SPACING.sm },
});
