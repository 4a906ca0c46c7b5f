import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import { countProgress } from '@/features/items/dayPlan';
import { useDayPlan } from '@/features/items/hooks';
import { useToday } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';

import { getDoneIndex } from './doneIndex';
import { RingSummary } from './RingSummary';
import { getCurrentStreak } from './streaks';

export function TodayCard() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const today = useToday();
  const { doneCount, totalCount } = countProgress(useDayPlan(today));
  const streakDayCount = useAppSelector((state) => getCurrentStreak(getDoneIndex(state.records), today));
  return (
    <Card style={styles.card}>
      <RingSummary share={doneCount / Math.max(1, totalCount)}>
        <Text variant="headline">
          {totalCount > 0 ? t('stats.doneToday', { doneCount, totalCount }) : t('stats.nothingToday')}
        </Text>
        <View style={styles.streak}>
          <Icon name="flame" size={15} color={streakDayCount > 0 ? 'run' : 'textSecondary'} />
          <Text variant="caption" color="textSecondary" style={styles.streakText}>
            {streakDayCount > 0
              ? t('stats.streak', { count: streakDayCount, value: formatNumber(streakDayCount) })
              : t('stats.noStreak')}
          </Text>
        </View>
      </RingSummary>
      <View>
        <Divider />
        <ListRow
          icon="pie-chart-outline"
          title={t('stats.review.title')}
          onPress={() => router.push(`/review/${today}`)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  streak: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  streakText: { flex: 1 },
});
