import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { light, type Palette } from './tokens';

/** The root provides the system's theme; a screen that is always dark provides its own. */
export const PaletteContext = createContext(light);

export const useColors = () => useContext(PaletteContext);

/** Makes a hook for a style sheet that depends on the theme. Each theme's sheet is built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
) {
  const sheets = new Map<Palette, Styles>();
  return function useStyles() {
    const colors = useColors();
    const sheet = sheets.get(colors) ?? StyleSheet.create(build(colors));
    sheets.set(colors, sheet);
    return sheet;
  };
}
