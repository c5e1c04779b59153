import { DEFAULT_PAR, getDisplayHoleNumber, type Par } from '@niblick/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { SectionHeader } from '@/components/ui/section-header';
import { RADIUS, SIZE, SPACING } from '@/constants/theme';
import { playLightHaptic } from '@/lib/haptics';
import { createThemedStyles } from '@/lib/theme';

const NEXT_PAR: Record<Par, Par> = { 3: 4, 4: 5, 5: 3 };

type ParGridProps = {
  pars: Par[];
  firstHoleNumber: number;
  /** True when `pars` were copied from an earlier round at the course. */
  isRemembered: boolean;
  onChange: (pars: Par[]) => void;
};

/** One cell per hole. A press cycles the hole's par. */
export function ParGrid({
  pars,
  firstHoleNumber,
  isRemembered,
  onChange,
}: ParGridProps): ReactElement {
  const styles = useStyles();
  const totalPar = pars.reduce((sum, par) => sum + par, 0);

  function handlePress(holeIndex: number): void {
    playLightHaptic();
    onChange(pars.map((par, index) => (index === holeIndex ? NEXT_PAR[par] : par)));
  }

  return (
    <View>
      <SectionHeader
        title={`Par ${totalPar}`}
        detail={isRemembered ? 'From your last round here' : 'Tap a hole to change its par'}
      />
      <View style={styles.grid}>
        {pars.map((par, index) => {
          const displayNumber = getDisplayHoleNumber(index + 1, firstHoleNumber);
          return (
            <AppPressable
              key={index}
              aria-label={`Hole ${displayNumber}, par ${par}`}
              accessibilityHint={`Changes to par ${NEXT_PAR[par]}`}
              onPress={() => handlePress(index)}
              style={styles.cell}
            >
              <View style={[styles.tile, par !== DEFAULT_PAR && styles.tinted]}>
                <AppText variant="caption" color="tertiaryText">
                  {displayNumber}
                </AppText>
                <AppText variant="listTitle">{par}</AppText>
              </View>
            </AppPressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -SPACING.xxs,
    marginTop: SPACING.sm,
  },
  // Just under a sixth, so that pixel rounding cannot wrap the sixth column.
  cell: { width: '16.6%', padding: SPACING.xxs },
  tile: {
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sm,
    borderWidth: SIZE.border,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  tinted: { backgroundColor: colors.primaryContainer },
}));
