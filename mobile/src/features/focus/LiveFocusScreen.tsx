import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import type { OccurrenceScreenProps } from '@/features/items/OccurrenceRoute';
import { ReminderBanner } from '@/features/reminders/ReminderBanner';
import { finishWithUndo } from '@/features/timers/sessionActions';
import { SessionHeader } from '@/features/timers/SessionHeader';
import { TimerButtons } from '@/features/timers/TimerButtons';
import { TimerRing } from '@/features/timers/TimerRing';
import { useSessionTime } from '@/features/timers/useSessionTime';
import { useAppDispatch } from '@/hooks/useStore';
import { formatStopwatch } from '@/lib/i18n/formatter';

import { skipCurrentPhase } from './focusActions';
import { findCurrentPhase, getPhaseElapsedMs, type FocusPhase, type FocusRun } from './focusSchedule';
import { FocusSettingsCard } from './FocusSettingsCard';
import { FocusSettingsSheet } from './FocusSettingsSheet';
import { RoundIndicator } from './RoundIndicator';

const COLOR_BY_PHASE = { work: 'focus', break: 'work', finished: 'general' } as const;

interface PhaseRingProps {
  run: FocusRun;
  /** Undefined after the last round. */
  phase: FocusPhase | undefined;
  elapsedMs: number;
  isPaused: boolean;
}

function PhaseRing({ run, phase, elapsedMs, isPaused }: PhaseRingProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const phaseName = phase?.type ?? 'finished';
  const color = COLOR_BY_PHASE[phaseName];

  function describeNext(): string {
    if (!phase) return t('focus.totalTime');
    if (phase.type === 'break') return t('focus.nextRound', { round: phase.round + 1 });
    if (phase.round === run.rounds) return t('focus.lastRound');
    return t('focus.nextBreak', { duration: formatDuration(run.breakMin) });
  }

  return (
    <TimerRing
      progress={phase ? getPhaseElapsedMs(phase, elapsedMs) / (phase.toMs - phase.fromMs) : 1}
      color={isPaused ? 'textSecondary' : color}
    >
      <Text
        aria-live="polite"
        variant="overline"
        color={isPaused ? 'textSecondary' : `${color}Text`}
        maxFontSizeMultiplier={1.3}
      >
        {isPaused ? t('timers.paused') : t(`focus.phases.${phaseName}`)}
      </Text>
      <Text
        testID="phase-time"
        variant="digits"
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1}
      >
        {formatStopwatch(phase ? phase.toMs - elapsedMs : elapsedMs)}
      </Text>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {describeNext()}
      </Text>
    </TimerRing>
  );
}

export function LiveFocusScreen({ occurrence, run }: OccurrenceScreenProps & { run: FocusRun }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isEditing, setIsEditing] = useState(false);
  const { elapsedMs, isPaused } = useSessionTime(occurrence);
  const phase = findCurrentPhase(run, elapsedMs);
  const { rounds } = run;
  const subtitle = phase ? t('focus.roundOf', { round: phase.round, rounds }) : t('focus.allDone');

  return (
    <Screen
      testID="live-focus"
      header={<SessionHeader occurrence={occurrence} subtitle={subtitle} />}
      footer={
        <TimerButtons occurrence={occurrence} onDone={() => dispatch(finishWithUndo(occurrence.key))} />
      }
    >
      <ReminderBanner />
      <View style={styles.center}>
        <View>
          <PhaseRing run={run} phase={phase} elapsedMs={elapsedMs} isPaused={isPaused} />
        </View>
        <RoundIndicator run={run} elapsedMs={elapsedMs} />
        {phase && occurrence.status === 'running' && (
          <Button
            variant="ghost"
            size="small"
            icon="play-skip-forward"
            label={t(`focus.skip.${phase.type}`)}
            onPress={() => dispatch(skipCurrentPhase(occurrence))}
          />
        )}
      </View>
      <FocusSettingsCard settings={run} onPress={() => setIsEditing(true)} />
      {isEditing && (
        <FocusSettingsSheet
          occurrence={occurrence}
          settings={run}
          minRoundCount={phase?.round ?? rounds}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  center: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.card },
});
