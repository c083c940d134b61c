import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { type Palette, type PaletteName, palettes } from './palettes';

/** Provide `"dark"` around a subtree that is dark in both themes. */
export const PaletteNameContext = createContext<PaletteName>('light');

export function usePalette(): Palette {
  return palettes[useContext(PaletteNameContext)];
}

/** Returns a hook that gives the current palette's style sheet, built once a palette. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const cache: Partial<Record<PaletteName, Styles>> = {};
  return function useStyles() {
    const paletteName = useContext(PaletteNameContext);
    return getStyles(paletteName);
  };

  function getStyles(paletteName: PaletteName): Styles {
    return (cache[paletteName] ??= StyleSheet.create(buildStyles(palettes[paletteName])));
  }
}
