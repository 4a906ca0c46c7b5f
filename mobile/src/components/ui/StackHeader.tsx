import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { goBack } from '@/lib/navigation';

import { IconButton } from './IconButton';
import { Text } from './Text';

const ICON_BY_ACTION = { back: 'chevron-back', cancel: 'close', minimize: 'chevron-down' } as const;

interface StackHeaderProps {
  title: string;
  /** A string, or a component that updates itself. */
  subtitle?: ReactNode;
  /** `cancel` for a form, `minimize` for an activity that keeps running. */
  leadingAction?: keyof typeof ICON_BY_ACTION;
  trailing?: ReactNode;
}

export function StackHeader({ title, subtitle, leadingAction = 'back', trailing }: StackHeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={ICON_BY_ACTION[leadingAction]}
        label={t(`common.${leadingAction}`)}
        onPress={goBack}
      />
      <View style={styles.texts}>
        <Text role="heading" variant="headline" numberOfLines={2} isCentered>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary" numberOfLines={2} isCentered>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1 },
  trailing: { minWidth: MIN_TOUCH_SIZE, flexDirection: 'row', gap: SPACING.sm },
});
