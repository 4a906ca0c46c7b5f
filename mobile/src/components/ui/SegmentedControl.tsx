import { StyleSheet, View } from 'react-native';

import { CARD_SHADOW, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={SEGMENT_INSET}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isSelected && { backgroundColor: colors.surface, boxShadow: CARD_SHADOW },
            ]}
          >
            <Text
              variant="bodyStrong"
              color={isSelected ? 'text' : 'textSecondary'}
              isCentered
              maxFontSizeMultiplier={1.3}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const SEGMENT_INSET = 3;

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: SEGMENT_INSET, borderRadius: RADIUS.md },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE - 2 * SEGMENT_INSET,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.md - SEGMENT_INSET,
  },
});
