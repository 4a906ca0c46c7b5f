import { useEffect, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp, ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useTheme } from '@/contexts/ThemeContext';

import { BadgeArtwork } from './BadgeArtwork';
import { BADGES, type BadgeCode } from './badgeProgress';
import { subscribeToCelebrations } from './celebrations';

const DISPLAY_MS = 4500;
const ARTWORK_DELAY_MS = 200;
/** Top offset that keeps the header's buttons visible. */
const HEADER_CLEARANCE = 64;

function CelebrationBanner({ code, otherCodes }: { code: BadgeCode; otherCodes: BadgeCode[] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { color } = BADGES[code];
  const heading = t('badges.celebration', { count: otherCodes.length + 1 });
  const names = [code, ...otherCodes].map((badgeCode) => t(`badges.names.${badgeCode}`)).join(', ');
  useEffect(() => AccessibilityInfo.announceForAccessibility(`${heading}: ${names}`), [heading, names]);

  return (
    <Animated.View
      testID="badge-celebration"
      entering={FadeInUp}
      exiting={FadeOutUp}
      style={[styles.banner, { top: insets.top + HEADER_CLEARANCE }]}
    >
      <Card style={[styles.card, { borderColor: colors[color] }]}>
        <Animated.View entering={ZoomIn.delay(ARTWORK_DELAY_MS).springify()}>
          <BadgeArtwork code={code} isUnlocked size={60} />
        </Animated.View>
        <View style={styles.texts}>
          <Text variant="overline" color={`${color}Text`}>
            {heading}
          </Text>
          <Text variant="headline">{names}</Text>
          {otherCodes.length === 0 && (
            <Text variant="caption" color="textSecondary">
              {t(`badges.goals.${code}`)}
            </Text>
          )}
        </View>
      </Card>
    </Animated.View>
  );
}

/**
 * One banner for everything that a write unlocks. Touches pass through it, and it closes after DISPLAY_MS.
 * A badge earned from a notification or the watch is shown when the app returns to the foreground.
 */
export function BadgeCelebration() {
  const { store, services } = useRuntime();
  const { system } = services;
  const isInForeground = useSyncExternalStore(system.subscribeToForeground, system.isInForeground);
  const [codes, setCodes] = useState<BadgeCode[]>([]);
  const [code, ...otherCodes] = codes;

  useEffect(() => {
    if (!isInForeground) return;
    return subscribeToCelebrations(store, (newCodes) =>
      setCodes((shownCodes) => [...shownCodes, ...newCodes]),
    );
  }, [store, isInForeground]);

  useEffect(() => {
    if (codes.length === 0) return;
    const timeout = setTimeout(() => setCodes([]), DISPLAY_MS);
    return () => clearTimeout(timeout);
  }, [codes]);

  return code ? <CelebrationBanner code={code} otherCodes={otherCodes} /> : null;
}

const styles = StyleSheet.create({
  banner: { position: 'absolute', left: SPACING.gap, right: SPACING.gap, pointerEvents: 'none' },
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.gap, borderWidth: 1.5 },
  texts: { flex: 1 },
});
