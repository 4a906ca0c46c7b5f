import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardSheet } from '@/components/feedback/DiscardSheet';
import { commitWithUndo } from '@/components/feedback/toast';
import { DateTimeButton } from '@/components/form/DateTimeButton';
import { FieldError } from '@/components/form/FieldError';
import { FieldRow } from '@/components/form/FieldRow';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/contexts/FormatterContext';
import { useServices } from '@/contexts/RuntimeContext';
import {
  getActualSpan,
  getPlannedSpan,
  OPEN_PLACEHOLDER_MIN,
  type Occurrence,
} from '@/features/items/occurrence';
import { OccurrenceRoute, type OccurrenceScreenProps } from '@/features/items/OccurrenceRoute';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useAppDispatch, useRecords } from '@/hooks/useStore';
import { goBack } from '@/lib/navigation';
import { getLocalDate, getLocalTime, MINUTE_MS, toInstantMs } from '@/lib/time/localDate';
import type { TimeSpan } from '@/lib/time/timeSpan';

import { buildCorrectionChanges } from './timerChanges';

/** The actual times if there are any; else the planned ones, moved back if they would end after now. */
function getInitialSpan(occurrence: Occurrence, nowMs: number): TimeSpan {
  if (occurrence.actualStartMs !== null)
    return getActualSpan(occurrence) ?? { startMs: occurrence.actualStartMs, endMs: nowMs };
  const plannedSpan = getPlannedSpan(occurrence);
  if (plannedSpan && plannedSpan.endMs <= nowMs) return plannedSpan;
  return { startMs: nowMs - (occurrence.durationMin ?? OPEN_PLACEHOLDER_MIN) * MINUTE_MS, endMs: nowMs };
}

interface InstantFieldProps {
  name: 'start' | 'end';
  valueMs: number;
  onChange: (valueMs: number) => void;
}

function InstantField({ name, valueMs, onChange }: InstantFieldProps) {
  const { t } = useTranslation();
  const [date, time] = [getLocalDate(valueMs), getLocalTime(valueMs)];
  return (
    <FieldRow label={t(`items.${name}`)}>
      <DateTimeButton
        mode="date"
        label={t(`items.${name}Date`)}
        value={date}
        onChange={(value) => onChange(toInstantMs(value, time))}
      />
      <DateTimeButton
        mode="time"
        label={t(`items.${name}Time`)}
        value={time}
        onChange={(value) => onChange(toInstantMs(date, value))}
      />
    </FieldRow>
  );
}

function ActualTimesForm({ occurrence }: OccurrenceScreenProps) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatDuration } = useFormatter();
  const dispatch = useAppDispatch();
  const records = useRecords();
  const [initialSpan] = useState(() => getInitialSpan(occurrence, clock.getNow()));
  const [span, setSpan] = useState(initialSpan);
  const [isFinished, setIsFinished] = useState(occurrence.status !== 'running');
  const [error, setError] = useState<string>();
  const guard = useDiscardGuard(span !== initialSpan);

  function changeSpan(fields: Partial<TimeSpan>) {
    setError(undefined);
    setSpan({ ...span, ...fields });
  }

  function saveTimes() {
    const endMs = isFinished ? span.endMs : null;
    if (endMs !== null && endMs <= span.startMs) return setError(t('timers.errors.endBeforeStart'));
    if ((endMs ?? span.startMs) > clock.getNow()) return setError(t('timers.errors.inFuture'));
    dispatch(
      commitWithUndo(
        buildCorrectionChanges(records, occurrence, span.startMs, endMs),
        t('timers.timesSaved'),
      ),
    );
    guard.allowLeaving();
    goBack();
  }

  return (
    <Screen
      testID="actual-times"
      header={
        <StackHeader leadingAction="cancel" title={t('timers.timesTitle')} subtitle={occurrence.title} />
      }
      footer={<Button label={t('common.save')} onPress={saveTimes} />}
    >
      <Card>
        <InstantField name="start" valueMs={span.startMs} onChange={(startMs) => changeSpan({ startMs })} />
        <Divider />
        {occurrence.status === 'running' && (
          <SwitchRow title={t('timers.alreadyFinished')} isOn={isFinished} onChange={setIsFinished} />
        )}
        {isFinished && (
          <InstantField name="end" valueMs={span.endMs} onChange={(endMs) => changeSpan({ endMs })} />
        )}
        <FieldError message={error} />
      </Card>
      {isFinished && span.endMs > span.startMs && (
        <Text variant="title" isCentered>
          {formatDuration((span.endMs - span.startMs) / MINUTE_MS)}
        </Text>
      )}
      <Text variant="caption" color="textSecondary" isCentered>
        {t('timers.timesHint')}
      </Text>
      <DiscardSheet guard={guard} />
    </Screen>
  );
}

export function ActualTimesScreen() {
  return <OccurrenceRoute>{(occurrence) => <ActualTimesForm occurrence={occurrence} />}</OccurrenceRoute>;
}
