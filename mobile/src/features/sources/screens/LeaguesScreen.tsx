import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { TextField } from '@/components/form/TextField';
import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';

import { searchClubs } from '../catalog';
import { describeCoverage, joinLabels } from '../labels';
import type { League } from '../types';
import { CatalogGate } from './CatalogGate';
import { ClubRow } from './ClubRow';

const MAX_RESULT_COUNT = 30;

function LeagueList({ leagues }: { leagues: League[] }) {
  return (
    <ListCard>
      {leagues.map((league) => (
        <ListRow
          key={league.id}
          leading={<IconTile icon="trophy" color={league.hasFeed ? 'cycle' : 'textSecondary'} />}
          title={league.name}
          description={joinLabels(league.countryName, describeCoverage(league))}
          onPress={() => router.push(`/sources/clubs/${league.id}`)}
        />
      ))}
    </ListCard>
  );
}

function SearchResults({ leagues, query }: { leagues: League[]; query: string }) {
  const { t } = useTranslation();
  const results = searchClubs(leagues, query).slice(0, MAX_RESULT_COUNT);
  if (results.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={t('sources.clubs.noResults')}
        description={t('sources.clubs.noResultsHint')}
      />
    );
  }
  return (
    <ListCard>
      {results.map(({ club, league }) => (
        <ClubRow
          key={club.id}
          club={club}
          title={club.name}
          description={joinLabels(league.name, describeCoverage(league))}
        />
      ))}
    </ListCard>
  );
}

export function LeaguesScreen() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <CatalogGate title={t('sources.clubs.title')}>
      {({ leagues }) => (
        <Screen testID="leagues-screen" header={<StackHeader title={t('sources.clubs.title')} />}>
          <TextField
            isLabelHidden
            label={t('sources.clubs.search')}
            placeholder={t('sources.clubs.search')}
            autoCorrect={false}
            clearButtonMode="while-editing"
            returnKeyType="search"
            value={query}
            onChangeText={setQuery}
          />
          {query.trim() === '' ? (
            <LeagueList leagues={leagues} />
          ) : (
            <SearchResults leagues={leagues} query={query} />
          )}
        </Screen>
      )}
    </CatalogGate>
  );
}
