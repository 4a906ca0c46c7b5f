import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface BannerProps {
  icon: IconName;
  message: string;
  tone?: 'info' | 'error';
  action?: { label: string; onPress: () => void };
}

export function Banner({ icon, message, tone = 'info', action }: BannerProps) {
  const { colors } = useTheme();
  const accentColor = tone === 'error' ? 'error' : 'primaryText';
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[
        styles.banner,
        { backgroundColor: tone === 'error' ? colors.errorContainer : colors.primaryContainer },
      ]}
    >
      <Icon name={icon} color={accentColor} />
      <View style={styles.texts}>
        <Text variant="caption">{message}</Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="bodyStrong" color={accentColor}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: SPACING.gap, padding: SPACING.card, borderRadius: RADIUS.lg },
  texts: { flex: 1 },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginBottom: -SPACING.gap },
});
