import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { showToast } from '@/components/feedback/toast';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { KindTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import { useServices } from '@/contexts/RuntimeContext';
import { finishWithUndo, openSession, startOrExplain } from '@/features/timers/sessionActions';
import { startUnplanned } from '@/features/timers/timerActions';
import { useNow } from '@/hooks/useNow';
import { useAppDispatch, useRecords } from '@/hooks/useStore';
import { addDays, getLocalDate, MINUTE_MS } from '@/lib/time/localDate';

import { useWorkWeek } from './useWorkWeek';
import { findDueOccurrence, listWorkOccurrences } from './workTime';

/** The card stays for this long after the last work item. */
const RECENT_DAY_COUNT = 7;

/** One-tap check-in and check-out. Shown only to people who have recent work items. */
export function WorkCard() {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  const records = useRecords();
  const nowMs = useNow();
  const { occurrences, todayMs, weekMs } = useWorkWeek();
  const hasRecentWork = useMemo(() => {
    const today = getLocalDate(nowMs);
    return (
      occurrences.length > 0 ||
      listWorkOccurrences(records, addDays(today, -RECENT_DAY_COUNT), today, nowMs).length > 0
    );
  }, [occurrences, records, nowMs]);
  const activeKey = occurrences.find(({ status }) => status === 'running')?.key;

  function checkIn() {
    const dueOccurrence = findDueOccurrence(occurrences, clock.getNow());
    if (dueOccurrence) dispatch(startOrExplain(dueOccurrence.key));
    else if (!dispatch(startUnplanned('work'))) showToast(t('timers.limitReached'));
  }

  if (!hasRecentWork) return null;
  return (
    <Card testID="work-card" style={styles.card}>
      <Touchable
        onPress={() => (activeKey ? openSession(activeKey) : router.push('/activity/work'))}
        style={styles.totals}
      >
        <KindTile kind="work" isFilled={activeKey !== undefined} />
        <View style={styles.texts}>
          <Text variant="bodyStrong">
            {t('work.todayTotal', { duration: formatDuration(todayMs / MINUTE_MS) })}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('work.weekTotal', { duration: formatDuration(weekMs / MINUTE_MS) })}
          </Text>
        </View>
      </Touchable>
      <Button
        size="small"
        variant={activeKey ? 'primary' : 'secondary'}
        label={t(activeKey ? 'work.checkOut' : 'work.checkIn')}
        onPress={activeKey ? () => dispatch(finishWithUndo(activeKey)) : checkIn}
        style={styles.button}
      />
    </Card>
  );
}

// The button moves to a full-width line of its own when the totals need the width.
const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: SPACING.gap,
    gap: SPACING.sm,
  },
  totals: {
    flexGrow: 100,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: MIN_TOUCH_SIZE,
  },
  texts: { flexShrink: 1 },
  button: { flexGrow: 1 },
});
