import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { TYPOGRAPHY } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { Language } from '@/lib/i18n/i18n';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives all digits the same width, for times and counters that change in place. */
  isTabular?: boolean;
}

function adaptText(text: string, variant: TextProps['variant'], language: Language): string {
  // textTransform ignores the app's language and would turn Turkish "i" into "I" instead of "İ".
  if (variant === 'overline') return text.toLocaleUpperCase(language);
  // The font's "fi" ligature drops the dot, which makes it the letter "ı". A zero-width non-joiner prevents it.
  return language === 'tr' ? text.replaceAll('fi', 'f\u200ci') : text;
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
      {typeof children === 'string' ? adaptText(children, variant, language) : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
