import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { storageStateChanged } from '@/lib/storage/storageSlice';

export function StorageErrorScreen({ reason }: { reason: 'newerFormat' | 'readFailed' }) {
  const { t } = useTranslation();
  const { loadStorage } = useRuntime();
  return (
    <Screen>
      <EmptyState
        icon={reason === 'newerFormat' ? 'arrow-up-circle' : 'warning'}
        title={t(`common.storage.${reason}Title`)}
        description={t(`common.storage.${reason}`)}
        action={reason === 'readFailed' ? { label: t('common.retry'), onPress: loadStorage } : undefined}
      />
    </Screen>
  );
}

/** Floats above every screen while a write is failing or damaged data has not been acknowledged. */
export function StorageNotices() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const { hasWriteFailed, hasDamagedData } = useAppSelector((state) => state.storage);
  return (
    <View style={[styles.notices, { top: insets.top + HEADER_HEIGHT }]}>
      {hasWriteFailed && <Banner tone="error" icon="warning" message={t('common.storage.writeFailed')} />}
      {hasDamagedData && (
        <Banner
          tone="error"
          icon="warning"
          message={t('common.storage.damaged')}
          action={{
            label: t('common.close'),
            onPress: () => dispatch(storageStateChanged({ hasDamagedData: false })),
          }}
        />
      )}
    </View>
  );
}

const HEADER_HEIGHT = 64;

const styles = StyleSheet.create({
  notices: {
    position: 'absolute',
    left: SPACING.screen,
    right: SPACING.screen,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
