import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { addAlpha } from '@/constants/colors';
import { useTheme } from '@/contexts/ThemeContext';

const TOP_OPACITY = 0.18;

/** An accent tint that fades out towards the middle. Pass it as a Screen's `background`. */
export function GradientBackground() {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[addAlpha(colors.primary, TOP_OPACITY), addAlpha(colors.primary, 0)]}
      locations={[0, 0.55]}
      style={StyleSheet.absoluteFill}
    />
  );
}
