import { clearHole, type Par, PARS, setHolePar } from '@niblick/domain';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { MAX_FONT_SCALE, SIZE, SPACING } from '@/constants/theme';
import type { EditRound } from '@/lib/data/editable-round';
import { useDeviceServices } from '@/lib/device/device-services';

const PAR_SEGMENTS = PARS.map((par) => ({ value: par, label: `Par ${par}` }));

type HoleActionsProps = { holeNumber: number; par: Par; canClear: boolean; editRound: EditRound };

/** The buttons that change a hole's par and clear its score. */
export const HoleActions = memo(function HoleActions({
  holeNumber,
  par,
  canClear,
  editRound,
}: HoleActionsProps): ReactElement {
  const { dialogs } = useDeviceServices();
  const [isParSheetVisible, setIsParSheetVisible] = useState(false);

  function handleParChange(newPar: Par): void {
    setIsParSheetVisible(false);
    void editRound((round, now) => setHolePar(round, holeNumber, newPar, now));
  }

  async function handleClear(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Clear this hole?',
      message: 'Its strokes, putts and tee club will be removed.',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (isConfirmed) await editRound((round, now) => clearHole(round, holeNumber, now));
  }

  return (
    <View style={styles.row}>
      <AppPressable
        aria-label={`Par ${par}, change`}
        onPress={() => setIsParSheetVisible(true)}
        style={styles.action}
      >
        <AppText
          variant="listTitle"
          color="primary"
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        >{`Par ${par}`}</AppText>
        <Icon name="chevron-down" size="sm" color="primary" />
      </AppPressable>
      {canClear && (
        <AppPressable
          aria-label="Clear hole"
          onPress={() => void handleClear()}
          style={styles.action}
        >
          <AppText variant="detail" color="secondaryText">
            Clear
          </AppText>
        </AppPressable>
      )}
      <Sheet
        visible={isParSheetVisible}
        title="Par for this hole"
        onClose={() => setIsParSheetVisible(false)}
      >
        <SegmentedControl
          label="Par"
          options={PAR_SEGMENTS}
          value={par}
          onChange={handleParChange}
        />
      </Sheet>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  action: {
    minHeight: SIZE.touchTarget,
    minWidth: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
  },
});
