import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { ThemeContext, useTheme } from '@/contexts/ThemeContext';

import type { ToastAction } from './toast';

/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 86;

function ToastMessage({ message, action }: { message: string; action?: ToastAction }) {
  const { colors } = useTheme();
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  function runAction() {
    Toast.hide();
    action?.onPress();
  }

  return (
    <View role="status" style={[styles.toast, { backgroundColor: colors.surface }]}>
      <Text variant="bodyStrong" numberOfLines={4} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={runAction} style={styles.action}>
          <Text variant="bodyStrong" color="primaryText">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const toastConfig: ToastConfig = {
  message: ({ text1 = '', isVisible, props }) =>
    isVisible && <ToastMessage message={text1} action={props.action} />,
};

/** Draws toasts in the opposite colour scheme, so that they stand out from cards. */
export function ToastHost() {
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <ThemeContext value={scheme === 'dark' ? 'light' : 'dark'}>
      <Toast config={toastConfig} position="bottom" bottomOffset={insets.bottom + BOTTOM_OFFSET} />
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: 52,
    marginHorizontal: SPACING.screen,
    paddingHorizontal: SPACING.card,
    borderRadius: RADIUS.md,
  },
  message: { flex: 1, paddingVertical: SPACING.gap },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
