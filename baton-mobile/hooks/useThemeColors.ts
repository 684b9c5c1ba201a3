import { createContext, use } from 'react';
import { THEME_COLORS, type ThemeColors } from '../constants/theme';

export const ThemeColorsContext = createContext<ThemeColors>(THEME_COLORS.light);

/** The current theme's color values, for props that accept no class name. */
export function useThemeColors(): ThemeColors {
  return use(ThemeColorsContext);
}
