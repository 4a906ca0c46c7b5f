import { getLocalDate, getLocalTime, toInstantMs } from '@/lib/time/localDate';

import type { DateTimePickerProps } from './types';

type PickerMode = DateTimePickerProps['mode'];

/** A date on which no zone changes its clocks, so that every time of day exists. */
const TIME_PICKER_DATE = '2001-01-10';

export function toPickerDate(mode: PickerMode, value: string): Date {
  return new Date(mode === 'date' ? toInstantMs(value, '12:00') : toInstantMs(TIME_PICKER_DATE, value));
}

export function fromPickerDate(mode: PickerMode, date: Date): string {
  return mode === 'date' ? getLocalDate(date.getTime()) : getLocalTime(date.getTime());
}
