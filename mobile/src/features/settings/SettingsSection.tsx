import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';

interface SettingsSectionProps {
  caption: string;
  footnote?: string;
  children: ReactNode;
}

/** A captioned card of rows. */
export function SettingsSection({ caption, footnote, children }: SettingsSectionProps) {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="overline" color="textSecondary" style={styles.text}>
        {caption}
      </Text>
      <ListCard>{children}</ListCard>
      {footnote && (
        <Text variant="caption" color="textSecondary" style={styles.text}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginTop: SPACING.sm },
  text: { paddingHorizontal: SPACING.card },
});
