import { useMemo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { ICON_BY_KIND } from '@/constants/activityKinds';
import { addAlpha } from '@/constants/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useRecords } from '@/hooks/useStore';

import { ElapsedTime } from './ElapsedTime';
import { openSession } from './sessionActions';
import { listActiveTimers } from './timerState';

export function TimerChips({ style }: { style?: StyleProp<ViewStyle> }) {
  const { colors } = useTheme();
  const records = useRecords();
  const timers = useMemo(() => listActiveTimers(records), [records]);
  if (timers.length === 0) return null;

  return (
    <View style={[styles.row, style]}>
      {timers.map(({ occurrence: { key, kind, title }, intervals, isPaused }) => (
        <Touchable
          key={key}
          testID="timer-chip"
          onPress={() => openSession(key)}
          style={[styles.chip, { backgroundColor: addAlpha(colors[kind]) }]}
        >
          <Icon name={isPaused ? 'pause' : ICON_BY_KIND[kind]} size={16} color={kind} />
          <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.title}>
            {title}
          </Text>
          <ElapsedTime
            intervals={intervals}
            variant="label"
            maxFontSizeMultiplier={1.4}
            style={styles.digits}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.gap,
    borderRadius: RADIUS.full,
  },
  title: { flex: 1 },
  digits: { flexShrink: 0 },
});
