import { useTranslation } from 'react-i18next';

import { DateTimeButton } from '@/components/form/DateTimeButton';
import { OptionList } from '@/components/form/OptionSheet';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useFormatter } from '@/contexts/FormatterContext';
import { addMonths } from '@/lib/time/localDate';

import { getRepeatWeekdays } from '../recurrence';
import type { ItemFieldProps } from './types';

const REPEATS = ['none', 'daily', 'weekdays', 'weekly'] as const;

export function RepeatSheet({ item, onChange, onClose }: ItemFieldProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const { orderedWeekdays, formatWeekday } = useFormatter();
  const selectedWeekdays = getRepeatWeekdays(item);

  function toggleWeekday(weekday: number) {
    const weekdays = orderedWeekdays.filter((day) => selectedWeekdays.includes(day) !== (day === weekday));
    if (weekdays.length > 0) onChange({ weekdays });
  }

  return (
    <BottomSheet
      title={t('items.repeat')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <OptionList
        options={REPEATS.map((value) => ({ value, label: t(`items.repeats.${value}`) }))}
        value={item.repeat}
        onSelect={(repeat) => onChange({ repeat })}
      />
      {item.repeat === 'weekly' && (
        <ChipRow>
          {orderedWeekdays.map((weekday) => (
            <Chip
              key={weekday}
              isMultiSelect
              label={formatWeekday(weekday)}
              accessibilityLabel={formatWeekday(weekday, 'weekdayLong')}
              isSelected={selectedWeekdays.includes(weekday)}
              onPress={() => toggleWeekday(weekday)}
            />
          ))}
        </ChipRow>
      )}
      {item.repeat !== 'none' && (
        <ListCard>
          <SwitchRow
            title={t('items.hasRepeatEnd')}
            isOn={item.repeatUntil !== null}
            onChange={(hasEnd) => onChange({ repeatUntil: hasEnd ? addMonths(item.startDate, 1) : null })}
          />
          {item.repeatUntil !== null && (
            <ListRow
              title={t('items.repeatUntil')}
              trailing={
                <DateTimeButton
                  mode="date"
                  label={t('items.repeatUntil')}
                  value={item.repeatUntil}
                  onChange={(repeatUntil) => onChange({ repeatUntil })}
                />
              }
            />
          )}
        </ListCard>
      )}
    </BottomSheet>
  );
}
