import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useFormatter } from '@/contexts/FormatterContext';
import { useToday } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';

import { ImportedEntryRow } from '../ImportedEntryRow';
import type { Source } from '../types';
import { listUpcomingEntries } from '../upcomingEntries';

const MAX_ROW_COUNT = 8;

/** A club's next matches, or a region's next holidays. */
export function UpcomingSection({ source }: { source: Source }) {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const today = useToday();
  const events = useAppSelector((state) => state.sources.eventsById[source.id]);
  const entries = listUpcomingEntries(source, events, { today, language, maxCount: MAX_ROW_COUNT });
  if (entries.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('sources.comingUp.title')} />
      <ListCard testID="source-upcoming">
        {entries.map((entry) => (
          <ImportedEntryRow key={entry.key} entry={entry} isDateShown />
        ))}
      </ListCard>
    </>
  );
}
