import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { KindTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import { useNow } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useStore';
import type { ActivityKind } from '@/lib/records/types';

import { describeTotals } from './labels';
import type { DateRange } from './periods';
import { sumTotals } from './totals';

const TILE_KINDS: ActivityKind[] = ['run', 'gym', 'reading', 'work', 'cycle', 'focus', 'general'];
/** The seventh tile has a row to itself. */
const FULL_WIDTH_KIND = TILE_KINDS.at(-1);
const MIN_TILE_WIDTH = 130;
/** Below this window width at the default text size, a half-width tile has its icon above its text. */
const MIN_WIDTH_FOR_ROW = 375;

export function ActivityTiles({ range }: { range: DateRange }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const records = useRecords();
  const nowMs = useNow();
  const isWide = width / fontScale >= MIN_WIDTH_FOR_ROW;
  return (
    <View style={styles.grid}>
      {TILE_KINDS.map((kind) => (
        <Touchable
          key={kind}
          testID={`activity-${kind}`}
          onPress={() => router.push(`/activity/${kind}`)}
          style={[styles.tile, { minWidth: MIN_TILE_WIDTH * Math.min(2, fontScale) }]}
        >
          <Card style={[styles.card, (isWide || kind === FULL_WIDTH_KIND) && styles.row]}>
            <KindTile kind={kind} />
            <View style={styles.texts}>
              <Text variant="bodyStrong">
                {describeTotals(kind, sumTotals(records, kind, range, nowMs), formatter)}
              </Text>
              <Text variant="caption" color="textSecondary">
                {t(`common.kinds.${kind}`)}
              </Text>
            </View>
          </Card>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  tile: { flexGrow: 1, flexBasis: '40%' },
  card: { flexGrow: 1, padding: SPACING.gap, gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flexShrink: 1 },
});
