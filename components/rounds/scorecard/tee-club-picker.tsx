import { type Club, getHole, scoreHole } from '@niblick/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLatestRound } from '@/components/rounds/scorecard/scorecard-round-context';
import { AppText } from '@/components/ui/app-text';
import { Chip, ChipRow } from '@/components/ui/chip';
import { SPACING } from '@/constants/theme';
import { useAddStandardClubs } from '@/lib/data/clubs';
import type { EditRound } from '@/lib/data/editable-round';
import { playLightHaptic } from '@/lib/haptics';

type TeeClubPickerProps = {
  clubs: Club[];
  holeNumber: number;
  isCompact: boolean;
  editRound: EditRound;
};

export function TeeClubPicker(props: TeeClubPickerProps): ReactElement {
  const { teeClubId } = getHole(useLatestRound(), props.holeNumber);
  return <TeeClubChips {...props} teeClubId={teeClubId} />;
}

const TeeClubChips = memo(function TeeClubChips({
  clubs,
  holeNumber,
  teeClubId,
  isCompact,
  editRound,
}: TeeClubPickerProps & { teeClubId: string | null }): ReactElement {
  const addStandardClubs = useAddStandardClubs();
  const hasActiveClub = clubs.some((club) => club.active);
  // A retired club stays visible on the holes that record it.
  const selectableClubs = clubs.filter((club) => club.active || club.id === teeClubId);

  function handleToggle(clubId: string): void {
    playLightHaptic();
    const entry = { teeClubId: clubId === teeClubId ? null : clubId };
    void editRound((round, now) => scoreHole(round, holeNumber, entry, now));
  }

  return (
    <View role="group" aria-label="Club off the tee">
      {!isCompact && (
        <AppText variant="label" color="tertiaryText" style={styles.label}>
          Off the tee · optional
        </AppText>
      )}
      <ChipRow>
        {selectableClubs.map((club) => (
          <Chip
            key={club.id}
            label={club.name}
            selected={club.id === teeClubId}
            onPress={() => handleToggle(club.id)}
          />
        ))}
        {!hasActiveClub && (
          <Chip
            role="button"
            icon="plus"
            label="Add standard clubs"
            onPress={() => void addStandardClubs()}
          />
        )}
      </ChipRow>
    </View>
  );
});

const styles = StyleSheet.create({ label: { marginTop: SPACING.md, marginBottom: SPACING.xs } });
