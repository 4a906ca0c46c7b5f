import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { CARD_SHADOW, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useDayPlan } from '@/features/items/hooks';
import { MiniWheel } from '@/features/wheel/MiniWheel';
import { useToday } from '@/hooks/useNow';

/** The user's own day on a phone and a tablet. */
export function DevicesIllustration() {
  const { colors } = useTheme();
  const today = useToday();
  const entries = useDayPlan(today);
  const deviceColors = { backgroundColor: colors.primaryContainer, borderColor: colors.surface };
  return (
    <View aria-hidden style={styles.row}>
      <View style={[styles.device, styles.phone, deviceColors]}>
        <MiniWheel size={52} date={today} entries={entries} />
      </View>
      <IconTile icon="sync" color="primary" size={36} isFilled />
      <View style={[styles.device, styles.tablet, deviceColors]}>
        <MiniWheel size={84} date={today} entries={entries} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  device: { justifyContent: 'center', borderWidth: 4, borderRadius: RADIUS.lg, boxShadow: CARD_SHADOW },
  phone: { width: 70, height: 112 },
  tablet: { width: 106, height: 132 },
});
