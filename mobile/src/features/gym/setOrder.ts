import { isCompleted, type ExerciseEntry, type ExerciseGroup, type SetEntry, type Workout } from './workout';

/** Sets that are done without a rest between them. */
export type Round = SetEntry[];

/** A left and a right set that follow each other form one round; any other set is a round of its own. */
export function listExerciseRounds(sets: readonly SetEntry[]): Round[] {
  const rounds: Round[] = [];
  for (const set of sets) {
    const lastRound = rounds.at(-1);
    const unpairedSet = lastRound?.length === 1 ? lastRound[0] : undefined;
    const isOppositeSide = unpairedSet?.side === (set.side === 'L' ? 'R' : 'L') && set.side !== 'both';
    if (isOppositeSide && unpairedSet.isWarmup === set.isWarmup) lastRound?.push(set);
    else rounds.push([set]);
  }
  return rounds;
}

function listWorkingRounds(sets: readonly SetEntry[]): Round[] {
  return listExerciseRounds(sets).filter((round) => !round[0]?.isWarmup);
}

/** A superset does its warm-ups first and then alternates between its exercises. */
function listGroupRounds(group: ExerciseGroup): Round[] {
  const allRounds = group.flatMap(({ sets }) => listExerciseRounds(sets));
  if (group.length === 1) return allRounds;
  const roundsByExercise = group.map(({ sets }) => listWorkingRounds(sets));
  const roundCount = Math.max(...roundsByExercise.map((rounds) => rounds.length));
  return [
    ...allRounds.filter((round) => round[0]?.isWarmup),
    ...Array.from({ length: roundCount }, (_, index) =>
      roundsByExercise.flatMap((rounds) => rounds[index] ?? []),
    ),
  ];
}

/** The number shown beside a working set, from 1. Zero for a warm-up. */
export function getSetNumber(sets: readonly SetEntry[], set: SetEntry): number {
  return listWorkingRounds(sets).findIndex((round) => round.includes(set)) + 1;
}

export function isRoundCompleted(workout: Workout, setId: string): boolean {
  const rounds = workout.flatMap(listGroupRounds);
  return rounds.some((round) => round.some(({ id }) => id === setId) && round.every(isCompleted));
}

export function findEntry(workout: Workout, setId: string): ExerciseEntry | undefined {
  return workout.flat().find(({ sets }) => sets.some(({ id }) => id === setId));
}

/** The first pending set from the round last worked on; sets skipped before that round come last. */
export function findNextSet(workout: Workout): SetEntry | undefined {
  const rounds = workout.flatMap(listGroupRounds);
  const completionTimesMs = rounds.map((round) =>
    Math.max(...round.map(({ completedAt }) => (completedAt === null ? 0 : Date.parse(completedAt)))),
  );
  const currentIndex = completionTimesMs.indexOf(Math.max(...completionTimesMs));
  return [...rounds.slice(currentIndex), ...rounds].flat().find((set) => !isCompleted(set));
}
