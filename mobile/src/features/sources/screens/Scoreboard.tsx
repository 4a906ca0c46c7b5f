import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';

import { useIsStale } from '../hooks';
import type { ImportedEntry } from '../importedEntries';
import { describeMatchState, formatScore } from '../labels';
import type { Match } from '../types';

const TILE_SIZE = 52;

function ClubColumn({ name, color }: { name: string; color: ColorName }) {
  return (
    <View style={styles.club}>
      <IconTile icon="shield" color={color} size={TILE_SIZE} />
      <Text
        variant="bodyStrong"
        isCentered
        numberOfLines={2}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {name}
      </Text>
    </View>
  );
}

export function Scoreboard({
  entry: { event, source, color },
  match,
}: {
  entry: ImportedEntry;
  match: Match;
}) {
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
      <View style={styles.row}>
        <ClubColumn name={match.homeName} color={color} />
        <View style={styles.score}>
          <Text variant="display" aria-live="polite">
            {formatScore(match) ?? kickoffLabel}
          </Text>
        </View>
        <ClubColumn name={match.awayName} color={color} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xl, paddingHorizontal: SPACING.sm },
  row: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.xs },
  club: { flex: 1, alignItems: 'center', gap: SPACING.sm },
  score: { minHeight: TILE_SIZE, alignSelf: 'flex-start', justifyContent: 'center' },
});
