import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { shareExport } from '@/features/backup/shareExport';
import type { OccurrenceScreenProps } from '@/features/items/OccurrenceRoute';
import { SummaryScreen } from '@/features/timers/SummaryScreen';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { getData } from '@/lib/records/queries';

import { buildGpxFile } from './buildGpx';
import { DistanceSheet } from './DistanceSheet';
import { ElevationCard } from './ElevationCard';
import { RouteCard } from './RouteCard';
import { SplitsCard } from './SplitsCard';
import { TrackMetricsCard } from './TrackMetricsCard';
import { getTrackKind } from './trackRecords';
import { useStoredTrack } from './useStoredTrack';

export function TrackSummaryScreen({ occurrence }: OccurrenceScreenProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const session = useAppSelector(({ records }) => getData(records, 'trackSession', occurrence.key));
  const track = useStoredTrack(occurrence);
  const [isEditing, setIsEditing] = useState(false);
  const { distanceM = 0, elevationGainM = 0, splits = [] } = session ?? {};
  const kind = getTrackKind(occurrence);
  const hasRoute = track.route.length > 0 || track.isLoading;
  const editAction = {
    label: t(distanceM > 0 ? 'tracking.correctDistance' : 'tracking.addDistance'),
    onPress: () => setIsEditing(true),
  };
  const exportRoute = () => void dispatch(shareExport(async () => buildGpxFile(occurrence, track.segments)));

  return (
    <SummaryScreen
      testID="track-summary"
      occurrence={occurrence}
      editAction={editAction}
      trailing={
        hasRoute ? (
          <IconButton
            icon="share-outline"
            label={t('tracking.exportGpx')}
            isDisabled={track.isLoading}
            onPress={exportRoute}
          />
        ) : undefined
      }
    >
      {hasRoute && <RouteCard route={track.route} kind={kind} />}
      {!hasRoute && distanceM === 0 && (
        <Banner icon="information-circle" message={t('tracking.noRoute')} action={editAction} />
      )}
      <TrackMetricsCard
        occurrence={occurrence}
        distanceM={distanceM}
        elevationGainM={hasRoute ? elevationGainM : null}
      />
      {splits.length > 0 && (
        <>
          <SectionTitle title={t('tracking.splits')} />
          <SplitsCard splits={splits} kind={kind} />
        </>
      )}
      {track.elevationProfile.length > 1 && (
        <>
          <SectionTitle title={t('tracking.elevation')} />
          <ElevationCard profile={track.elevationProfile} kind={kind} />
        </>
      )}
      {isEditing && (
        <DistanceSheet
          occurrence={occurrence}
          routeDistanceM={track.distanceM}
          onClose={() => setIsEditing(false)}
        />
      )}
    </SummaryScreen>
  );
}
