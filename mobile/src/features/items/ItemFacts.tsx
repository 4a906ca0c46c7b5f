import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/contexts/FormatterContext';
import { getElapsedMs, getTrackedIntervals } from '@/features/timers/timerState';
import { useNow, useToday } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useStore';
import { getData } from '@/lib/records/queries';
import { getLocalDate, MINUTE_MS } from '@/lib/time/localDate';

import { describeReminder, describeRepeat, describeSpan } from './labels';
import { getActualSpan, getPlannedSpan } from './occurrence';
import type { OccurrenceScreenProps } from './OccurrenceRoute';

export function ItemFacts({ occurrence }: OccurrenceScreenProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const records = useRecords();
  const today = useToday();
  const nowMs = useNow();
  const { durationMin, projectId, actualStartMs } = occurrence;
  const item = getData(records, 'item', occurrence.itemId);
  const project = projectId === null ? null : getData(records, 'project', projectId);
  const plannedSpan = getPlannedSpan(occurrence);
  const actualSpan = getActualSpan(occurrence);
  const plannedDate = formatter.formatRelativeDate(occurrence.startDate, today);

  function describePlan(): { description: string; value?: string } {
    if (!plannedSpan) return { description: plannedDate };
    return durationMin === null
      ? {
          description: `${plannedDate} · ${formatter.formatInstantTime(plannedSpan.startMs)}`,
          value: t('items.open'),
        }
      : {
          description: `${plannedDate} · ${describeSpan(plannedSpan, formatter)}`,
          value: formatter.formatDuration(durationMin),
        };
  }

  return (
    <ListCard>
      <ListRow icon="calendar-outline" title={t('items.statuses.planned')} {...describePlan()} />
      {actualStartMs !== null && (
        <ListRow
          icon="stopwatch-outline"
          title={t('items.actual')}
          description={`${formatter.formatRelativeDate(getLocalDate(actualStartMs), today)} · ${
            actualSpan
              ? describeSpan(actualSpan, formatter)
              : t('items.runningSince', { time: formatter.formatInstantTime(actualStartMs) })
          }`}
          value={formatter.formatDuration(
            getElapsedMs(getTrackedIntervals(records, occurrence), nowMs) / MINUTE_MS,
          )}
        />
      )}
      {item && item.repeat !== 'none' && (
        <ListRow icon="repeat" title={t('items.repeat')} value={describeRepeat(item, formatter)} />
      )}
      {plannedSpan && occurrence.status === 'planned' && (
        <ListRow
          icon="notifications-outline"
          title={t('items.reminder')}
          value={describeReminder(occurrence.reminderMin, formatter)}
        />
      )}
      {project && (
        <ListRow
          icon="flag-outline"
          title={t('items.project')}
          value={project.name}
          onPress={() => router.push(`/project/${projectId}`)}
        />
      )}
    </ListCard>
  );
}
