import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';

import { useIsStale } from '../hooks';
import type { ImportedEntry } from '../importedEntries';
import { describeMatchState, formatScore } from '../labels';
import type { Match } from '../types';

export function Scoreboard({ entry: { event, source }, match }: { entry: ImportedEntry; match: Match }) {
  const { formatInstantTime } = useFormatter();
  const isStale = useIsStale(source.id);
  const isLive = match.state === 'live' && !isStale;
  const stateLabel = describeMatchState(event, isStale);
  const kickoffLabel = event.allDay ? '–' : formatInstantTime(Date.parse(event.start));
  return (
    <Card testID="scoreboard" style={styles.card}>
      {stateLabel !== null && (
        <Text variant="overline" color={isLive ? 'error' : 'textSecondary'} isCentered>
          {stateLabel}
        </Text>
      )}
      <Text variant="digits" isTabular isCentered aria-live="polite">
        {formatScore(match) ?? kickoffLabel}
      </Text>
      <View style={styles.clubs}>
        {[match.homeName, match.awayName].map((name, index) => (
          <Text key={index} variant="headline" isCentered style={styles.club}>
            {name}
          </Text>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.xl },
  clubs: { flexDirection: 'row', gap: SPACING.gap },
  club: { flex: 1 },
});
