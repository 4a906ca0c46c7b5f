import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

import { BadgeArtwork } from './BadgeArtwork';
import { BADGE_CODES } from './badgeProgress';
import { useBadgeProgress } from './useBadgeProgress';

const PREVIEW_COUNT = 4;

export function BadgesCard() {
  const { t } = useTranslation();
  const { unlockedBadges, lockedBadges } = useBadgeProgress();
  return (
    <>
      <SectionTitle title={t('badges.title')} />
      <Touchable testID="badges-card" onPress={() => router.push('/badges')}>
        <Card>
          <View style={styles.row}>
            {[...unlockedBadges, ...lockedBadges].slice(0, PREVIEW_COUNT).map(({ code, isUnlocked }) => (
              <BadgeArtwork key={code} code={code} isUnlocked={isUnlocked} size={60} />
            ))}
          </View>
          <View style={styles.row}>
            <Text variant="bodyStrong" style={styles.summary}>
              {t('badges.summary', { unlockedCount: unlockedBadges.length, totalCount: BADGE_CODES.length })}
            </Text>
            <Icon name="chevron-forward" size={16} color="textSecondary" />
          </View>
        </Card>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  summary: { flex: 1 },
});
