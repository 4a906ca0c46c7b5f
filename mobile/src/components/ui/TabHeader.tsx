import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TabHeaderProps {
  caption: string;
  title: string;
  /** Makes the title a button with a chevron. */
  onTitlePress?: () => void;
  /** Icon buttons. */
  children?: ReactNode;
}

export function TabHeader({ caption, title, onTitlePress, children }: TabHeaderProps) {
  const texts = (
    <>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {caption}
      </Text>
      <View style={styles.titleRow}>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        {onTitlePress && <Icon name="chevron-down" size={18} />}
      </View>
    </>
  );
  return (
    <View style={styles.header}>
      {onTitlePress ? (
        <Touchable onPress={onTitlePress} style={styles.texts}>
          {texts}
        </Touchable>
      ) : (
        <View style={styles.texts}>{texts}</View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  texts: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flexShrink: 1 },
});
