import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Card, Divider } from '@/components/ui/Card';
import { CardSectionList } from '@/components/ui/CardSectionList';
import { KindTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/contexts/FormatterContext';
import { describeRepeat } from '@/features/items/labels';
import type { Occurrence } from '@/features/items/occurrence';
import { compareNewestFirst, type DoneEntry } from '@/features/stats/doneEntry';
import { DoneEntryRow } from '@/features/stats/DoneEntryRow';
import { LabeledProgress } from '@/features/stats/LabeledProgress';
import { describeRange, formatPercent } from '@/features/stats/labels';
import { useToday } from '@/hooks/useNow';
import { useAppSelector, useRecords } from '@/hooks/useStore';
import { getData } from '@/lib/records/queries';
import type { LiveRecord } from '@/lib/records/types';
import { toMinuteOfDay } from '@/lib/time/localDate';

import { listOpenOccurrences } from './projectItems';
import {
  getProjectProgress,
  isInTimeFrame,
  listProjectEntries,
  type Project,
  type ProjectProgress,
} from './projectProgress';
import { ProjectStateText } from './ProjectStateText';

function ProjectHeading({ project: { name, startDate, endDate } }: { project: Project }) {
  const formatter = useFormatter();
  const today = useToday();
  return (
    <View>
      <Text role="heading" variant="title">
        {name}
      </Text>
      <Text color="textSecondary">
        {describeRange({ fromDate: startDate, toDate: endDate }, today, formatter)}
      </Text>
    </View>
  );
}

function ProgressCard({ progress }: { progress: ProjectProgress }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { doneCount, targetCount, doneShare, elapsedShare, state } = progress;
  return (
    <Card testID="project-progress">
      <Text variant="display">{t('projects.count', { doneCount, targetCount })}</Text>
      <ProjectStateText progress={progress} />
      <Divider />
      <LabeledProgress
        label={t('projects.progress')}
        value={formatPercent(doneShare, formatter)}
        progress={doneShare}
        color={state === 'reached' ? 'success' : 'primary'}
      />
      <LabeledProgress
        label={t('projects.elapsed')}
        value={formatPercent(elapsedShare, formatter)}
        progress={elapsedShare}
        color="textSecondary"
      />
    </Card>
  );
}

function OpenItemRow({
  occurrence: { key, itemId, kind, title, startDate, startTime },
}: {
  occurrence: Occurrence;
}) {
  const formatter = useFormatter();
  const today = useToday();
  const item = useAppSelector((state) => getData(state.records, 'item', itemId));
  const details = [
    formatter.formatRelativeDate(startDate, today),
    startTime && formatter.formatMinute(toMinuteOfDay(startTime)),
    item && item.repeat !== 'none' && describeRepeat(item, formatter),
  ];
  return (
    <ListRow
      leading={<KindTile kind={kind} />}
      title={title}
      description={details.filter(Boolean).join(' · ')}
      onPress={() => router.push(`/item/${key}`)}
    />
  );
}

/** A project's progress above its planned and done items. */
export function ProjectOverview({ project }: { project: LiveRecord<'project'> }) {
  const { t } = useTranslation();
  const records = useRecords();
  const today = useToday();
  const { id, data } = project;
  const openRows = useMemo(
    () => listOpenOccurrences(records, id, today).map((occurrence) => ({ occurrence })),
    [records, id, today],
  );
  const doneRows = useMemo(() => listProjectEntries(records, id).sort(compareNewestFirst), [records, id]);

  return (
    <CardSectionList<DoneEntry | { occurrence: Occurrence }>
      header={
        <>
          <ProjectHeading project={data} />
          <ProgressCard progress={getProjectProgress(records, project, today)} />
          {openRows.length + doneRows.length === 0 && (
            <EmptyState icon="flag" title={t('projects.emptyTitle')} description={t('projects.empty')} />
          )}
        </>
      }
      sections={[
        { title: t('projects.plannedItems'), data: openRows },
        { title: t('projects.doneItems'), data: doneRows },
      ]}
      getKey={({ occurrence }) => occurrence.key}
      renderRow={(row) =>
        'date' in row ? (
          <DoneEntryRow
            entry={row}
            note={isInTimeFrame(data, row.date) ? undefined : t('projects.outsideTimeFrame')}
          />
        ) : (
          <OpenItemRow occurrence={row.occurrence} />
        )
      }
    />
  );
}
