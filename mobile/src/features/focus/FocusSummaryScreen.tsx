import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { Card } from '@/components/ui/Card';
import { MetricRow } from '@/components/ui/MetricRow';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/contexts/FormatterContext';
import type { OccurrenceScreenProps } from '@/features/items/OccurrenceRoute';
import { SummaryScreen } from '@/features/timers/SummaryScreen';
import { TimerRing } from '@/features/timers/TimerRing';
import { useSessionTime } from '@/features/timers/useSessionTime';
import { MINUTE_MS } from '@/lib/time/localDate';

import { sumPhaseMs, type FocusRun } from './focusSchedule';
import { FocusSettingsSheet } from './FocusSettingsSheet';

export function FocusSummaryScreen({ occurrence, run }: OccurrenceScreenProps & { run: FocusRun }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const [isEditing, setIsEditing] = useState(false);
  const { elapsedMs } = useSessionTime(occurrence);
  const formatMs = (durationMs: number) => formatDuration(durationMs / MINUTE_MS);

  return (
    <SummaryScreen
      testID="focus-summary"
      occurrence={occurrence}
      editAction={{ label: t('focus.changeRounds'), onPress: () => setIsEditing(true) }}
    >
      {occurrence.isEstimated && <Banner icon="information-circle" message={t('focus.noTimes')} />}
      <TimerRing progress={run.completed / run.rounds} color="focus">
        <Text testID="completed-rounds" variant="digits" isTabular maxFontSizeMultiplier={1}>
          {`${run.completed} / ${run.rounds}`}
        </Text>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {t('focus.roundsCompleted')}
        </Text>
      </TimerRing>
      <Card>
        <MetricRow
          metrics={[
            { label: t('focus.phases.work'), value: formatMs(sumPhaseMs(run, 'work', elapsedMs)) },
            { label: t('timers.breaks'), value: formatMs(sumPhaseMs(run, 'break', elapsedMs)) },
            { label: t('focus.totalTime'), value: formatMs(elapsedMs) },
          ]}
        />
      </Card>
      {isEditing && (
        <FocusSettingsSheet occurrence={occurrence} settings={run} onClose={() => setIsEditing(false)} />
      )}
    </SummaryScreen>
  );
}
