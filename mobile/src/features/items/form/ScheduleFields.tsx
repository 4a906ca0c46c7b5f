import { useTranslation } from 'react-i18next';

import { DateTimeButton } from '@/components/form/DateTimeButton';
import { FieldRow } from '@/components/form/FieldRow';
import { Card, Divider } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { getWeekday, type LocalDate } from '@/lib/time/localDate';

import { DEFAULT_DURATION_MIN } from '../createItem';
import { isValidDuration } from './itemFormSchema';
import { LengthField } from './LengthField';
import type { ItemFieldProps } from './types';

export function ScheduleFields({
  item,
  onChange,
  error,
  defaultTime,
}: ItemFieldProps & { defaultTime: string }) {
  const { t } = useTranslation();
  const { startDate, startTime, weekdays, durationMin } = item;

  function changeDate(date: LocalDate) {
    const isWeekdayOfStart = weekdays.length === 1 && weekdays[0] === getWeekday(startDate);
    onChange({ startDate: date, weekdays: isWeekdayOfStart ? [getWeekday(date)] : weekdays });
  }

  function changeHasTime(hasTime: boolean) {
    // The length field is hidden without a time, so it must not keep an error.
    onChange({
      startTime: hasTime ? defaultTime : null,
      durationMin: isValidDuration(durationMin) ? durationMin : DEFAULT_DURATION_MIN,
    });
  }

  return (
    <Card>
      <FieldRow label={t(startTime === null ? 'items.date' : 'items.start')}>
        <DateTimeButton mode="date" label={t('items.date')} value={startDate} onChange={changeDate} />
        {startTime !== null && (
          <DateTimeButton
            mode="time"
            label={t('items.startTime')}
            value={startTime}
            onChange={(time) => onChange({ startTime: time })}
          />
        )}
      </FieldRow>
      {item.type === 'todo' && (
        <SwitchRow title={t('items.hasTime')} isOn={startTime !== null} onChange={changeHasTime} />
      )}
      {startTime !== null && (
        <>
          <Divider />
          <LengthField item={item} onChange={onChange} error={error} />
        </>
      )}
    </Card>
  );
}
