import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConfirmSheet } from '@/components/feedback/ConfirmSheet';
import { EmptyState } from '@/components/feedback/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { RADIUS, SPACING } from '@/constants/theme';
import { useServices } from '@/contexts/RuntimeContext';
import { useTheme } from '@/contexts/ThemeContext';
import { preferencesChanged } from '@/features/settings/preferencesSlice';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';

import type { RoutePoint } from './metrics/types';
import { getBounds } from './routeGeometry';
import { RouteLine } from './RouteLine';
import type { TrackSession } from './trackRecords';

interface RouteCardProps {
  /** Thinned with `thinRoute`. */
  route: RoutePoint[][];
  kind: TrackSession['kind'];
  /** Shown while the route is empty. */
  emptyTitle?: string;
}

function MapBackgroundButton({ isEnabled }: { isEnabled: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isAsking, setIsAsking] = useState(false);

  function setEnabled(isMapBackgroundEnabled: boolean) {
    setIsAsking(false);
    dispatch(preferencesChanged({ isMapBackgroundEnabled }));
  }

  return (
    <View style={styles.mapButton}>
      <IconButton
        icon={isEnabled ? 'map' : 'map-outline'}
        label={t(isEnabled ? 'tracking.map.hide' : 'tracking.map.show')}
        onPress={() => (isEnabled ? setEnabled(false) : setIsAsking(true))}
      />
      {isAsking && (
        <ConfirmSheet
          title={t('tracking.map.title')}
          message={t('tracking.map.privacy')}
          confirmLabel={t('tracking.map.show')}
          isDestructive={false}
          onConfirm={() => setEnabled(true)}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </View>
  );
}

export const RouteCard = memo(function RouteCard({ route, kind, emptyTitle }: RouteCardProps) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const { RouteMap } = useServices().map;
  const isMapEnabled = useAppSelector((state) => state.preferences.isMapBackgroundEnabled);
  const RouteView = isMapEnabled && RouteMap ? RouteMap : RouteLine;
  const points = route.flat();
  const [start, end] = [points[0], points.at(-1)];

  return (
    <View style={[styles.card, { backgroundColor: colors.surfaceMuted }]}>
      {start && end ? (
        <>
          <View accessible role="img" aria-label={t('tracking.route')} style={styles.drawing}>
            <RouteView
              polylines={route}
              bounds={getBounds(points)}
              markers={[
                { position: start, color: colors.focus },
                { position: end, color: colors.text },
              ]}
              color={colors[kind]}
              scheme={scheme}
            />
          </View>
          {RouteMap && <MapBackgroundButton isEnabled={isMapEnabled} />}
        </>
      ) : (
        emptyTitle !== undefined && <EmptyState icon="navigate" color={kind} title={emptyTitle} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, minHeight: 210, borderRadius: RADIUS.lg, overflow: 'hidden' },
  drawing: { flex: 1, pointerEvents: 'none' },
  mapButton: { position: 'absolute', right: SPACING.sm, top: SPACING.sm },
});
