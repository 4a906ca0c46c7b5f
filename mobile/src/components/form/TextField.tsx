import type { Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { Text } from '@/components/ui/Text';
import { FONT_FAMILY, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { FieldError } from './FieldError';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only, where the placeholder or context names the field. */
  isLabelHidden?: boolean;
  /** Drops the box, for a field that fills its card. */
  isPlain?: boolean;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, isLabelHidden, isPlain, error, style, ...inputProps }: TextFieldProps) {
  const { colors } = useTheme();
  const boxColors = {
    backgroundColor: colors.surfaceMuted,
    borderColor: error ? colors.error : colors.surfaceMuted,
  };
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="label" color="textSecondary" aria-hidden>
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.primary}
        style={[
          styles.input,
          !isPlain && [styles.box, boxColors],
          inputProps.multiline && styles.multiline,
          { color: colors.text },
          style,
        ]}
        {...inputProps}
      />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: 46,
    padding: 0,
    fontFamily: FONT_FAMILY.medium,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  box: { borderRadius: RADIUS.md, borderWidth: 1.5, paddingHorizontal: SPACING.gap },
  multiline: { minHeight: 84, paddingVertical: SPACING.gap, textAlignVertical: 'top' },
});
