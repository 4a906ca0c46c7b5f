import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { EmptyState } from '@/components/feedback/EmptyState';
import { HistoryGate } from '@/components/feedback/HistoryGate';
import { ListCard } from '@/components/ui/Card';
import { KindTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StackHeader } from '@/components/ui/StackHeader';
import { Text } from '@/components/ui/Text';
import { addAlpha } from '@/constants/colors';
import { useFormatter } from '@/contexts/FormatterContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useNow, useToday } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useStore';
import { addDays, type LocalDate } from '@/lib/time/localDate';

import { describeComparison, formatTotalTime } from '../labels';
import { LegendRow } from '../LegendRow';
import { PeriodStepper } from '../PeriodStepper';
import { reviewDay, type DayReview } from './dayReview';
import { PLANNED_RING_OPACITY, ReviewWheel } from './ReviewWheel';

/** A longer duration does not fit the wheel's centre at the title size. */
const MAX_TITLE_LENGTH = 10;

function DifferenceList({ review: { differences, plannedMs, actualMs } }: { review: DayReview }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (differences.length === 0) {
    return plannedMs + actualMs === 0 ? (
      <EmptyState title={t('stats.review.emptyTitle')} description={t('stats.review.empty')} />
    ) : (
      <EmptyState
        title={t('stats.review.noDifferencesTitle')}
        description={t('stats.review.noDifferences')}
      />
    );
  }
  return (
    <>
      <SectionTitle title={t('stats.review.differences')} />
      <ListCard testID="differences">
        {differences.map(({ occurrence, type, durationMs }) => (
          <ListRow
            key={occurrence.key}
            leading={<KindTile kind={occurrence.kind} />}
            title={occurrence.title}
            description={t(`stats.review.types.${type}`, {
              duration: formatTotalTime(durationMs, formatter),
            })}
            onPress={() => router.push(`/item/${occurrence.key}`)}
          />
        ))}
      </ListCard>
    </>
  );
}

function ReviewContent({ date }: { date: LocalDate }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { colors } = useTheme();
  const records = useRecords();
  const nowMs = useNow();
  const review = useMemo(() => reviewDay(records, date, nowMs), [records, date, nowMs]);
  const { plannedMs, actualMs, estimatedCount } = review;
  const actualText = formatTotalTime(actualMs, formatter);
  return (
    <>
      <ReviewWheel
        review={review}
        label={`${t('stats.comparison')}: ${describeComparison(plannedMs, actualMs, formatter)}`}
      >
        <Text
          variant={actualText.length > MAX_TITLE_LENGTH ? 'headline' : 'title'}
          isCentered
          maxFontSizeMultiplier={1}
        >
          {actualText}
        </Text>
        <Text variant="caption" color="textSecondary" isCentered maxFontSizeMultiplier={1.2}>
          {t('stats.review.ofPlanned', { duration: formatTotalTime(plannedMs, formatter) })}
        </Text>
      </ReviewWheel>
      <LegendRow
        items={[
          { color: addAlpha(colors.primary, PLANNED_RING_OPACITY), label: t('stats.review.plannedRing') },
          { color: colors.primary, label: t('stats.review.actualRing') },
        ]}
      />
      <DifferenceList review={review} />
      {estimatedCount > 0 && (
        <Text variant="caption" color="textSecondary" isCentered>
          {t('stats.review.estimated', { count: estimatedCount })}
        </Text>
      )}
    </>
  );
}

export function DayReviewScreen() {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDate } = useFormatter();
  const today = useToday();
  const date = z.iso.date().catch(today).parse(useLocalSearchParams().date);
  return (
    <Screen testID="review-screen" header={<StackHeader title={t('stats.review.title')} />}>
      <PeriodStepper
        caption={formatDate(date, 'weekdayLong')}
        title={
          date >= addDays(today, -1) ? formatRelativeDate(date, today) : formatDate(date, 'dayMonthYear')
        }
        canStepBack
        canStepForward={date < today}
        onStep={(direction) => router.setParams({ date: addDays(date, direction) })}
      />
      <HistoryGate>
        <ReviewContent date={date} />
      </HistoryGate>
    </Screen>
  );
}
