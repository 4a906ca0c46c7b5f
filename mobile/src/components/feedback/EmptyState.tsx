import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/theme';

interface EmptyStateProps {
  title: string;
  description?: string;
  icon?: IconName;
  color?: ColorName;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ title, description, icon, color = 'primary', action }: EmptyStateProps) {
  return (
    <View style={[styles.container, icon && styles.centered]}>
      {icon && (
        <View style={styles.spaced}>
          <IconTile icon={icon} color={color} size={64} />
        </View>
      )}
      <Text variant="headline" isCentered>
        {title}
      </Text>
      {description !== undefined && (
        <Text variant="caption" color="textSecondary" isCentered>
          {description}
        </Text>
      )}
      {action && (
        <Button
          size="small"
          variant="secondary"
          label={action.label}
          onPress={action.onPress}
          style={styles.spaced}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.xs, padding: SPACING.card },
  centered: { flexGrow: 1, justifyContent: 'center' },
  spaced: { marginVertical: SPACING.gap },
});
