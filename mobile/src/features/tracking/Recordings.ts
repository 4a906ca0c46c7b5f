import { getOccurrence, type Occurrence } from '@/features/items/occurrence';
import { getTrackedIntervals, listActiveTimers, type ActiveTimer } from '@/features/timers/timerState';
import { commitChanges } from '@/lib/records/commitChanges';
import { getData } from '@/lib/records/queries';
import type { Records, TrackPoint } from '@/lib/records/types';
import type { Runtime } from '@/shell/runtime';

import { summarizeTrack } from './summarizeTrack';
import { liveTrackChanged, liveTrackRemoved } from './trackingSlice';
import { TrackRecorder } from './TrackRecorder';
import {
  getRecordingDeviceId,
  groupIntoSegments,
  listTrackChunks,
  putTrackSession,
  putTrackSummary,
  readTrackChunks,
  TRACK_KINDS,
} from './trackRecords';

export function listTrackTimers(records: Records): ActiveTimer[] {
  return listActiveTimers(records).filter(({ occurrence }) =>
    TRACK_KINDS.some((kind) => kind === occurrence.kind),
  );
}

/** Keeps one recorder for each active run or ride that this phone records. Calls must not overlap. */
export class Recordings {
  private readonly recordingByKey = new Map<string, { recorder: TrackRecorder; startMs: number | null }>();

  constructor(private readonly runtime: Runtime) {}

  /** Records `fixes`, follows the timers, and returns those that this phone records. */
  async updateRecorders(fixes: TrackPoint[]): Promise<ActiveTimer[]> {
    if (this.recordingByKey.size === 0 && listTrackTimers(this.getRecords()).length === 0) return [];
    await this.runtime.waitForHistory();
    this.createSessions();
    for (const { occurrence, intervals } of this.listOwnTimers()) {
      if (this.recordingByKey.has(occurrence.key)) continue;
      const { database, services } = this.runtime;
      const chunks = await readTrackChunks(database, listTrackChunks(this.getRecords(), occurrence.key));
      const recorder = new TrackRecorder(occurrence.key, chunks, intervals, services.system.createId);
      this.recordingByKey.set(occurrence.key, { recorder, startMs: occurrence.actualStartMs });
    }

    let hasClosedRecording = false;
    for (const [key, { recorder, startMs }] of this.recordingByKey) {
      const occurrence = getOccurrence(this.getRecords(), key);
      const timer = this.listOwnTimers().find((candidate) => candidate.occurrence.key === key);
      if (occurrence && this.isRecordedHere(key)) {
        this.addFixes(recorder, occurrence, fixes, !timer || timer.isPaused || fixes.length === 0);
      }
      // A corrected start changes which points count, so the recorder is then read again.
      if (timer && timer.occurrence.actualStartMs === startMs) continue;
      this.recordingByKey.delete(key);
      this.runtime.store.dispatch(liveTrackRemoved(key));
      await this.recalculateSession(key);
      hasClosedRecording = true;
    }
    return hasClosedRecording ? this.updateRecorders([]) : this.listOwnTimers();
  }

  /** Sets a finished session's figures from all its saved points within its actual times. */
  async recalculateSession(key: string): Promise<void> {
    const chunks = await readTrackChunks(this.runtime.database, listTrackChunks(this.getRecords(), key));
    const records = this.getRecords();
    const occurrence = getOccurrence(records, key);
    const session = getData(records, 'trackSession', key);
    if (occurrence?.status !== 'done' || !session) return;
    const segments = groupIntoSegments(chunks, getTrackedIntervals(records, occurrence));
    const change =
      chunks.length > 0
        ? putTrackSummary(records, occurrence, summarizeTrack(segments))
        : putTrackSession(records, occurrence, {});
    const hasChanged = JSON.stringify(change.data) !== JSON.stringify({ ...change.data, ...session });
    if (hasChanged) this.runtime.store.dispatch(commitChanges([change]));
  }

  private addFixes(
    recorder: TrackRecorder,
    occurrence: Occurrence,
    fixes: TrackPoint[],
    mustSave: boolean,
  ): void {
    const { store, services } = this.runtime;
    const { key } = occurrence;
    const previousSplitCount = recorder.getSummary().splits.length;
    recorder.addFixes(fixes, getTrackedIntervals(this.getRecords(), occurrence));
    const summary = recorder.getSummary();
    if (summary.splits.length > previousSplitCount) services.haptics.playAlert();
    // A hidden screen would render each fix too, which only costs battery.
    if (services.system.isInForeground())
      store.dispatch(liveTrackChanged({ key, track: recorder.getLiveTrack() }));

    const chunkChanges = mustSave || recorder.isSaveDue() ? recorder.takeChunkChanges() : [];
    if (chunkChanges.length === 0) return;
    store.dispatch(commitChanges([...chunkChanges, putTrackSummary(this.getRecords(), occurrence, summary)]));
  }

  private createSessions(): void {
    const { records, device } = this.runtime.store.getState();
    const changes = listTrackTimers(records)
      .map(({ occurrence }) => occurrence)
      .filter(({ key }) => !getData(records, 'trackSession', key)?.recordingDeviceId)
      .filter(({ key }) => getRecordingDeviceId(records, key) === device.deviceId)
      .map((occurrence) => putTrackSession(records, occurrence, { recordingDeviceId: device.deviceId }));
    this.runtime.store.dispatch(commitChanges(changes));
  }

  private listOwnTimers(): ActiveTimer[] {
    return listTrackTimers(this.getRecords()).filter(({ occurrence }) => this.isRecordedHere(occurrence.key));
  }

  private isRecordedHere(key: string): boolean {
    const { records, device } = this.runtime.store.getState();
    return getData(records, 'trackSession', key)?.recordingDeviceId === device.deviceId;
  }

  private getRecords(): Records {
    return this.runtime.store.getState().records;
  }
}
