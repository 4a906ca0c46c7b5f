import type { DoneEntry } from '@/features/stats/doneEntry';
import { getDoneIndex } from '@/features/stats/doneIndex';
import { clampNumber } from '@/lib/clampNumber';
import { listRecords } from '@/lib/records/queries';
import type { LiveRecord, RecordData, Records } from '@/lib/records/types';
import { getDaysBetween, type LocalDate } from '@/lib/time/localDate';

export type Project = RecordData<'project'>;
export type ProjectState = 'upcoming' | 'ahead' | 'onTrack' | 'behind' | 'reached' | 'ended';

export interface ProjectProgress extends Project {
  id: string;
  doneCount: number;
  /** `doneCount` ÷ `targetCount`. It can exceed 1. */
  doneShare: number;
  /** The share of the time frame's days that are over, from 0 to 1. */
  elapsedShare: number;
  /** Items ahead of an even pace, or behind it if negative. */
  leadCount: number;
  /** Includes today. */
  remainingDayCount: number;
  state: ProjectState;
}

/** The project's done occurrences, also those outside its time frame. */
export function listProjectEntries(records: Records, projectId: string): DoneEntry[] {
  return getDoneIndex(records).flatMap((summary) => summary.entriesByProjectId.get(projectId) ?? []);
}

export function isInTimeFrame({ startDate, endDate }: Project, date: LocalDate): boolean {
  return startDate <= date && date <= endDate;
}

function countDoneItems(records: Records, { id, data }: LiveRecord<'project'>): number {
  let doneCount = 0;
  for (const { firstDate, lastDate, entriesByProjectId } of getDoneIndex(records)) {
    const entries = entriesByProjectId.get(id);
    if (!entries) continue;
    const isShardInside = isInTimeFrame(data, firstDate) && isInTimeFrame(data, lastDate);
    doneCount += (isShardInside ? entries : entries.filter(({ date }) => isInTimeFrame(data, date))).length;
  }
  return doneCount;
}

function getState(project: Project, doneCount: number, leadCount: number, today: LocalDate): ProjectState {
  if (doneCount >= project.targetCount) return 'reached';
  if (today < project.startDate) return 'upcoming';
  if (today > project.endDate) return 'ended';
  if (leadCount === 0) return 'onTrack';
  return leadCount > 0 ? 'ahead' : 'behind';
}

/** Needs the loaded history. Any count between what was due last night and what is due tonight is on track. */
export function getProjectProgress(
  records: Records,
  project: LiveRecord<'project'>,
  today: LocalDate,
): ProjectProgress {
  const { startDate, endDate, targetCount } = project.data;
  const doneCount = countDoneItems(records, project);
  const dayCount = Math.max(1, getDaysBetween(startDate, endDate) + 1);
  const elapsedDayCount = clampNumber(getDaysBetween(startDate, today), 0, dayCount);
  const minDueCount = Math.floor((targetCount * elapsedDayCount) / dayCount);
  const maxDueCount = Math.ceil((targetCount * (elapsedDayCount + 1)) / dayCount);
  const leadCount = doneCount - clampNumber(doneCount, minDueCount, maxDueCount);
  return {
    ...project.data,
    id: project.id,
    doneCount,
    doneShare: doneCount / targetCount,
    elapsedShare: elapsedDayCount / dayCount,
    leadCount,
    remainingDayCount: dayCount - elapsedDayCount,
    state: getState(project.data, doneCount, leadCount, today),
  };
}

/** Projects that have not ended come first; each group is ordered by the distance of the end date from today. */
export function listProjectProgress(records: Records, today: LocalDate): ProjectProgress[] {
  const getDistance = ({ endDate }: Project) => Math.abs(getDaysBetween(today, endDate));
  return listRecords(records, 'project')
    .map((project) => getProjectProgress(records, project, today))
    .sort(
      (first, second) =>
        Number(first.endDate < today) - Number(second.endDate < today) ||
        getDistance(first) - getDistance(second),
    );
}
