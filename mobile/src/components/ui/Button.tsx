import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'ghost' | 'destructive';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

const COLORS_BY_VARIANT: Record<ButtonVariant, { background?: ColorName; content: ColorName }> = {
  primary: { background: 'primary', content: 'onPrimary' },
  secondary: { background: 'primaryContainer', content: 'primaryText' },
  ghost: { content: 'primaryText' },
  destructive: { background: 'errorContainer', content: 'error' },
};

export function Button(props: ButtonProps) {
  const {
    label,
    onPress,
    variant = 'primary',
    size = 'large',
    icon,
    isDisabled,
    isLoading,
    style,
    testID,
  } = props;
  const { colors } = useTheme();
  const { background, content } = COLORS_BY_VARIANT[variant];

  return (
    <Touchable
      testID={testID}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[size], background && { backgroundColor: colors[background] }, style]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[content]} />
      ) : (
        icon && <Icon name={icon} size={18} color={content} />
      )}
      <Text
        variant={size === 'large' ? 'headline' : 'bodyStrong'}
        color={content}
        isCentered
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  large: { minHeight: 54, borderRadius: RADIUS.lg, paddingHorizontal: SPACING.gap },
  small: { minHeight: MIN_TOUCH_SIZE, borderRadius: RADIUS.full, paddingHorizontal: SPACING.card },
  label: { flexShrink: 1 },
});
