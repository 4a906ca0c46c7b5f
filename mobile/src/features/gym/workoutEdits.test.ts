import { EMPTY_RECORDS } from '@/lib/records/mergeRecords';
import { buildEntry } from '@dev/testing/workouts';

import { getExercise } from './exercises';
import { flattenWorkout, groupSets, type Workout } from './workout';
import {
  appendRound,
  convertSides,
  createEntry,
  insertWarmupRound,
  joinNextGroup,
  listLinkedSetIds,
  moveEntry,
  removeFromSuperset,
  removeSets,
} from './workoutEdits';

const [squat, dip, crunch] = [buildEntry('squat'), buildEntry('dip'), buildEntry('crunch')];
const COMPLETED_AT = '2027-01-11T08:00:00.000Z';
const createId = () => 'new';
const listExerciseIds = (workout: Workout) =>
  workout.map((group) => group.map(({ exerciseId }) => exerciseId));

test('adjacent supersets and single exercises survive storage in any record order', () => {
  const workout = [[squat, dip], [crunch, buildEntry('plank', [{}, {}])], [buildEntry('lunge')]];

  expect(groupSets(flattenWorkout(workout).reverse())).toEqual(workout);
});

test('a sided exercise without history starts with left and right pairs', () => {
  const { sets } = createEntry(getExercise(EMPTY_RECORDS, 'lunge'), [], createId);

  expect(sets.map(({ side }) => side).join('')).toBe('LRLRLR');
});

test('a timed exercise without history starts with one timed set', () => {
  expect(createEntry(getExercise(EMPTY_RECORDS, 'plank'), [], createId).sets).toMatchObject([
    { durationSec: 0 },
  ]);
});

test('a new set copies the last left and right pair as pending', () => {
  const { sets } = buildEntry('lunge', [
    { side: 'L', reps: 9, completedAt: COMPLETED_AT },
    { side: 'R', reps: 8, completedAt: COMPLETED_AT },
  ]);

  expect(appendRound(sets, createId).slice(2)).toMatchObject([
    { side: 'L', reps: 9, completedAt: null },
    { side: 'R', reps: 8, completedAt: null },
  ]);
});

test('a new warm-up precedes the working sets at half the weight, rounded down to 2.5 kg', () => {
  const { sets } = buildEntry('squat', [{ isWarmup: true, weightKg: 20 }, { weightKg: 82.5 }]);

  expect(insertWarmupRound(sets, createId).map(({ weightKg }) => weightKg)).toEqual([20, 40, 82.5]);
});

test('a changed weight carries over to the following sets that had the same weight', () => {
  const { sets } = buildEntry('squat', [{}, {}, { weightKg: 80 }, {}]);

  expect(listLinkedSetIds(sets, sets[0]!, 'weightKg')).toEqual(['squat/0', 'squat/1']);
});

test('correcting a completed set changes no other set', () => {
  const { sets } = buildEntry('squat', [{ completedAt: COMPLETED_AT }, {}]);

  expect(listLinkedSetIds(sets, sets[0]!, 'weightKg')).toEqual(['squat/0']);
});

test('an exercise moves within its superset', () => {
  expect(listExerciseIds(moveEntry([[squat, dip], [crunch]], squat, 1))).toEqual([
    ['dip', 'squat'],
    ['crunch'],
  ]);
});

test('an exercise at the edge of a superset moves the whole superset', () => {
  expect(listExerciseIds(moveEntry([[squat, dip], [crunch]], dip, 1))).toEqual([
    ['crunch'],
    ['squat', 'dip'],
  ]);
});

test('joined exercises share the rest time', () => {
  const first = { ...squat, restSec: 120 };

  expect(joinNextGroup([[first], [dip], [crunch]], first)).toEqual([
    [first, { ...dip, restSec: 120 }],
    [crunch],
  ]);
});

test('an exercise leaves a superset without splitting the others', () => {
  expect(listExerciseIds(removeFromSuperset([[squat, dip, crunch]], dip))).toEqual([
    ['squat', 'crunch'],
    ['dip'],
  ]);
});

test('removing the last set removes its exercise', () => {
  expect(removeSets([[squat], [dip, crunch]], ['squat/0', 'dip/0'])).toEqual([[crunch]]);
});

test('left and right pairs merge into one set each', () => {
  const { sets } = buildEntry('lunge', [{ side: 'L', reps: 9 }, { side: 'R' }, { side: 'L' }, { side: 'R' }]);

  expect(convertSides(sets, false, createId)).toMatchObject([
    { side: 'both', reps: 9 },
    { side: 'both', reps: 10 },
  ]);
});

test('a set for both sides splits into a left and right pair', () => {
  expect(convertSides(squat.sets, true, createId)).toMatchObject([
    { id: 'squat/0', side: 'L' },
    { id: 'new', side: 'R' },
  ]);
});
