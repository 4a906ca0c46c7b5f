import { COLORS_BY_SCHEME, type ColorName, type ColorScheme } from '@/constants/colors';

/** One `#RRGGBB` colour per scheme, since the system switches schemes while the app is closed. */
export type ThemedColor = Record<ColorScheme, string>;

export function getThemedColor(name: ColorName): ThemedColor {
  return { light: COLORS_BY_SCHEME.light[name], dark: COLORS_BY_SCHEME.dark[name] };
}
