import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Drawn behind everything, for a gradient. */
  background?: ReactNode;
  /** False when the content is a list that scrolls itself; it then gets no padding. */
  isScrollable?: boolean;
  /** The tab bar already clears the home indicator. */
  isTab?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  testID?: string;
}

export function Screen({
  children,
  header,
  footer,
  background,
  isScrollable = true,
  isTab,
  refreshControl,
  testID,
}: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      testID={testID}
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingBottom: isTab ? 0 : insets.bottom,
        },
      ]}
    >
      {background}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header && <View style={styles.header}>{header}</View>}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
            refreshControl={refreshControl}
            contentContainerStyle={screenStyles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

/** `content` is also the `contentContainerStyle` of a list inside a Screen that does not scroll. */
export const screenStyles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.gap,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.screen, paddingVertical: SPACING.gap },
});
