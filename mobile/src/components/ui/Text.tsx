import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { TYPOGRAPHY } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import { useTheme } from '@/contexts/ThemeContext';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives all digits the same width, for times and counters that change in place. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  children,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const { language } = useFormatter();
  // textTransform ignores the app's language and would turn Turkish "i" into "I" instead of "İ".
  const isUpperCase = variant === 'overline' && typeof children === 'string';

  return (
    <NativeText
      maxFontSizeMultiplier={TYPOGRAPHY[variant].fontSize >= TYPOGRAPHY.title.fontSize ? 1.3 : 2}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    >
      {isUpperCase ? children.toLocaleUpperCase(language) : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
