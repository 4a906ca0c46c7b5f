import { i18n, type Language } from '@/lib/i18n/i18n';
import { EMPTY_RECORDS } from '@/lib/records/mergeRecords';
import { createTestRuntime } from '@dev/testing/createTestRuntime';
import { buildEntry, logWorkout } from '@dev/testing/workouts';

import type { Muscle } from '../catalog/exerciseCatalog';
import { getExerciseHistory } from '../exerciseHistory';
import { getExercise, listExercises } from '../exercises';
import { buildSearchIndex, searchExercises } from './searchExercises';

function listNames(query: string, muscle: Muscle | null = null, records = EMPTY_RECORDS): string[] {
  const index = buildSearchIndex(listExercises(records), getExerciseHistory(records));
  return searchExercises(index, query, muscle).map(({ name }) => name);
}

afterEach(() => i18n.changeLanguage('en'));

test.each<[Language, string, string]>([
  ['tr', 'ISINMA', 'Isınma'],
  ['tr', 'ısınma', 'Isınma'],
  ['tr', 'isinma', 'Isınma'],
  ['de', 'bankdrucken', 'Bankdrücken'],
  ['de', 'bankdruecken', 'Bankdrücken'],
  ['de', 'bench press', 'Bankdrücken'],
  ['en', 'pullup', 'Pull-Up'],
  ['en', ' press  bench incline', 'Incline Bench Press'],
])('in %s, "%s" finds %s first', async (language, query, expectedName) => {
  await i18n.changeLanguage(language);

  expect(listNames(query)[0]).toBe(expectedName);
});

test('a muscle keeps only the exercises that mainly train it', () => {
  expect(listNames('bench press', 'triceps')).toEqual(['Close-Grip Bench Press']);
});

test('exercises done before come first', async () => {
  const runtime = await createTestRuntime();
  logWorkout(runtime, 'legs', [[buildEntry('squat')]]);

  expect(listNames('', null, runtime.getRecords())[0]).toBe(getExercise(EMPTY_RECORDS, 'squat').name);
});

test('an archived custom exercise leaves the list and keeps its name', async () => {
  const runtime = await createTestRuntime();
  const data = { name: 'Sled', muscles: [], isSided: false, isTimed: false, met: 6, isArchived: true };

  runtime.commit([{ collection: 'exercise', id: 'sled', data }]);

  expect(listNames('sled', null, runtime.getRecords())).toEqual([]);
  expect(getExercise(runtime.getRecords(), 'sled').name).toBe('Sled');
});
