import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useServices } from '@/contexts/RuntimeContext';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything tappable: a button role, a haptic and a pressed state. */
export function Touchable({ onPress, style, disabled, role = 'button', ...props }: TouchableProps) {
  const { haptics } = useServices();
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => {
        haptics.playPress();
        onPress();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.45 },
});
