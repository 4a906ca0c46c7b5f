import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  description?: string;
  /** Secondary text at the end of the row. */
  value?: string;
  icon?: IconName;
  /** Replaces `icon`, for a tile. */
  leading?: ReactNode;
  /** A control beside the row's own press area. It replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  testID?: string;
}

export function ListRow({
  title,
  titleColor,
  description,
  value,
  icon,
  leading,
  trailing,
  onPress,
  testID,
}: ListRowProps) {
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} color={titleColor ?? 'textSecondary'} />)}
      <View style={styles.texts}>
        <View style={styles.labels}>
          <Text variant="bodyStrong" color={titleColor} numberOfLines={3}>
            {title}
          </Text>
          {description ? (
            <Text variant="caption" color="textSecondary">
              {description}
            </Text>
          ) : null}
        </View>
        {value !== undefined && (
          <Text variant="caption" color="textSecondary" numberOfLines={2} style={styles.value}>
            {value}
          </Text>
        )}
      </View>
      {onPress && trailing === undefined && <Icon name="chevron-forward" size={16} color="textSecondary" />}
    </>
  );

  return (
    <View testID={testID} style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: 50,
    paddingVertical: 10,
  },
  // The value wraps under the title when the two do not fit side by side.
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  labels: { flexGrow: 1, maxWidth: '100%' },
  value: { maxWidth: '100%' },
});
