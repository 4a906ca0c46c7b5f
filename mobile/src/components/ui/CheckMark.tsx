import { Checkbox } from 'expo-checkbox';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { Touchable } from './Touchable';

interface CheckMarkProps {
  label: string;
  isChecked: boolean;
  onPress: () => void;
}

/** A checkbox under a full-size touch target. */
export function CheckMark({ label, isChecked, onPress }: CheckMarkProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View aria-hidden style={[styles.box, { borderColor: colors.primary }]}>
        {isChecked && <Checkbox value color={colors.primary} style={styles.check} />}
      </View>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={isChecked}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  box: { width: 24, height: 24, borderWidth: 2, borderRadius: 8, overflow: 'hidden' },
  check: { width: 20, height: 20 },
});
