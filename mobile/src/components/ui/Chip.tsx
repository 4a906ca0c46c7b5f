import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** Replaces an abbreviated `label` for screen readers. */
  accessibilityLabel?: string;
  onPress: () => void;
  /** Leave undefined for a chip that acts rather than selects. */
  isSelected?: boolean;
  isMultiSelect?: boolean;
  icon?: IconName;
}

export function Chip({ label, accessibilityLabel, onPress, isSelected, isMultiSelect, icon }: ChipProps) {
  const { colors } = useTheme();
  const contentColor = isSelected ? 'onPrimary' : 'text';
  const selectionRole = isMultiSelect ? 'checkbox' : 'radio';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : selectionRole}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.chip,
        {
          backgroundColor: isSelected ? colors.primary : colors.surface,
          borderColor: isSelected ? colors.primary : colors.border,
        },
      ]}
    >
      {icon && <Icon name={icon} size={16} color={contentColor} />}
      <Text variant="bodyStrong" color={contentColor} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function ChipRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: SPACING.gap,
    borderRadius: RADIUS.full,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
