import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import { useServices } from '@/contexts/RuntimeContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useToday } from '@/hooks/useNow';
import { toMinuteOfDay } from '@/lib/time/localDate';

interface DateTimeButtonProps {
  mode: 'date' | 'time';
  /** Titles the picker and precedes the value for screen readers. */
  label: string;
  /** A LocalDate or a LocalTime, by `mode`. */
  value: string;
  onChange: (value: string) => void;
}

/** Shows a date or a time and opens the system picker. */
export function DateTimeButton({ mode, label, value, onChange }: DateTimeButtonProps) {
  const { DateTimePicker } = useServices();
  const { colors } = useTheme();
  const { formatDate, formatMinute } = useFormatter();
  const isCurrentYear = useToday().slice(0, 4) === value.slice(0, 4);
  const [isOpen, setIsOpen] = useState(false);
  const text =
    mode === 'time'
      ? formatMinute(toMinuteOfDay(value))
      : formatDate(value, isCurrentYear ? 'short' : 'dayMonthYear');

  function confirmValue(selectedValue: string) {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <Touchable
        aria-label={`${label}, ${text}`}
        onPress={() => setIsOpen(true)}
        style={[styles.button, { backgroundColor: colors.surfaceMuted }]}
      >
        <Text variant="bodyStrong">{text}</Text>
      </Touchable>
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={label}
          value={value}
          onConfirm={confirmValue}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.gap,
    borderRadius: RADIUS.sm,
  },
});
