import { BUILT_IN_EXERCISES, EQUIPMENT_TYPES, findBuiltInExercise, MUSCLES } from './exerciseCatalog';

function findDuplicates(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

test('the catalog has at least 110 exercises', () => {
  expect(BUILT_IN_EXERCISES.length).toBeGreaterThanOrEqual(110);
});

test('ids are unique slugs', () => {
  const ids = BUILT_IN_EXERCISES.map(({ id }) => id);
  expect(findDuplicates(ids)).toEqual([]);
  expect(ids.filter((id) => !/^[a-z]+(-[a-z]+)*$/.test(id))).toEqual([]);
});

test.each(['en', 'de', 'tr'] as const)('each exercise has a distinct name in %s', (language) => {
  const names = BUILT_IN_EXERCISES.map((exercise) => exercise.names[language].trim());
  expect(findDuplicates(['', ...names])).toEqual([]);
});

test('the primary muscles cover exactly the muscle map', () => {
  expect(new Set(BUILT_IN_EXERCISES.flatMap(({ primaryMuscles }) => primaryMuscles))).toEqual(
    new Set(MUSCLES),
  );
});

test('each exercise has a primary muscle and lists known muscles once', () => {
  const invalidExercises = BUILT_IN_EXERCISES.filter(({ primaryMuscles, secondaryMuscles }) => {
    const muscles = [...primaryMuscles, ...secondaryMuscles];
    return (
      primaryMuscles.length === 0 ||
      findDuplicates(muscles).length > 0 ||
      muscles.some((muscle) => !MUSCLES.includes(muscle))
    );
  });
  expect(invalidExercises).toEqual([]);
});

test('the exercises use exactly the known equipment', () => {
  expect(new Set(BUILT_IN_EXERCISES.map(({ equipment }) => equipment))).toEqual(new Set(EQUIPMENT_TYPES));
});

test('an exercise is found by id, with the MET of its category', () => {
  expect(findBuiltInExercise('side-plank')).toMatchObject({ met: 2.8, isSided: true, isTimed: true });
});

test('an unknown id finds nothing', () => {
  expect(findBuiltInExercise('constructor')).toBeUndefined();
});
