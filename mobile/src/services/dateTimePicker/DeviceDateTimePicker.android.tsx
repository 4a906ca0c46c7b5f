import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { useFormatter } from '@/contexts/FormatterContext';

import { fromPickerDate, toPickerDate } from './pickerValue';
import type { DateTimePickerProps } from './types';

export function DeviceDateTimePicker({ mode, value, onConfirm, onDismiss }: DateTimePickerProps) {
  const { uses24HourClock } = useFormatter();

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: toPickerDate(mode, value),
      is24Hour: uses24HourClock,
      onValueChange: (_event, date) => onConfirm(fromPickerDate(mode, date)),
      onDismiss,
    }),
  );
  useEffect(() => openDialog(), []);

  return null;
}
