import { Fraunces_400Regular } from '@expo-google-fonts/fraunces/400Regular';
import { Fraunces_500Medium } from '@expo-google-fonts/fraunces/500Medium';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { useFonts } from 'expo-font';

import { FONT_FAMILY } from '@/constants/theme';

/** Loads the bundled fonts. Returns true once loading settles, so a failure cannot block start-up. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONT_FAMILY.serifRegular]: Fraunces_400Regular,
    [FONT_FAMILY.serifMedium]: Fraunces_500Medium,
    [FONT_FAMILY.serifSemiBold]: Fraunces_600SemiBold,
  });
  return isLoaded || error !== null;
}
