import { StyleSheet, useColorScheme } from 'react-native';
import { createContext, use } from 'react';
import { PALETTES, type Palette } from '../constants/colors';

type Scheme = keyof typeof PALETTES;

/** One subscription to the system's setting, at the root, rather than one for every piece of text. */
export const SchemeContext = createContext<Scheme>('light');

export function useSystemScheme(): Scheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function usePalette(): Palette {
  return PALETTES[use(SchemeContext)];
}

/** A hook for a style sheet that is built once for each scheme. */
export function paletteStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  return function useStyles() {
    const scheme = use(SchemeContext);
    return (sheets[scheme] ??= StyleSheet.create(build(PALETTES[scheme])));
  };
}
