import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadingState } from '@/components/feedback/LoadingState';
import { IconTile } from '@/components/ui/IconTile';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { goBack } from '@/lib/navigation';

import { useSourceStatus } from '../hooks';
import { getSourceIcon } from '../labels';
import { refreshSource } from '../refreshSources';
import { getColorToken } from '../sourceRecords';
import type { League, Source } from '../types';

export function SourceHero({ source, title, caption }: { source: Source; title: string; caption?: string }) {
  return (
    <View style={styles.hero}>
      <IconTile icon={getSourceIcon(source)} color={getColorToken(source.color)} size={64} />
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      {caption !== undefined && (
        <Text variant="caption" color="textSecondary" isCentered>
          {caption}
        </Text>
      )}
    </View>
  );
}

export function SourceErrorBanner({ source }: { source: Source }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { status, isStale, isRefreshing } = useSourceStatus(source.id);
  if (!status?.errorCode) return null;
  const cause = t(`sources.errors.${status.errorCode}`);
  return (
    <Banner
      icon="cloud-offline"
      tone="error"
      message={isStale ? `${cause} ${t('sources.staleHint')}` : cause}
      action={{
        label: t(isRefreshing ? 'sources.refreshing' : 'common.retry'),
        onPress: () => void dispatch(refreshSource(source)),
      }}
    />
  );
}

export function Footnote({ text }: { text: string }) {
  return (
    <Text variant="caption" color="textSecondary" isCentered style={styles.footnote}>
      {text}
    </Text>
  );
}

export function Attribution({ league }: { league: League | undefined }) {
  const { t } = useTranslation();
  if (!league?.attribution) return null;
  return <Footnote text={t('sources.attribution', { attribution: league.attribution })} />;
}

/** Shown for a source or an event that does not exist. Until the cache is loaded, it may still appear. */
export function MissingScreen({ message }: { message: string }) {
  const { t } = useTranslation();
  const isCacheLoaded = useAppSelector((state) => state.sources.isCacheLoaded);
  return (
    <Screen header={<StackHeader title={t('sources.title')} />}>
      {isCacheLoaded ? (
        <EmptyState
          icon="calendar-clear"
          title={message}
          action={{ label: t('common.back'), onPress: goBack }}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
  footnote: { paddingHorizontal: SPACING.card },
});
