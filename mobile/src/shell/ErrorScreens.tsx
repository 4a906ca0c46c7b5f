import { router, SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  useEffect(() => void SplashScreen.hideAsync(), []);
  return (
    <Screen>
      <EmptyState
        icon="construct"
        title={t('common.crashTitle')}
        description={t('common.crash')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    </Screen>
  );
}

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="compass"
        title={t('common.notFoundTitle')}
        action={{ label: t('common.openToday'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
