import { createContext, useContext } from 'react';
import { lightPalette, type Palette } from '../constants/theme';

export const PaletteContext = createContext(lightPalette);

export const usePalette = () => useContext(PaletteContext);

const sheets = new WeakMap<Palette, WeakMap<object, unknown>>();

/** Applies a styles file's factory to the current palette, once for all who use it. */
export function useStyles<Styles>(
  factory: (palette: Palette) => Styles,
): Styles {
  const palette = usePalette();
  const made = sheets.get(palette) ?? new WeakMap();
  if (!made.has(factory)) {
    sheets.set(palette, made.set(factory, factory(palette)));
  }
  return made.get(factory) as Styles;
}
