import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { MetricRow } from '@/components/ui/MetricRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/contexts/FormatterContext';
import type { OccurrenceScreenProps } from '@/features/items/OccurrenceRoute';
import { useNow } from '@/hooks/useNow';
import { useAppDispatch, useRecords } from '@/hooks/useStore';
import { goBack } from '@/lib/navigation';
import { MINUTE_MS } from '@/lib/time/localDate';

import { ElapsedTime } from './ElapsedTime';
import { finishWithUndo } from './sessionActions';
import { SessionHeader } from './SessionHeader';
import { TimerButtons } from './TimerButtons';
import { TimerRing } from './TimerRing';
import { getActiveTimer, getElapsedMs, getTrackedIntervals } from './timerState';

interface StopwatchScreenProps extends OccurrenceScreenProps {
  doneLabel?: string;
  /** Cards under the stopwatch's own. */
  children?: ReactNode;
}

export function StopwatchScreen({ occurrence, doneLabel, children }: StopwatchScreenProps) {
  const { t } = useTranslation();
  const { formatDuration, formatInstantTime } = useFormatter();
  const dispatch = useAppDispatch();
  const records = useRecords();
  const nowMs = useNow();
  const { kind, status, actualStartMs, actualEndMs } = occurrence;
  const plannedMin = occurrence.startTime === null ? null : occurrence.durationMin;
  const intervals = getTrackedIntervals(records, occurrence);
  const isPaused = getActiveTimer(records, occurrence)?.isPaused;
  const elapsedMin = getElapsedMs(intervals, nowMs) / MINUTE_MS;
  const pausedMin =
    actualStartMs === null
      ? 0
      : Math.max(0, ((actualEndMs ?? nowMs) - actualStartMs) / MINUTE_MS - elapsedMin);

  function describeRemaining(): string {
    if (status !== 'running') return '';
    if (plannedMin === null) return t('items.openHint');
    const duration = formatDuration(Math.abs(plannedMin - elapsedMin));
    return t(elapsedMin > plannedMin ? 'timers.timeOver' : 'timers.timeLeft', { duration });
  }

  function finishSession() {
    dispatch(finishWithUndo(occurrence.key));
    goBack();
  }

  return (
    <Screen
      testID="stopwatch"
      header={<SessionHeader occurrence={occurrence} />}
      footer={<TimerButtons occurrence={occurrence} doneLabel={doneLabel} onDone={finishSession} />}
    >
      {/* The ring of an Open item fills once an hour. */}
      <TimerRing
        progress={plannedMin === null ? (elapsedMin % 60) / 60 : elapsedMin / plannedMin}
        color={isPaused ? 'textSecondary' : kind}
      >
        <Text variant="overline" color={isPaused ? 'textSecondary' : `${kind}Text`}>
          {isPaused ? t('timers.paused') : t(`items.statuses.${status}`)}
        </Text>
        <ElapsedTime
          testID="elapsed-time"
          intervals={intervals}
          variant="digits"
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1}
        />
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {describeRemaining()}
        </Text>
      </TimerRing>
      <Card>
        <MetricRow
          metrics={[
            {
              label: t('timers.started'),
              value: actualStartMs === null ? '–' : formatInstantTime(actualStartMs),
            },
            {
              label: t('items.statuses.planned'),
              value: plannedMin === null ? t('items.open') : formatDuration(plannedMin),
            },
            { label: t('timers.breaks'), value: formatDuration(pausedMin) },
          ]}
        />
      </Card>
      {children}
    </Screen>
  );
}
