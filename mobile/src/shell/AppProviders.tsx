import { useEffect, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';

import { FormatterContext } from '@/contexts/FormatterContext';
import { RuntimeContext, useServices } from '@/contexts/RuntimeContext';
import { ThemeContext } from '@/contexts/ThemeContext';
import { selectFormatter } from '@/features/settings/profile';
import { useAppSelector } from '@/hooks/useStore';
import { i18n } from '@/lib/i18n/i18n';
import type { Services } from '@/services/Services';

import { startApp } from './startApp';

function AppearanceProviders({ children }: { children: ReactNode }) {
  const { system } = useServices();
  const theme = useAppSelector((state) => state.preferences.theme);
  const formatter = useAppSelector(selectFormatter);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => system.setNativeTheme(theme), [system, theme]);

  return (
    <ThemeContext value={theme === 'system' ? systemScheme : theme}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </ThemeContext>
  );
}

export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  const runtime = startApp(services);
  return (
    <GestureHandlerRootView style={styles.root}>
      <RuntimeContext value={runtime}>
        <Provider store={runtime.store}>
          <I18nextProvider i18n={i18n}>
            <AppearanceProviders>{children}</AppearanceProviders>
          </I18nextProvider>
        </Provider>
      </RuntimeContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
