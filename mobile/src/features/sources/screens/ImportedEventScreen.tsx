import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { Card, ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useFormatter } from '@/contexts/FormatterContext';
import { useServices } from '@/contexts/RuntimeContext';
import { isValidDuration } from '@/features/items/form/itemFormSchema';
import { useToday } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import { getLocalDate, getLocalTime, MINUTE_MS } from '@/lib/time/localDate';

import { findClubLeague } from '../catalog';
import { formatDescription, splitAtLinks } from '../descriptionText';
import { useCatalog } from '../hooks';
import { selectImportedEntries, type ImportedEntry } from '../importedEntries';
import { describeEventSpan, getSourceTitle, joinLabels } from '../labels';
import { cleanName } from '../sourceRecords';
import { Attribution, Footnote, MissingScreen, SourceErrorBanner, SourceHero } from './DetailParts';
import { LinkedText } from './LinkedText';
import { Scoreboard } from './Scoreboard';

const parametersSchema = z.object({ date: z.iso.date(), key: z.string() });

/** Opens the item form with the event's title and times. */
function copyToPlan({ title, date, event }: ImportedEntry): void {
  const startMs = Date.parse(event.start);
  const durationMin = Math.round((Date.parse(event.end) - startMs) / MINUTE_MS);
  const times = event.allDay
    ? { date }
    : {
        date: getLocalDate(startMs),
        time: getLocalTime(startMs),
        ...(isValidDuration(durationMin) && { durationMin }),
      };
  router.replace({ pathname: '/item/new', params: { title: cleanName(title), ...times } });
}

function LocationRow({ location }: { location: string }) {
  const { t } = useTranslation();
  const { system } = useServices();
  const link = splitAtLinks(location).find(({ isLink }) => isLink);
  return (
    <ListRow
      icon={link ? 'link-outline' : 'location-outline'}
      title={t('sources.event.where')}
      description={location}
      onPress={link && (() => system.openUrl(link.text))}
    />
  );
}

function ImportedEvent({ entry }: { entry: ImportedEntry }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const catalog = useCatalog();
  const { title, source, event } = entry;
  const { match, holiday, location, description } = event;

  return (
    <Screen
      testID="imported-detail"
      header={<StackHeader title={match?.leagueName ?? t(`sources.types.${source.type}`)} />}
      footer={
        <Button
          variant="secondary"
          icon="add"
          label={t('sources.event.copy')}
          onPress={() => copyToPlan(entry)}
        />
      }
    >
      {match ? <Scoreboard entry={entry} match={match} /> : <SourceHero source={source} title={title} />}
      <SourceErrorBanner source={source} />
      <ListCard>
        <ListRow
          icon="time-outline"
          title={t('sources.event.when')}
          description={joinLabels(
            describeEventSpan(event, today, formatter),
            event.allDay && !match && t(holiday?.isHalfDay ? 'sources.halfDay' : 'sources.allDay'),
          )}
        />
        {location ? <LocationRow location={location} /> : null}
        <ListRow
          icon="layers-outline"
          title={t('sources.event.source')}
          description={getSourceTitle(source, catalog)}
          onPress={() => router.push(`/sources/${source.id}`)}
        />
      </ListCard>
      {description ? (
        <Card>
          <LinkedText text={formatDescription(description)} />
        </Card>
      ) : null}
      <Footnote text={t('sources.event.readOnly')} />
      {match && <Attribution league={findClubLeague(catalog, source.ref)} />}
    </Screen>
  );
}

export function ImportedEventScreen() {
  const { t } = useTranslation();
  const parameters = parametersSchema.safeParse(useLocalSearchParams()).data;
  const entry = useAppSelector(
    (state) =>
      parameters && selectImportedEntries(state, parameters.date).find(({ key }) => key === parameters.key),
  );
  return entry ? <ImportedEvent entry={entry} /> : <MissingScreen message={t('sources.event.missing')} />;
}
