import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useFormatter } from '@/contexts/FormatterContext';
import { formatPace } from '@/features/tracking/formatPace';
import { formatSpeed } from '@/features/tracking/trackLabels';
import { useToday } from '@/hooks/useNow';

import type { DoneEntry } from '../doneEntry';
import { openSummary } from '../DoneEntryRow';
import { describeTotals, formatDay } from '../labels';
import { findFastestEntry, findLongestEntry, getEntryPace } from './activityRecords';
import type { KindSectionProps } from './types';

export function TrackSection({ history }: KindSectionProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const fastestEntry = findFastestEntry(history);
  const longestEntry = findLongestEntry(history);
  if (!longestEntry) return null;

  function describePace(entry: DoneEntry): string {
    const secPerKm = getEntryPace(entry);
    const paceText = t('stats.values.pace', { value: formatPace(secPerKm) });
    if (entry.occurrence.kind !== 'cycle') return paceText;
    return `${paceText} · ${t('tracking.speedValue', { speed: formatSpeed(secPerKm, formatter) })}`;
  }

  function renderRecord({ occurrence, date }: DoneEntry, icon: IconName, name: string, value: string) {
    return (
      <ListRow
        leading={<IconTile icon={icon} color={occurrence.kind} />}
        title={value}
        description={`${name} · ${formatDay(date, today, formatter)}`}
        onPress={() => openSummary(occurrence)}
      />
    );
  }

  return (
    <>
      <SectionTitle title={t('stats.activity.records')} />
      <ListCard testID="personal-bests">
        {fastestEntry &&
          renderRecord(fastestEntry, 'speedometer', t('stats.activity.bestPace'), describePace(fastestEntry))}
        {renderRecord(
          longestEntry,
          'trophy',
          t('stats.activity.longestDistance'),
          describeTotals(longestEntry.occurrence.kind, longestEntry, formatter),
        )}
      </ListCard>
    </>
  );
}
