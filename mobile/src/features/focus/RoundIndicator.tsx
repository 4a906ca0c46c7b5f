import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { buildSchedule, getPhaseElapsedMs, type FocusRun } from './focusSchedule';

/** One bar per round, filled as far as the round has run. A skipped round is grey. */
export function RoundIndicator({ run, elapsedMs }: { run: FocusRun; elapsedMs: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.row}>
      {buildSchedule(run)
        .filter(({ type }) => type === 'work')
        .map((phase) => {
          const fraction = phase.isSkipped
            ? 1
            : getPhaseElapsedMs(phase, elapsedMs) / (phase.toMs - phase.fromMs);
          const backgroundColor = phase.isSkipped ? colors.textSecondary : colors.focus;
          return (
            <View key={phase.index} style={[styles.bar, { backgroundColor: colors.border }]}>
              <View style={{ flex: 1, width: `${fraction * 100}%`, backgroundColor }} />
            </View>
          );
        })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
  },
  bar: { width: 36, height: 8, borderRadius: RADIUS.full, overflow: 'hidden' },
});
