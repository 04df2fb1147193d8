import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { perObject } from '@/lib/domain/memo';
import { DARK, type Palette } from './palettes';

export const PaletteContext = createContext<Palette>(DARK);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Makes a hook that returns these styles in the current palette. Each palette's are built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const stylesIn = perObject((palette: Palette) => StyleSheet.create(build(palette)));
  return function useStyles() {
    return stylesIn(usePalette());
  };
}
