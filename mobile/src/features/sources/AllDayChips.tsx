import { router } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { addAlpha } from '@/constants/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { useIsStale } from './hooks';
import type { ImportedEntry } from './importedEntries';
import { describeMatchState, formatScore } from './labels';

const CHIP_HEIGHT = 32;

function isLiveEntry({ event }: ImportedEntry): boolean {
  return event.match?.state === 'live';
}

function EntryChip({ entry }: { entry: ImportedEntry }) {
  const { colors } = useTheme();
  const { event, source, icon, color, href } = entry;
  const isStale = useIsStale(source.id);
  const isLive = isLiveEntry(entry) && !isStale;
  const stateLabel = describeMatchState(event, isStale);
  const { match } = event;
  const title = match?.score ? `${match.homeName} ${formatScore(match)} ${match.awayName}` : entry.title;

  return (
    <Touchable testID="day-chip" onPress={() => router.push(href)} style={styles.target}>
      <View style={[styles.chip, { backgroundColor: addAlpha(colors[color]) }]}>
        <Icon name={icon} size={14} color={color} />
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.title}>
          {title}
        </Text>
        {stateLabel !== null && (
          <View style={[styles.state, { backgroundColor: isLive ? colors.error : colors.surface }]}>
            <Text variant="small" color={isLive ? 'onPrimary' : 'textSecondary'}>
              {stateLabel}
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
}

/** The entries that the rim cannot show: all-day events, and the scores of matches. Live matches come first. */
export function AllDayChips({ entries }: { entries: ImportedEntry[] }) {
  const chipEntries = [
    ...entries.filter(isLiveEntry),
    ...entries.filter((entry) => !isLiveEntry(entry) && (!entry.range || entry.event.match?.score)),
  ];
  if (chipEntries.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {chipEntries.map((entry) => (
        <EntryChip key={entry.key} entry={entry} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 0,
    marginHorizontal: -SPACING.screen,
    marginVertical: (CHIP_HEIGHT - MIN_TOUCH_SIZE) / 2,
  },
  rowContent: { gap: SPACING.sm, paddingHorizontal: SPACING.screen },
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: 10,
    borderRadius: RADIUS.full,
  },
  title: { maxWidth: 260 },
  state: { paddingHorizontal: 7, paddingVertical: 2, marginRight: -3, borderRadius: RADIUS.full },
});
