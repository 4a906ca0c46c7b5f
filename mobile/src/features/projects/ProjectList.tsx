import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { LabeledProgress } from '@/features/stats/LabeledProgress';
import { useToday } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useStore';

import { listProjectProgress } from './projectProgress';
import { ProjectStateText } from './ProjectStateText';

export function ProjectList() {
  const { t } = useTranslation();
  const projects = listProjectProgress(useRecords(), useToday());
  return (
    <>
      <SectionTitle title={t('projects.title')} />
      <ListCard testID="project-list">
        {projects.map((progress) => (
          <Touchable
            key={progress.id}
            onPress={() => router.push(`/project/${progress.id}`)}
            style={styles.row}
          >
            <LabeledProgress
              label={progress.name}
              value={t('projects.count', {
                doneCount: progress.doneCount,
                targetCount: progress.targetCount,
              })}
              progress={progress.doneShare}
              color={progress.state === 'reached' ? 'success' : 'primary'}
            />
            <ProjectStateText progress={progress} />
          </Touchable>
        ))}
        <ListRow
          leading={<IconTile icon="add" color="primary" size={32} />}
          title={t('projects.new')}
          description={projects.length === 0 ? t('projects.hint') : undefined}
          onPress={() => router.push('/project/new')}
        />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({ row: { gap: SPACING.sm, paddingVertical: SPACING.gap } });
