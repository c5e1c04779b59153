import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type ScorecardSettings = { isCountingPutts: boolean };

const DEFAULT_SETTINGS: ScorecardSettings = { isCountingPutts: true };

/** Stored on the device, for every account that uses it. */
export const useScorecardSettings = create<ScorecardSettings>()(
  persist(() => DEFAULT_SETTINGS, {
    name: 'scorecard-settings',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setIsCountingPutts(isCountingPutts: boolean): void {
  useScorecardSettings.setState({ isCountingPutts });
}
