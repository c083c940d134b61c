import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { PaletteName } from '../theme/palettes';

export type ThemePreference = PaletteName | 'system';

export const useAppearanceStore = create<{ themePreference: ThemePreference }>()(
  persist(() => ({ themePreference: 'system' as ThemePreference }), {
    name: 'appearance',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setThemePreference(themePreference: ThemePreference): void {
  useAppearanceStore.setState({ themePreference });
}
