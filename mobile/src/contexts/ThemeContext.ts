import { createContext, use } from 'react';

import { COLORS_BY_SCHEME, type Colors, type ColorScheme } from '@/constants/colors';

export const ThemeContext = createContext<ColorScheme>('light');

export function useTheme(): { scheme: ColorScheme; colors: Colors } {
  const scheme = use(ThemeContext);
  return { scheme, colors: COLORS_BY_SCHEME[scheme] };
}
