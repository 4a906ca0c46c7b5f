import { StyleSheet } from 'react-native';

import { Text } from './Text';

/** The leading figure of a card, with its unit beside it. */
export function HeroMetric({ value, unit, testID }: { value: string; unit: string; testID?: string }) {
  return (
    <Text testID={testID} variant="digits" isTabular style={styles.value}>
      {value}
      <Text variant="bodyStrong" color="textSecondary" style={styles.unit}>{` ${unit}`}</Text>
    </Text>
  );
}

const styles = StyleSheet.create({ value: { fontSize: 44, lineHeight: 54 }, unit: { lineHeight: 54 } });
