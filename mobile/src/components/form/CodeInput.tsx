import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { CODE_LENGTH, extractCode } from './extractCode';
import { FieldError } from './FieldError';

interface CodeInputProps {
  label: string;
  value: string;
  onChange: (code: string) => void;
  error?: string;
  ref?: Ref<TextInput>;
}

/** One transparent input covers the cells, so paste, autofill, backspace and screen readers see one field. */
export function CodeInput({ label, value, onChange, error, ref }: CodeInputProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : null;

  function getBorderColor(index: number): string {
    if (error) return colors.error;
    return index === activeIndex ? colors.primary : colors.border;
  }

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[styles.cell, { backgroundColor: colors.surface, borderColor: getBorderColor(index) }]}
            >
              <Text variant="title" isTabular>
                {value[index]}
              </Text>
              {index === activeIndex && index === value.length && (
                <View style={[styles.caret, { backgroundColor: colors.primary }]} />
              )}
            </View>
          ))}
        </View>
        <TextInput
          ref={ref}
          aria-label={label}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          selectionColor="transparent"
          value={value}
          onChangeText={(text) => onChange(extractCode(text, value))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  cells: { flexDirection: 'row', gap: SPACING.sm },
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    borderWidth: 2,
  },
  caret: { position: 'absolute', width: 2, height: 24, borderRadius: 1 },
  // iOS sends no touches to a view with an opacity of 0.01 or less.
  input: {
    ...StyleSheet.absoluteFill,
    opacity: 0.02,
    color: 'transparent',
    fontSize: 1,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
