import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/feedback/ConfirmSheet';
import { HistoryGate } from '@/components/feedback/HistoryGate';
import { commitWithUndo } from '@/components/feedback/toast';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useToday } from '@/hooks/useNow';
import { useAppDispatch } from '@/hooks/useStore';
import { goBack } from '@/lib/navigation';
import type { LiveRecord } from '@/lib/records/types';

import { ProjectOverview } from './ProjectOverview';
import { ProjectRoute } from './ProjectRoute';

function ProjectDetail({ project }: { project: LiveRecord<'project'> }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useToday();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id } = project;
  const { name, startDate } = project.data;

  // Items keep their `projectId`, which reads as no project, so Undo restores every assignment.
  function deleteProject() {
    setIsConfirming(false);
    goBack();
    dispatch(commitWithUndo([{ collection: 'project', id, data: null }], t('projects.deleted', { name })));
  }

  function addItem() {
    router.push({
      pathname: '/item/new',
      params: { projectId: id, date: startDate > today ? startDate : today },
    });
  }

  return (
    <Screen
      testID="project-screen"
      isScrollable={false}
      header={
        <StackHeader
          title={t('projects.detailTitle')}
          trailing={
            <>
              <IconButton
                icon="trash-outline"
                label={t('projects.delete')}
                onPress={() => setIsConfirming(true)}
              />
              <IconButton
                icon="pencil"
                label={t('projects.edit')}
                onPress={() => router.push(`/project/${id}/edit`)}
              />
            </>
          }
        />
      }
      footer={<Button icon="add" label={t('projects.addItem')} onPress={addItem} />}
    >
      <HistoryGate>
        <ProjectOverview project={project} />
      </HistoryGate>
      {isConfirming && (
        <ConfirmSheet
          title={t('projects.deleteTitle', { name })}
          message={t('projects.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={deleteProject}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

export function ProjectScreen() {
  return <ProjectRoute>{(project) => <ProjectDetail project={project} />}</ProjectRoute>;
}
