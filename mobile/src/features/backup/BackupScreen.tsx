import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useTheme } from '@/contexts/ThemeContext';
import { SettingsSection } from '@/features/settings/SettingsSection';
import { useAppDispatch } from '@/hooks/useStore';

import { BackupError, MAX_BACKUP_MEGABYTES, type Backup, type BackupErrorCode } from './backupFormat';
import { exportBackup } from './exportBackup';
import { exportCalendar } from './exportCalendar';
import { exportTimesheet } from './exportTimesheet';
import { pickBackup } from './restoreBackup';
import { RestoreSheet } from './RestoreSheet';
import { TaskProgress } from './TaskProgress';

const TILE_BY_TASK = {
  create: { icon: 'archive', color: 'primary' },
  restore: { icon: 'arrow-undo', color: 'focus' },
  calendar: { icon: 'calendar', color: 'cycle' },
  timesheet: { icon: 'grid', color: 'work' },
} as const;

type Task = keyof typeof TILE_BY_TASK;

export function BackupScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const [runningTask, setRunningTask] = useState<Task | null>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const [backup, setBackup] = useState<Backup | null>(null);
  const [errorCode, setErrorCode] = useState<BackupErrorCode | null>(null);

  async function openBackup() {
    try {
      setBackup(await dispatch(pickBackup(setProgress)));
    } catch (error) {
      setErrorCode(error instanceof BackupError ? error.code : 'unreadable');
    }
  }

  function renderRow(task: Task, runTask: () => Promise<void>) {
    async function startTask() {
      if (runningTask) return;
      setErrorCode(null);
      setRunningTask(task);
      // Lets the spinner render before the work occupies the thread.
      await new Promise((resolve) => setTimeout(resolve));
      await runTask();
      setRunningTask(null);
      setProgress(null);
    }

    const spinner = <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />;
    const progressLabel = t(task === 'restore' ? 'backup.checking' : 'backup.creating');
    return (
      <View>
        <ListRow
          leading={<IconTile {...TILE_BY_TASK[task]} />}
          title={t(`backup.tasks.${task}`)}
          description={t(`backup.tasks.${task}Hint`)}
          trailing={runningTask === task ? spinner : undefined}
          onPress={startTask}
        />
        {runningTask === task && progress !== null && (
          <TaskProgress label={progressLabel} progress={progress} />
        )}
      </View>
    );
  }

  return (
    <Screen header={<StackHeader title={t('backup.title')} />}>
      {errorCode && (
        <Banner
          tone="error"
          icon="alert-circle"
          message={`${t(`backup.errors.${errorCode}`, { limit: MAX_BACKUP_MEGABYTES })} ${t('backup.nothingChanged')}`}
        />
      )}
      <SettingsSection caption={t('backup.backupSection')} footnote={t('backup.backupFootnote')}>
        {renderRow('create', () => dispatch(exportBackup(setProgress)))}
        {renderRow('restore', openBackup)}
      </SettingsSection>
      <SettingsSection caption={t('backup.exportSection')}>
        {renderRow('calendar', () => dispatch(exportCalendar()))}
        {renderRow('timesheet', () => dispatch(exportTimesheet()))}
      </SettingsSection>
      {backup && <RestoreSheet backup={backup} onClose={() => setBackup(null)} />}
    </Screen>
  );
}
