import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { Screen } from '@/components/ui/Screen';
import type { OccurrenceScreenProps } from '@/features/items/OccurrenceRoute';
import { finishWithUndo } from '@/features/timers/sessionActions';
import { SessionHeader } from '@/features/timers/SessionHeader';
import { TimerButtons } from '@/features/timers/TimerButtons';
import { getActiveTimer } from '@/features/timers/timerState';
import { useNow } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector, useRecords } from '@/hooks/useStore';
import { commitChanges } from '@/lib/records/commitChanges';

import { GpsIndicator } from './GpsIndicator';
import { getGpsQuality } from './gpsQuality';
import { RouteCard } from './RouteCard';
import { TimeOnlyCards } from './TimeOnlyCards';
import { isGpsProblem, type GpsProblem, type LiveTrack } from './trackingSlice';
import { TrackMetricsCard } from './TrackMetricsCard';
import { getRecordingDeviceId, getTrackKind, putTrackSession } from './trackRecords';
import { useGpsProblemAction } from './useGpsProblemAction';
import { useStoredTrack } from './useStoredTrack';

const QUALITY_REFRESH_MS = 5000;
const EMPTY_TRACK: LiveTrack = { distanceM: 0, elevationGainM: 0, speedMps: null, route: [], lastFix: null };

function GpsProblemBanner({ problem }: { problem: GpsProblem }) {
  const { t } = useTranslation();
  const action = useGpsProblemAction(problem);
  return (
    <Banner tone="error" icon="location" message={t(`tracking.problems.${problem}.title`)} action={action} />
  );
}

function LocalRecording({ occurrence, isPaused }: OccurrenceScreenProps & { isPaused: boolean }) {
  const { t } = useTranslation();
  const gpsStatus = useAppSelector((state) => state.tracking.gpsStatus);
  const track = useAppSelector((state) => state.tracking.liveTrackByKey[occurrence.key]) ?? EMPTY_TRACK;
  const quality = getGpsQuality(track.lastFix, useNow(QUALITY_REFRESH_MS));
  const problem = isGpsProblem(gpsStatus) ? gpsStatus : null;
  const isReceiving = !isPaused && !problem;
  const hasUsableFix = isReceiving && (quality === 'good' || quality === 'fair');

  if (problem && track.distanceM === 0) return <TimeOnlyCards occurrence={occurrence} problem={problem} />;
  return (
    <>
      {problem && <GpsProblemBanner problem={problem} />}
      <View style={styles.route}>
        <RouteCard
          route={track.route}
          kind={getTrackKind(occurrence)}
          emptyTitle={t('tracking.waitingForFix')}
        />
        {isReceiving && <GpsIndicator quality={quality} />}
      </View>
      {isPaused && <Banner icon="pause" message={t('tracking.pausedHint')} />}
      <TrackMetricsCard
        occurrence={occurrence}
        distanceM={track.distanceM}
        elevationGainM={track.elevationGainM}
        currentSpeedMps={hasUsableFix ? track.speedMps : null}
      />
    </>
  );
}

/** A route that this phone does not record: it grows with each sync. */
function RemoteRecording({ occurrence }: OccurrenceScreenProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const records = useRecords();
  const recordingDeviceId = useAppSelector((state) => state.device.deviceId);
  const { route, distanceM, elevationGainM } = useStoredTrack(occurrence);
  const recordHere = () =>
    dispatch(commitChanges([putTrackSession(records, occurrence, { recordingDeviceId })]));
  return (
    <>
      <Banner
        icon="phone-portrait-outline"
        message={t('tracking.otherPhone')}
        action={{ label: t('tracking.recordHere'), onPress: recordHere }}
      />
      <RouteCard route={route} kind={getTrackKind(occurrence)} emptyTitle={t('tracking.noRouteYet')} />
      <TrackMetricsCard occurrence={occurrence} distanceM={distanceM} elevationGainM={elevationGainM} />
    </>
  );
}

export function LiveTrackScreen({ occurrence }: OccurrenceScreenProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isPaused = useAppSelector(({ records }) => getActiveTimer(records, occurrence)?.isPaused ?? false);
  const isRecordedHere = useAppSelector(
    ({ records, device }) => getRecordingDeviceId(records, occurrence.key) === device.deviceId,
  );
  return (
    <Screen
      testID="live-track"
      header={<SessionHeader occurrence={occurrence} subtitle={isPaused ? t('timers.paused') : undefined} />}
      footer={
        <TimerButtons occurrence={occurrence} onDone={() => dispatch(finishWithUndo(occurrence.key))} />
      }
    >
      {isRecordedHere ? (
        <LocalRecording occurrence={occurrence} isPaused={isPaused} />
      ) : (
        <RemoteRecording occurrence={occurrence} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ route: { flexGrow: 1 } });
