import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useToday } from '@/hooks/useNow';
import { useAppDispatch } from '@/hooks/useStore';

import { findClubLeague } from '../catalog';
import { useCatalog, useSourceStatus } from '../hooks';
import { describeLastRefresh, getSourceIcon, getSourceTitle } from '../labels';
import { updateSource } from '../sourceActions';
import { getColorToken } from '../sourceRecords';
import type { Source } from '../types';

const TILE_SIZE = 40;

export function SourceRow({ source }: { source: Source }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const today = useToday();
  const catalog = useCatalog();
  const { id, type, ref, color, isVisible } = source;
  const { status, isStale, isRefreshing } = useSourceStatus(id);

  function describeState(): string {
    if (!isVisible) return t('sources.hidden');
    return isRefreshing ? t('sources.refreshing') : describeLastRefresh(status, today, formatter);
  }

  function describeProblem(): string | null {
    if (status?.errorCode) return t(`sources.errors.${status.errorCode}`);
    if (status?.skippedTitles?.length) return t('sources.skippedShort');
    return type === 'club' && findClubLeague(catalog, ref)?.hasFeed === false
      ? t('sources.clubs.noFeed')
      : null;
  }

  const problem = isVisible ? describeProblem() : null;
  return (
    <View testID="source-row">
      <SwitchRow
        leading={
          <IconTile
            icon={getSourceIcon(source)}
            color={isVisible ? getColorToken(color) : 'textSecondary'}
            size={TILE_SIZE}
          />
        }
        title={getSourceTitle(source, catalog)}
        description={describeState()}
        onPress={() => router.push(`/sources/${id}`)}
        isOn={isVisible}
        onChange={(isOn) => dispatch(updateSource(source, { isVisible: isOn }))}
      />
      {problem !== null && (
        <View style={styles.problem}>
          {isStale && (
            <View style={[styles.badge, { backgroundColor: colors.errorContainer }]}>
              <Text variant="small" color="error">
                {t('sources.stale')}
              </Text>
            </View>
          )}
          <Text variant="caption" color={status?.errorCode && !isStale ? 'error' : 'textSecondary'}>
            {problem}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  problem: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
    marginTop: -6,
    paddingLeft: TILE_SIZE + SPACING.gap,
    paddingBottom: 10,
  },
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: 2, borderRadius: RADIUS.full },
});
