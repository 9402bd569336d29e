import { createContext, useContext } from 'react';
import { type PaletteName, sleepColors } from '../theme/colors';

/** `sleep` turns the shared components black and amber, for screens opened from Sleep Mode. */
export const PaletteContext = createContext<PaletteName>('default');

export function usePalette(): PaletteName {
  return useContext(PaletteContext);
}

/** Returns `color`, or the Sleep Mode color named `sleepColorName` in the sleep palette. */
export function usePaletteColor(
  color: string,
  sleepColorName: keyof typeof sleepColors,
): string {
  return usePalette() === 'sleep' ? sleepColors[sleepColorName] : color;
}
