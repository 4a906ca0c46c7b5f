export const FONT_FAMILY = {
  regular: 'PlusJakartaSans_400Regular',
  medium: 'PlusJakartaSans_500Medium',
  semibold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  extrabold: 'PlusJakartaSans_800ExtraBold',
} as const;

export const TYPOGRAPHY = {
  digits: { fontFamily: FONT_FAMILY.extrabold, fontSize: 56, lineHeight: 68 },
  display: { fontFamily: FONT_FAMILY.extrabold, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: FONT_FAMILY.extrabold, fontSize: 24, lineHeight: 30 },
  headline: { fontFamily: FONT_FAMILY.bold, fontSize: 17, lineHeight: 23 },
  bodyStrong: { fontFamily: FONT_FAMILY.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONT_FAMILY.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILY.medium, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: FONT_FAMILY.semibold, fontSize: 11, lineHeight: 15 },
  /** Drawn in upper case. */
  overline: { fontFamily: FONT_FAMILY.bold, fontSize: 11, lineHeight: 15, letterSpacing: 0.8 },
} as const;

export const SPACING = { xs: 4, sm: 8, gap: 12, card: 16, screen: 18, xl: 24, xxl: 36 } as const;

export const RADIUS = { sm: 10, md: 14, lg: 20, full: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const CARD_SHADOW = '0 2px 10px rgba(26, 26, 46, 0.06)';
