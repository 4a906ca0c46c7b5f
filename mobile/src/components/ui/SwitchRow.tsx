import type { ComponentProps } from 'react';
import { Switch } from 'react-native';

import { COLORS_BY_SCHEME } from '@/constants/colors';
import { useTheme } from '@/contexts/ThemeContext';

import { ListRow } from './ListRow';

interface SwitchRowProps extends Omit<ComponentProps<typeof ListRow>, 'trailing'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // Unlike View, Switch does not translate aria-* props for the native side.
          accessible
          accessibilityLabel={rowProps.title}
          accessibilityState={{ checked: isOn }}
          value={isOn}
          onValueChange={onChange}
          thumbColor={COLORS_BY_SCHEME.light.surface}
          trackColor={{ true: colors.primary, false: colors.textSecondary }}
        />
      }
    />
  );
}
