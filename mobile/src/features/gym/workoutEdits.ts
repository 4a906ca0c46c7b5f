// Pure edits, shared by the workout screen and the template editor.
import type { Exercise } from './exercises';
import { listExerciseRounds } from './setOrder';
import {
  groupSets,
  isCompleted,
  type ExerciseEntry,
  type SetEntry,
  type SetValues,
  type Workout,
} from './workout';
import type { WorkoutSet } from './workoutMetrics';

export type Direction = -1 | 1;
type IdFactory = () => string;

const DEFAULT_REST_SEC = 90;
const DEFAULT_ROUND_COUNT = 3;
const WARMUP_WEIGHT_RATIO = 0.5;
const WEIGHT_STEP_KG = 2.5;

function moveElement<Element>(elements: Element[], index: number, direction: Direction): Element[] {
  if (elements[index + direction] === undefined) return elements;
  const movedElements = [...elements];
  movedElements.splice(index + direction, 0, ...movedElements.splice(index, 1));
  return movedElements;
}

function mapEntries(workout: Workout, mapEntry: (entry: ExerciseEntry) => ExerciseEntry): Workout {
  return workout.map((group) => group.map(mapEntry));
}

/** Repeats `lastSets`. An exercise without history gets three blank rounds, or one if it is timed. */
export function createEntry(
  exercise: Exercise,
  lastSets: readonly WorkoutSet[],
  createId: IdFactory,
): ExerciseEntry {
  const lastEntry = groupSets(
    lastSets.map(({ sessionId, ...set }) => ({ ...set, id: createId(), completedAt: null })),
  )[0]?.[0];
  if (lastEntry) return lastEntry;

  const { id: exerciseId, isSided, isTimed } = exercise;
  const sides: SetEntry['side'][] = isSided ? ['L', 'R'] : ['both'];
  const blankFields = { weightKg: 0, reps: 0, durationSec: isTimed ? 0 : null, completedAt: null };
  const sets = Array.from({ length: isTimed ? 1 : DEFAULT_ROUND_COUNT }).flatMap(() =>
    sides.map((side) => ({ ...blankFields, id: createId(), side, isWarmup: exerciseId === 'warm-up' })),
  );
  return { exerciseId, restSec: DEFAULT_REST_SEC, note: '', sets };
}

export function updateEntry(workout: Workout, entry: ExerciseEntry, fields: Partial<ExerciseEntry>): Workout {
  return mapEntries(workout, (other) => (other === entry ? { ...entry, ...fields } : other));
}

export function updateSets(workout: Workout, setIds: string[], fields: Partial<SetEntry>): Workout {
  return mapEntries(workout, (entry) => ({
    ...entry,
    sets: entry.sets.map((set) => (setIds.includes(set.id) ? { ...set, ...fields } : set)),
  }));
}

/** Removes exercises and supersets that are left without a set. */
export function removeSets(workout: Workout, setIds: string[]): Workout {
  return mapEntries(workout, (entry) => ({
    ...entry,
    sets: entry.sets.filter(({ id }) => !setIds.includes(id)),
  }))
    .map((group) => group.filter(({ sets }) => sets.length > 0))
    .filter((group) => group.length > 0);
}

/** The ids of `set` and of the pending sets directly after it that have the same value in `field`. */
export function listLinkedSetIds(sets: SetEntry[], set: SetEntry, field: keyof SetValues): string[] {
  const setIds = [set.id];
  if (isCompleted(set)) return setIds;
  for (const other of sets.slice(sets.indexOf(set) + 1)) {
    if (isCompleted(other) || other.isWarmup !== set.isWarmup || other[field] !== set[field]) break;
    setIds.push(other.id);
  }
  return setIds;
}

/** Appends a copy of the last set, or of the last left and right pair. */
export function appendRound(sets: SetEntry[], createId: IdFactory): SetEntry[] {
  const lastRound = listExerciseRounds(sets).at(-1) ?? [];
  return [
    ...sets,
    ...lastRound.map((set) => ({ ...set, id: createId(), isWarmup: false, completedAt: null })),
  ];
}

/** Inserts a warm-up at half the weight before the first working set. */
export function insertWarmupRound(sets: SetEntry[], createId: IdFactory): SetEntry[] {
  const rounds = listExerciseRounds(sets);
  const index = Math.max(
    0,
    rounds.findIndex((round) => !round[0]?.isWarmup),
  );
  const warmupRound = (rounds[index] ?? []).map((set) => ({
    ...set,
    id: createId(),
    weightKg: Math.floor((set.weightKg * WARMUP_WEIGHT_RATIO) / WEIGHT_STEP_KG) * WEIGHT_STEP_KG,
    isWarmup: true,
    completedAt: null,
  }));
  return [...rounds.slice(0, index), warmupRound, ...rounds.slice(index)].flat();
}

/** Turns each round into a left and right pair, or into one set for both sides. */
export function convertSides(sets: SetEntry[], isSided: boolean, createId: IdFactory): SetEntry[] {
  return listExerciseRounds(sets)
    .flatMap((round) => round.slice(0, 1))
    .flatMap((set): SetEntry[] =>
      isSided
        ? [
            { ...set, side: 'L' },
            { ...set, id: createId(), side: 'R' },
          ]
        : [{ ...set, side: 'both' }],
    );
}

export function moveSet(sets: SetEntry[], set: SetEntry, direction: Direction): SetEntry[] {
  return moveElement(sets, sets.indexOf(set), direction);
}

export function findGroupIndex(workout: Workout, entry: ExerciseEntry): number {
  return workout.findIndex((group) => group.includes(entry));
}

/** Moves `entry` within its superset; from the superset's edge, the whole superset moves. */
export function moveEntry(workout: Workout, entry: ExerciseEntry, direction: Direction): Workout {
  const groupIndex = findGroupIndex(workout, entry);
  const group = workout[groupIndex] ?? [];
  const movedGroup = moveElement(group, group.indexOf(entry), direction);
  if (movedGroup === group) return moveElement(workout, groupIndex, direction);
  return workout.map((other) => (other === group ? movedGroup : other));
}

/** All exercises of a superset share one rest time. */
export function setRestTime(workout: Workout, entry: ExerciseEntry, restSec: number): Workout {
  return workout.map((group) =>
    group.includes(entry) ? group.map((other) => ({ ...other, restSec })) : group,
  );
}

/** Joins the group of `entry` and the one after it into a superset. */
export function joinNextGroup(workout: Workout, entry: ExerciseEntry): Workout {
  const index = findGroupIndex(workout, entry);
  const superset = workout.slice(index, index + 2).flat();
  return setRestTime(
    [...workout.slice(0, index), superset, ...workout.slice(index + 2)],
    entry,
    entry.restSec,
  );
}

export function removeFromSuperset(workout: Workout, entry: ExerciseEntry): Workout {
  return workout.flatMap((group) => {
    const otherEntries = group.filter((other) => other !== entry);
    if (otherEntries.length === group.length || otherEntries.length === 0) return [group];
    return group[0] === entry ? [[entry], otherEntries] : [otherEntries, [entry]];
  });
}

export function appendEntries(workout: Workout, entries: ExerciseEntry[], isSuperset: boolean): Workout {
  const [firstEntry] = entries;
  if (!isSuperset || !firstEntry) return [...workout, ...entries.map((entry) => [entry])];
  return setRestTime([...workout, entries], firstEntry, firstEntry.restSec);
}
