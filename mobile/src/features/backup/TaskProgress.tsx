import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';

export function TaskProgress({ label, progress }: { label: string; progress: number }) {
  return (
    <View style={styles.container}>
      <ProgressBar label={label} progress={progress} />
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.sm, paddingVertical: SPACING.sm } });
