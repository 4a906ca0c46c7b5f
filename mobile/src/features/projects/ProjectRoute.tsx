import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useAppSelector } from '@/hooks/useStore';
import { getData } from '@/lib/records/queries';
import type { LiveRecord } from '@/lib/records/types';

/** Renders a screen for the route's project, or says that it no longer exists. */
export function ProjectRoute({ children }: { children: (project: LiveRecord<'project'>) => ReactNode }) {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const data = useAppSelector((state) => getData(state.records, 'project', id));
  if (data) return children({ id, data });
  return (
    <Screen header={<StackHeader title={t('projects.detailTitle')} />}>
      <EmptyState icon="trash" title={t('projects.missingTitle')} description={t('projects.missing')} />
    </Screen>
  );
}
