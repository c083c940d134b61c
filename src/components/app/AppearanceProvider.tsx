import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useAppearanceStore } from '../../stores/appearanceStore';
import { palettes } from '../../theme/palettes';
import { PaletteNameContext } from '../../theme/themedStyles';

export function AppearanceProvider({ children }: { children: ReactNode }) {
  const systemPaletteName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themePreference = useAppearanceStore((state) => state.themePreference);
  const paletteName = themePreference === 'system' ? systemPaletteName : themePreference;

  useEffect(() => {
    void setBackgroundColorAsync(palettes[paletteName].page);
  }, [paletteName]);

  return (
    <PaletteNameContext value={paletteName}>
      <StatusBar style={paletteName === 'dark' ? 'light' : 'dark'} />
      {children}
    </PaletteNameContext>
  );
}
