import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { ConfirmSheet } from '@/components/feedback/ConfirmSheet';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useFormatter } from '@/contexts/FormatterContext';
import { useToday } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { goBack } from '@/lib/navigation';

import { findClubLeague } from '../catalog';
import { useCatalog, useSourceStatus } from '../hooks';
import { describeLastRefresh, describeSourceType, getSourceTitle, joinLabels } from '../labels';
import { refreshSource } from '../refreshSources';
import { removeSource, updateSource } from '../sourceActions';
import { selectSource } from '../sourceRecords';
import type { Source } from '../types';
import { ColorField } from './ColorField';
import { Attribution, MissingScreen, SourceErrorBanner, SourceHero } from './DetailParts';
import { RenameSheet } from './RenameSheet';
import { UpcomingSection } from './UpcomingSection';

function RefreshRow({ source }: { source: Source }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const today = useToday();
  const { status, isRefreshing } = useSourceStatus(source.id);
  const events = useAppSelector((state) => state.sources.eventsById[source.id]);
  return (
    <ListRow
      icon="refresh"
      title={t(isRefreshing ? 'sources.refreshing' : 'sources.refresh')}
      description={joinLabels(
        describeLastRefresh(status, today, formatter),
        events && t('sources.eventCount', { count: events.length }),
      )}
      trailing={null}
      onPress={() => void dispatch(refreshSource(source))}
    />
  );
}

function SourceDetail({ source, onRemove }: { source: Source; onRemove: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const catalog = useCatalog();
  const { status } = useSourceStatus(source.id);
  const [openSheet, setOpenSheet] = useState<'rename' | 'remove' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const title = getSourceTitle(source, catalog);
  const league = source.type === 'club' ? findClubLeague(catalog, source.ref) : undefined;
  const skippedTitles = (status?.skippedTitles ?? []).map(
    (skippedTitle) => skippedTitle || t('sources.untitled'),
  );

  return (
    <Screen testID="source-detail" header={<StackHeader title={t('sources.event.source')} />}>
      <SourceHero source={source} title={title} caption={describeSourceType(source, catalog)} />
      <SourceErrorBanner source={source} />
      {league?.hasFeed === false && (
        <Banner icon="information-circle" message={t('sources.clubs.noFeedHint')} />
      )}
      {skippedTitles.length > 0 && (
        <Banner
          icon="information-circle"
          message={t('sources.skipped', { titles: skippedTitles.join(', ') })}
        />
      )}
      <ColorField value={source.color} onChange={(color) => dispatch(updateSource(source, { color }))} />
      <ListCard>
        <SwitchRow
          icon="eye-outline"
          title={t('sources.visible')}
          isOn={source.isVisible}
          onChange={(isVisible) => dispatch(updateSource(source, { isVisible }))}
        />
        <RefreshRow source={source} />
        {source.type === 'ics' && (
          <ListRow icon="pencil-outline" title={t('sources.rename')} onPress={() => setOpenSheet('rename')} />
        )}
        {source.type !== 'device' && (
          <ListRow
            icon="trash-outline"
            title={t('sources.remove')}
            titleColor="error"
            trailing={null}
            onPress={() => setOpenSheet('remove')}
          />
        )}
      </ListCard>
      <UpcomingSection source={source} />
      <Attribution league={league} />
      {openSheet === 'rename' && <RenameSheet source={source} onClose={closeSheet} />}
      {openSheet === 'remove' && (
        <ConfirmSheet
          title={t('sources.removeTitle', { name: title })}
          message={t('sources.removeHint')}
          confirmLabel={t('sources.remove')}
          onConfirm={() => {
            closeSheet();
            onRemove();
          }}
          onCancel={closeSheet}
        />
      )}
    </Screen>
  );
}

export function SourceDetailScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { id } = useLocalSearchParams<{ id: string }>();
  // Keeps the content on screen during the closing transition.
  const [removedSource, setRemovedSource] = useState<Source>();
  const source = useAppSelector((state) => selectSource(state, id)) ?? removedSource;

  function removeAndClose() {
    setRemovedSource(source);
    dispatch(removeSource(id));
    goBack();
  }

  if (!source) return <MissingScreen message={t('sources.missing')} />;
  return <SourceDetail source={source} onRemove={removeAndClose} />;
}
