import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import { finishWithUndo } from '@/features/timers/sessionActions';
import { SessionHeader } from '@/features/timers/SessionHeader';
import { TimerButtons } from '@/features/timers/TimerButtons';
import { TimerRing } from '@/features/timers/TimerRing';
import { useSessionTime } from '@/features/timers/useSessionTime';
import { useAppDispatch } from '@/hooks/useStore';
import { formatStopwatch } from '@/lib/i18n/formatter';
import { commitChanges } from '@/lib/records/commitChanges';
import { HOUR_MS, MINUTE_MS } from '@/lib/time/localDate';

import { BookCard } from './BookCard';
import { calculatePagesPerHour, MAX_PAGE, putReadingLog } from './readingLogs';
import type { ReadingViewProps } from './types';

export function LiveReadingScreen({ occurrence, pages, onEdit }: ReadingViewProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const dispatch = useAppDispatch();
  const { elapsedMs, isPaused } = useSessionTime(occurrence);
  const { startPage, endPage } = pages;
  const pageCount = endPage - startPage;
  const pagesPerHour = pageCount > 0 ? calculatePagesPerHour(pageCount, elapsedMs) : null;
  const plannedMin = occurrence.startTime === null ? null : occurrence.durationMin;
  const setEndPage = (page: number) =>
    dispatch(commitChanges([putReadingLog(occurrence, { ...pages, endPage: page })]));

  function finishSession() {
    dispatch(finishWithUndo(occurrence.key));
    if (pageCount === 0) onEdit();
  }

  return (
    <Screen
      testID="live-reading"
      header={<SessionHeader occurrence={occurrence} />}
      footer={<TimerButtons occurrence={occurrence} onDone={finishSession} />}
    >
      <TimerRing
        progress={plannedMin === null ? (elapsedMs / HOUR_MS) % 1 : elapsedMs / (plannedMin * MINUTE_MS)}
        color={isPaused ? 'textSecondary' : 'reading'}
      >
        <Text
          variant="overline"
          color={isPaused ? 'textSecondary' : 'readingText'}
          maxFontSizeMultiplier={1.3}
        >
          {isPaused ? t('timers.paused') : t('reading.pagesRead', { count: pageCount })}
        </Text>
        <Text
          testID="elapsed-time"
          variant="digits"
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1}
        >
          {formatStopwatch(elapsedMs)}
        </Text>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {pagesPerHour === null ? ' ' : t('reading.rate', { rate: formatNumber(pagesPerHour) })}
        </Text>
      </TimerRing>
      <BookCard pages={pages} onEdit={onEdit}>
        <View style={styles.counter}>
          <IconButton
            icon="remove"
            variant="tinted"
            label={t('reading.previousPage')}
            isDisabled={endPage <= startPage}
            onPress={() => setEndPage(endPage - 1)}
          />
          <View accessible aria-live="polite" style={styles.page}>
            <Text testID="current-page" variant="display" isTabular>
              {endPage}
            </Text>
            <Text variant="caption" color="textSecondary" isCentered>
              {t('reading.currentPage')}
            </Text>
          </View>
          <IconButton
            icon="add"
            variant="tinted"
            label={t('reading.nextPage')}
            isDisabled={endPage >= MAX_PAGE}
            onPress={() => setEndPage(endPage + 1)}
          />
        </View>
      </BookCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  counter: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, paddingHorizontal: SPACING.xl },
  page: { flex: 1, alignItems: 'center' },
});
