const light = {
  background: '#FBF8F4',
  surface: '#FFFFFF',
  surfaceMuted: '#F0ECE6',
  text: '#1A1A2E',
  textSecondary: '#626272',
  border: '#E8E2DA',
  primary: '#5B51F0',
  /** Text on `primaryContainer`. */
  primaryText: '#4F45E0',
  onPrimary: '#FFFFFF',
  primaryContainer: '#EDE7FE',
  error: '#C92A3E',
  errorContainer: '#FDECEE',
  success: '#187444',
  currentTime: '#D6364A',
  sleepTrack: '#E2DEEC',
  scrim: '#16162A66',
  general: '#5B51F0',
  work: '#2472D8',
  run: '#D9541E',
  cycle: '#0E8A8A',
  gym: '#CF3A72',
  reading: '#A8700A',
  focus: '#1F8A52',
  // The activity colours reach 3:1, enough for shapes. These reach 4.5:1, for small text.
  generalText: '#4F45E0',
  workText: '#1B5FB8',
  runText: '#B0400F',
  cycleText: '#0A6F6F',
  gymText: '#B32A5E',
  readingText: '#875906',
  focusText: '#187444',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  background: '#16162A',
  surface: '#1E1E38',
  surfaceMuted: '#2C2C4C',
  text: '#F5F1EC',
  textSecondary: '#A5A5B8',
  border: '#2E2E4A',
  primary: '#9B94FF',
  primaryText: '#ABA5FF',
  onPrimary: '#16162A',
  primaryContainer: '#2A2650',
  error: '#FF7B88',
  errorContainer: '#3D2238',
  success: '#6FCF8E',
  currentTime: '#FF7B88',
  sleepTrack: '#14142A',
  scrim: '#00000099',
  general: '#9B94FF',
  work: '#6FB1FF',
  run: '#FF9466',
  cycle: '#4FD1C9',
  gym: '#FF86B3',
  reading: '#F5C474',
  focus: '#6FCF8E',
  generalText: '#ABA5FF',
  workText: '#6FB1FF',
  runText: '#FF9466',
  cycleText: '#4FD1C9',
  gymText: '#FF86B3',
  readingText: '#F5C474',
  focusText: '#6FCF8E',
};

export const COLORS_BY_SCHEME = { light, dark };
export type ColorScheme = keyof typeof COLORS_BY_SCHEME;

/** Adds an alpha channel to a `#RRGGBB` colour. The default suits the background of an icon or chip. */
export function addAlpha(color: string, opacity = 0.16): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
