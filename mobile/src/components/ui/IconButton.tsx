import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { CARD_SHADOW, MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'surface' | 'tinted' | 'plain';
  isDisabled?: boolean;
}

const CONTENT_COLOR_BY_VARIANT = {
  surface: 'text',
  tinted: 'primary',
  plain: 'textSecondary',
} satisfies Record<string, ColorName>;

export function IconButton({ icon, label, onPress, variant = 'surface', isDisabled }: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        variant === 'surface' && { backgroundColor: colors.surface, boxShadow: CARD_SHADOW },
        variant === 'tinted' && { backgroundColor: colors.primaryContainer },
      ]}
    >
      <Icon name={icon} color={CONTENT_COLOR_BY_VARIANT[variant]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
