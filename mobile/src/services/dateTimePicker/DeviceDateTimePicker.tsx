import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { useFormatter } from '@/contexts/FormatterContext';
import { useTheme } from '@/contexts/ThemeContext';

import { fromPickerDate, toPickerDate } from './pickerValue';
import type { DateTimePickerProps } from './types';

/** iOS draws its picker inline, so it needs a sheet. Android has its own file. */
export function DeviceDateTimePicker({ mode, title, value, onConfirm, onDismiss }: DateTimePickerProps) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const { localeTag, uses24HourClock } = useFormatter();
  const [date, setDate] = useState(() => toPickerDate(mode, value));
  // UIDatePicker takes its clock format from the locale alone.
  const timeLocaleTag = uses24HourClock ? 'en-GB' : 'en-US';

  return (
    <BottomSheet
      title={title}
      onClose={onDismiss}
      footer={<Button label={t('common.done')} onPress={() => onConfirm(fromPickerDate(mode, date))} />}
    >
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={date}
        locale={mode === 'date' ? localeTag : timeLocaleTag}
        accentColor={colors.primary}
        themeVariant={scheme}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        style={styles.picker}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
