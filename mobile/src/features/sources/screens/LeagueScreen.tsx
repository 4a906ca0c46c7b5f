import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';

import { describeCoverage } from '../labels';
import type { League } from '../types';
import { CatalogGate } from './CatalogGate';
import { ClubRow } from './ClubRow';
import { Attribution, MissingScreen } from './DetailParts';

function LeagueClubs({ league }: { league: League }) {
  const { t } = useTranslation();
  return (
    <Screen
      testID="league-screen"
      header={<StackHeader title={league.name} subtitle={describeCoverage(league)} />}
      footer={<Button label={t('common.done')} onPress={() => router.dismissTo('/sources')} />}
    >
      {!league.hasFeed && <Banner icon="information-circle" message={t('sources.clubs.noFeedHint')} />}
      <ListCard>
        {/* The server sorts the clubs by their short names. */}
        {league.clubs.map((club) => (
          <ClubRow
            key={club.id}
            club={club}
            title={club.shortName}
            description={club.name === club.shortName ? undefined : club.name}
          />
        ))}
      </ListCard>
      <Attribution league={league} />
    </Screen>
  );
}

export function LeagueScreen() {
  const { t } = useTranslation();
  const { leagueId } = useLocalSearchParams<{ leagueId: string }>();
  return (
    <CatalogGate title={t('sources.clubs.title')}>
      {({ leagues }) => {
        const league = leagues.find(({ id }) => id === leagueId);
        return league ? <LeagueClubs league={league} /> : <MissingScreen message={t('sources.missing')} />;
      }}
    </CatalogGate>
  );
}
