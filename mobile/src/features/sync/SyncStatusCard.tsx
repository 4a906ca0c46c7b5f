import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';

import { syncRequested, type SyncProgress } from './syncSlice';
import { useSyncSummary } from './useSyncSummary';

function TransferProgress({ progress: { direction, recordCount, totalCount } }: { progress: SyncProgress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const label = t(`account.progress.${direction}`, {
    number: formatNumber(recordCount),
    total: formatNumber(totalCount ?? 0),
  });
  return (
    <>
      {totalCount !== null && <ProgressBar progress={recordCount / totalCount} label={label} />}
      <View style={styles.progressLabel}>
        {totalCount === null && <ActivityIndicator aria-hidden color={colors.primary} />}
        <Text variant="label" color="primaryText" isTabular isCentered style={styles.progressText}>
          {label}
        </Text>
      </View>
    </>
  );
}

export function SyncStatusCard() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const dispatch = useAppDispatch();
  const { status, icon, color, title, queuedCount, syncedAtText } = useSyncSummary();
  const { checkpoint, isRunning, progress } = useAppSelector((state) => state.sync);
  return (
    <>
      <Card testID="sync-status">
        <View style={styles.summary}>
          <View style={styles.icon}>
            <IconTile icon={icon} color={color} size={64} />
          </View>
          <Text role="heading" aria-live="polite" variant="title" isCentered>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary" isCentered>
            {t(`account.statusHint.${status}`)}
          </Text>
        </View>
        {progress && <TransferProgress progress={progress} />}
        <View>
          <Divider />
          <ListRow title={t('account.lastSynced')} value={syncedAtText} />
          <Divider />
          <ListRow title={t('account.waiting')} value={formatNumber(queuedCount)} />
        </View>
        {!progress && (
          <Button
            variant="secondary"
            size="small"
            icon="sync"
            label={t('account.syncNow')}
            isLoading={isRunning}
            onPress={() => dispatch(syncRequested())}
          />
        )}
      </Card>
      {checkpoint?.skipped && <Banner icon="arrow-up-circle" message={t('account.skipped')} />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs, padding: SPACING.sm },
  icon: { alignItems: 'center', marginBottom: SPACING.sm },
  progressLabel: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  progressText: { flexShrink: 1 },
});
