import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';
import { Text } from './Text';

interface BottomSheetProps {
  title: string;
  onClose: () => void;
  children?: ReactNode;
  footer?: ReactNode;
}

/** A sheet is open while it is mounted. */
export function BottomSheet({ title, onClose, children, footer }: BottomSheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer label={title} animationType="fade" onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.overlay, { backgroundColor: colors.scrim }]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[styles.backdrop, { minHeight: insets.top + SPACING.gap }]}
        />
        <View
          style={[
            styles.sheet,
            { backgroundColor: colors.background, paddingBottom: insets.bottom + SPACING.gap },
          ]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="headline" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" variant="plain" label={t('common.close')} onPress={onClose} />
          </View>
          {children && (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1 },
  backdrop: { flex: 1 },
  sheet: { flexShrink: 1, borderTopLeftRadius: SPACING.xl, borderTopRightRadius: SPACING.xl },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    paddingLeft: SPACING.screen,
    paddingBottom: 0,
  },
  title: { flex: 1 },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.screen, paddingTop: SPACING.sm },
});
