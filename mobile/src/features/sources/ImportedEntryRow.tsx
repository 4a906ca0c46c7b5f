import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/contexts/FormatterContext';
import { useToday } from '@/hooks/useNow';

import { useCatalog, useIsStale } from './hooks';
import type { ImportedEntry } from './importedEntries';
import {
  describeEventSpan,
  describeEventTime,
  describeMatchState,
  formatScore,
  getOriginName,
  joinLabels,
} from './labels';

interface ImportedEntryRowProps {
  entry: ImportedEntry;
  /** For a list that covers several dates. */
  isDateShown?: boolean;
}

export function ImportedEntryRow({ entry, isDateShown }: ImportedEntryRowProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const catalog = useCatalog();
  const { title, icon, color, href, event, source } = entry;
  const { match } = event;
  const isStale = useIsStale(source.id);
  const isLive = match?.state === 'live';

  return (
    <ListRow
      testID="imported-row"
      leading={<IconTile icon={icon} color={color} />}
      title={title}
      description={joinLabels(
        (isDateShown ? describeEventSpan : describeEventTime)(event, today, formatter),
        describeMatchState(event, isStale),
        match?.leagueName ?? getOriginName(source, catalog),
        isStale && !isLive && t('sources.stale'),
      )}
      onPress={() => router.push(href)}
      trailing={
        match?.score ? (
          <Text variant="headline" color={isLive && !isStale ? 'error' : 'text'} isTabular>
            {formatScore(match)}
          </Text>
        ) : null
      }
    />
  );
}
