import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useFormatter } from '@/contexts/FormatterContext';
import { listProjectProgress, type ProjectProgress } from '@/features/projects/projectProgress';
import { ImportedEntryRow } from '@/features/sources/ImportedEntryRow';
import { selectUpcomingEntries } from '@/features/sources/upcomingEntries';
import { useToday } from '@/hooks/useNow';
import { useAppSelector, useRecords } from '@/hooks/useStore';

const MAX_ROW_COUNT = 6;

function DeadlineRow({ project }: { project: ProjectProgress }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const { id, name, endDate, doneCount, targetCount } = project;
  const date = formatDate(endDate, endDate.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'dayMonthYear');
  return (
    <ListRow
      leading={<IconTile icon="flag" color="run" />}
      title={name}
      description={t('sources.comingUp.deadline', { date, doneCount, targetCount })}
      trailing={null}
      onPress={() => router.push(`/project/${id}`)}
    />
  );
}

/** The next matches, holidays and project deadlines, in date order. */
export function ComingUp() {
  const { t } = useTranslation();
  const today = useToday();
  const records = useRecords();
  const entries = useAppSelector((state) => selectUpcomingEntries(state, today));
  const projects = records.isHistoryLoaded ? listProjectProgress(records, today) : [];
  const rows = [
    ...entries.map((entry) => ({
      date: entry.date,
      element: <ImportedEntryRow key={entry.key} entry={entry} isDateShown />,
    })),
    ...projects
      .filter(({ state }) => state !== 'ended' && state !== 'reached')
      .map((project) => ({
        date: project.endDate,
        element: <DeadlineRow key={project.id} project={project} />,
      })),
  ].sort((first, second) => first.date.localeCompare(second.date));

  return (
    <>
      <SectionTitle title={t('sources.comingUp.title')} />
      <ListCard testID="coming-up">
        {rows.slice(0, MAX_ROW_COUNT).map(({ element }) => element)}
        {entries.length === 0 && (
          <ListRow
            leading={<IconTile icon="add" color="primary" />}
            title={t('sources.comingUp.invitation')}
            description={t('sources.comingUp.invitationHint')}
            onPress={() => router.push('/sources')}
          />
        )}
      </ListCard>
    </>
  );
}
