import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { darkPalette, lightPalette, type Palette } from '../theme/palettes';

export function usePalette(): Palette {
  return useColorScheme() === 'light' ? lightPalette : darkPalette;
}

export function useStyles<Styles>(stylesFor: (palette: Palette) => Styles): Styles {
  const palette = usePalette();
  return useMemo(() => stylesFor(palette), [stylesFor, palette]);
}
