import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CheckMark } from '@/components/ui/CheckMark';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { KindTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import {
  finishWithUndo,
  openSession,
  reopenWithUndo,
  startAndOpenSession,
} from '@/features/timers/sessionActions';
import { useToday } from '@/hooks/useNow';
import { useAppDispatch } from '@/hooks/useStore';
import type { LocalDate } from '@/lib/time/localDate';

import type { DayEntry } from './dayPlan';
import { describeEntry } from './labels';
import { isUnfinished } from './occurrence';

interface EntryRowProps {
  entry: DayEntry;
  date: LocalDate;
}

function EntryControl({ entry: { occurrence }, date }: EntryRowProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isToday = useToday() === date;
  const { key, title, status, type } = occurrence;

  if (status === 'running') {
    return (
      <IconButton
        icon="stopwatch"
        variant="tinted"
        label={t('timers.openFor', { title })}
        onPress={() => openSession(key)}
      />
    );
  }
  if (type === 'todo' && status !== 'skipped') {
    const isDone = status === 'done';
    return (
      <CheckMark
        label={title}
        isChecked={isDone}
        onPress={() => dispatch(isDone ? reopenWithUndo(key) : finishWithUndo(key))}
      />
    );
  }
  if (status === 'done') {
    return (
      <View accessible role="img" aria-label={t('items.statuses.done')} style={styles.mark}>
        <Icon name="checkmark-circle" size={24} color="success" />
      </View>
    );
  }
  if (status !== 'planned' || !isToday) return null;
  return (
    <IconButton
      icon="play"
      variant="tinted"
      label={t('timers.startFor', { title })}
      onPress={() => dispatch(startAndOpenSession(key))}
    />
  );
}

export function EntryRow({ entry, date }: EntryRowProps) {
  const formatter = useFormatter();
  const { occurrence } = entry;
  return (
    <ListRow
      testID="entry-row"
      leading={<KindTile kind={occurrence.kind} isFilled={occurrence.status === 'running'} />}
      title={occurrence.title}
      titleColor={isUnfinished(occurrence) ? 'text' : 'textSecondary'}
      description={describeEntry(entry, date, formatter)}
      onPress={() => router.push(`/item/${occurrence.key}`)}
      trailing={<EntryControl entry={entry} date={date} />}
    />
  );
}

const styles = StyleSheet.create({ mark: { width: MIN_TOUCH_SIZE, alignItems: 'center' } });
