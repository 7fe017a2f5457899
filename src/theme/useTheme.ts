import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { DARK, LIGHT, type Palette } from './tokens';

/** Set around whatever stays dark whichever theme the system has. */
export const AlwaysDark = createContext(false);

export function usePalette(): Palette {
  const isSystemDark = useColorScheme() === 'dark';
  return useContext(AlwaysDark) || isSystemDark ? DARK : LIGHT;
}

/** Makes the hook that gives a component its styles in the current theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  factory: (palette: Palette) => Styles,
): () => Styles {
  const light = StyleSheet.create(factory(LIGHT));
  const dark = StyleSheet.create(factory(DARK));

  return function useStyles() {
    return usePalette() === DARK ? dark : light;
  };
}
