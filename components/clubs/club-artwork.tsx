import type { ClubType } from '@niblick/domain';
import { memo, type ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { Medallion } from '@/components/ui/medallion';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/lib/theme';

const SHAFT_PATH = 'M92 57L124 -20';
const FERRULE_PATH = 'M92 57L96 47.5';

/** Each head is seen face on, with its sole centred near (50, 104) and its hosel at (92, 57). */
const HEAD_PATHS: Record<ClubType, { outline: string; face: string }> = {
  driver: {
    outline: 'M6 76Q6 50 42 50Q68 50 82 70L89 55.5L95 58L85 84Q78 106 46 106Q6 106 6 76Z',
    face: 'M15 77Q16 66 42 66Q66 67 75 79Q70 99 46 99Q16 98 15 77ZM30 76H58M28 83H60M32 90H56',
  },
  wood: {
    outline: 'M12 86Q12 66 44 66Q66 66 79 77L89 55.5L95 58L83 88Q76 105 48 105Q12 105 12 86Z',
    face: 'M20 87Q21 78 44 78Q64 78 74 86Q68 99 48 99Q21 99 20 87ZM33 86H59M35 92H57',
  },
  hybrid: {
    outline: 'M20 88Q19 71 40 72Q62 74 77 82L89 55.5L95 58L82 90Q76 104 54 104H42Q21 104 20 88Z',
    face: 'M26 80Q48 78 72 87M34 88H56M34 93H62M36 98H60',
  },
  iron: {
    outline:
      'M24 63Q14 60 11 70Q8 86 14 98Q18 104 28 104H64Q76 104 81 92L95 58L89 55.5L78 80Q75 85 69 82Z',
    face: 'M26 77H42M26 84H58M26 91H63M26 98H63',
  },
  wedge: {
    outline:
      'M32 52Q15 45 10 64Q5 84 14 97Q20 105 34 105H60Q76 104 81 92L95 58L89 55.5L79 77Q76 83 70 79Z',
    face: 'M25 63H35M25 70H45M25 77H55M25 84H62M25 91H62M27 98H60',
  },
  putter: {
    outline:
      'M12 86H74V70L86 65L89 55.5L95 58L91 70L80 74V86H86Q90 86 90 90V100Q90 104 86 104H12Q8 104 8 100V90Q8 86 12 86Z',
    face: 'M28 92H68V99H28Z',
  },
};

type ClubHeadProps = { type: ClubType; color: ColorName; faceColor: ColorName };

/** A club head that rests on the origin of the enclosing Svg. */
export function ClubHead({ type, color, faceColor }: ClubHeadProps): ReactElement {
  const { colors } = useTheme();
  const { outline, face } = HEAD_PATHS[type];

  return (
    <G transform="translate(-64 -98)">
      <Path d={SHAFT_PATH} stroke={colors[color]} strokeWidth={4} />
      <Path d={FERRULE_PATH} stroke={colors.flag} strokeWidth={6} />
      <Path d={outline} fill={colors[color]} />
      <Path d={face} fill="none" stroke={colors[faceColor]} strokeWidth={2} strokeLinecap="round" />
    </G>
  );
}

export const ClubMedallion = memo(function ClubMedallion({
  type,
}: {
  type: ClubType;
}): ReactElement {
  return (
    <Medallion>
      <Svg width="100%" height="100%" viewBox="-76 -86 126 126">
        <ClubHead type={type} color="primary" faceColor="primaryContainer" />
      </Svg>
    </Medallion>
  );
});
