import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';

interface StepHeadingProps {
  illustration: ReactNode;
  title: string;
  description: string;
}

export function StepHeading({ illustration, title, description }: StepHeadingProps) {
  return (
    <View style={styles.heading}>
      <View style={styles.illustration}>{illustration}</View>
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {description}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs, padding: SPACING.sm },
  illustration: { alignItems: 'center', marginBottom: SPACING.gap },
});
