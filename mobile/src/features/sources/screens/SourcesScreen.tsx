import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { ListCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StackHeader } from '@/components/ui/StackHeader';
import { useServices } from '@/contexts/RuntimeContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { MINUTE_MS } from '@/lib/time/localDate';

import { refreshPhoneCalendars } from '../phoneCalendars';
import { refreshSources } from '../refreshSources';
import { selectSources } from '../sourceRecords';
import { PhoneCalendarsSection } from './PhoneCalendarsSection';
import { SourceRow } from './SourceRow';

/** Opening the screen refreshes the sources whose last attempt is older, so that their state is current. */
const MAX_STATUS_AGE_MS = 5 * MINUTE_MS;

const ADD_ROWS = [
  { href: '/sources/link', icon: 'calendar', color: 'work', title: 'types.ics', hint: 'link.hint' },
  { href: '/sources/holidays', icon: 'sunny', color: 'gym', title: 'types.holiday', hint: 'holidays.hint' },
  { href: '/sources/clubs', icon: 'football', color: 'cycle', title: 'clubs.title', hint: 'clubs.hint' },
] as const;

export function SourcesScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  const sources = useAppSelector(selectSources);
  const subscriptions = sources.filter(({ type }) => type !== 'device');
  const [isPulled, setIsPulled] = useState(false);

  useEffect(() => {
    const minAttemptMs = clock.getNow() - MAX_STATUS_AGE_MS;
    void dispatch(refreshSources((_source, status) => (status?.attemptedAtMs ?? 0) < minAttemptMs));
  }, [clock, dispatch]);

  const refreshAll = () => Promise.all([dispatch(refreshPhoneCalendars()), dispatch(refreshSources())]);

  function refreshByPull() {
    setIsPulled(true);
    void refreshAll().finally(() => setIsPulled(false));
  }

  return (
    <Screen
      testID="sources-screen"
      header={
        <StackHeader
          title={t('sources.title')}
          trailing={
            sources.length > 0 && (
              <IconButton icon="refresh" label={t('sources.refreshAll')} onPress={() => void refreshAll()} />
            )
          }
        />
      }
      refreshControl={
        <RefreshControl
          refreshing={isPulled}
          onRefresh={refreshByPull}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }
    >
      {sources.length === 0 && (
        <EmptyState title={t('sources.emptyTitle')} description={t('sources.intro')} />
      )}
      {subscriptions.length > 0 && (
        <>
          <SectionTitle title={t('sources.subscriptions')} />
          <ListCard>
            {subscriptions.map((source) => (
              <SourceRow key={source.id} source={source} />
            ))}
          </ListCard>
        </>
      )}
      <SectionTitle title={t('sources.add')} />
      <ListCard>
        {ADD_ROWS.map(({ href, icon, color, title, hint }) => (
          <ListRow
            key={href}
            leading={<IconTile icon={icon} color={color} />}
            title={t(`sources.${title}`)}
            description={t(`sources.${hint}`)}
            onPress={() => router.push(href)}
          />
        ))}
      </ListCard>
      <PhoneCalendarsSection />
    </Screen>
  );
}
