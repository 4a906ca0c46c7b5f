import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { HistoryGate } from '@/components/feedback/HistoryGate';
import { Card, ListCard } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StackHeader } from '@/components/ui/StackHeader';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import { LabeledProgress } from '@/features/stats/LabeledProgress';
import { getLocalDate } from '@/lib/time/localDate';

import { BadgeArtwork } from './BadgeArtwork';
import { BADGES, type BadgeProgress } from './badgeProgress';
import { useBadgeProgress } from './useBadgeProgress';

const MIN_TILE_WIDTH = 130;

function UnlockedBadge({ badge: { code, unlockedAtMs } }: { badge: BadgeProgress }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { fontScale } = useWindowDimensions();
  return (
    <Card accessible style={[styles.tile, { minWidth: MIN_TILE_WIDTH * Math.min(2, fontScale) }]}>
      <BadgeArtwork code={code} isUnlocked size={80} />
      <View>
        <Text variant="bodyStrong" isCentered>
          {t(`badges.names.${code}`)}
        </Text>
        <Text variant="caption" color="textSecondary" isCentered>
          {t(`badges.goals.${code}`)}
        </Text>
      </View>
      {unlockedAtMs !== null && (
        <Text variant="small" color={`${BADGES[code].color}Text`} isCentered>
          {formatDate(getLocalDate(unlockedAtMs), 'dayMonthYear')}
        </Text>
      )}
    </Card>
  );
}

function LockedBadge({ badge: { code, value, target } }: { badge: BadgeProgress }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (
    <View accessible style={styles.row}>
      <BadgeArtwork code={code} isUnlocked={false} size={56} />
      <View style={styles.details}>
        <LabeledProgress
          label={t(`badges.names.${code}`)}
          value={t('badges.progress', { value: formatNumber(value), target: formatNumber(target) })}
          progress={value / target}
          color={BADGES[code].color}
        />
        <Text variant="caption" color="textSecondary">
          {t(`badges.goals.${code}`)}
        </Text>
      </View>
    </View>
  );
}

function BadgeLists() {
  const { t } = useTranslation();
  const { unlockedBadges, lockedBadges } = useBadgeProgress();
  return (
    <>
      {unlockedBadges.length > 0 && (
        <>
          <SectionTitle title={t('badges.unlocked')} />
          <View testID="unlocked-badges" style={styles.grid}>
            {unlockedBadges.map((badge) => (
              <UnlockedBadge key={badge.code} badge={badge} />
            ))}
          </View>
        </>
      )}
      {lockedBadges.length > 0 && (
        <>
          <SectionTitle title={t('badges.locked')} />
          <ListCard testID="locked-badges">
            {lockedBadges.map((badge) => (
              <LockedBadge key={badge.code} badge={badge} />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}

export function BadgesScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('badges.title')} />}>
      <HistoryGate>
        <BadgeLists />
      </HistoryGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, paddingVertical: SPACING.gap },
  details: { flex: 1, gap: 6 },
});
