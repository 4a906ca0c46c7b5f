import { router } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { TimerChips } from '@/features/timers/TimerChips';
import { returnedToNow } from '@/features/wheel/wheelSlice';
import { useAppDispatch } from '@/hooks/useStore';

const TABS = [
  { name: 'index', icon: 'time', labelKey: 'common.today' },
  { name: 'month', icon: 'calendar', labelKey: 'common.month' },
  { name: 'stats', icon: 'stats-chart', labelKey: 'common.stats' },
  { name: 'settings', icon: 'settings', labelKey: 'common.settings' },
] as const;

function AddButton() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.tab}>
      <Touchable
        aria-label={t('items.add')}
        onPress={() => router.push('/item/new')}
        style={[styles.addButton, { backgroundColor: colors.primary }]}
      >
        <Icon name="add" size={30} color="onPrimary" />
      </Touchable>
    </View>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const activeName = state.routes[state.index]?.name;

  function openTab(name: string) {
    if (name === 'index') dispatch(returnedToNow());
    navigation.navigate(name);
  }

  return (
    <View style={{ backgroundColor: colors.background }}>
      {activeName !== 'index' && <TimerChips style={styles.timers} />}
      <View
        role="navigation"
        style={[
          styles.bar,
          { backgroundColor: colors.surface, paddingBottom: Math.max(insets.bottom, SPACING.sm) },
        ]}
      >
        {TABS.map(({ name, icon, labelKey }, index) => {
          const isActive = name === activeName;
          const color = isActive ? 'primary' : 'textSecondary';
          return (
            <Fragment key={name}>
              {index === TABS.length / 2 && <AddButton />}
              <Touchable
                testID={`tab-${name}`}
                accessibilityState={{ selected: isActive }}
                onPress={() => openTab(name)}
                style={styles.tab}
              >
                <Icon name={isActive ? icon : `${icon}-outline`} size={23} color={color} />
                <Text variant="small" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                  {t(labelKey)}
                </Text>
              </Touchable>
            </Fragment>
          );
        })}
      </View>
    </View>
  );
}

export function TabLayout() {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  timers: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm },
  bar: {
    flexDirection: 'row',
    paddingTop: 6,
    paddingHorizontal: SPACING.xs,
    boxShadow: '0 -1px 8px rgba(26, 26, 46, 0.05)',
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  addButton: {
    width: 52,
    height: 52,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
