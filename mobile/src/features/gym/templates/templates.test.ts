import { finishOccurrence } from '@/features/timers/timerActions';
import { DAY_MS } from '@/lib/time/localDate';
import { createTestRuntime, type TestRuntime } from '@dev/testing/createTestRuntime';
import { buildEntry, logWorkout, startWorkout } from '@dev/testing/workouts';

import type { SetEntry } from '../workout';
import { createTemplateNameSchema, putTemplate, suggestTemplateName } from './templates';

const FROM_TEMPLATE = { templateId: 'legs' };

let runtime: TestRuntime;

const buildSquats = (set: Partial<SetEntry>) => [[buildEntry('squat', [set])]];
const saveTemplate = (set: Partial<SetEntry>) =>
  runtime.commit([putTemplate('legs', 'Leg day', buildSquats(set))]);
const startTemplate = () => startWorkout(runtime, 'today', [], FROM_TEMPLATE);

beforeEach(async () => {
  runtime = await createTestRuntime();
  saveTemplate({ weightKg: 80 });
  runtime.services.clock.advanceBy(DAY_MS);
});

test('an item with a template starts with its sets pending', () => {
  expect(startTemplate().readSets()).toMatchObject([{ weightKg: 80, reps: 10, completedAt: null }]);
});

test('a template takes the values of its own latest workout', () => {
  logWorkout(runtime, 'heavy', buildSquats({ weightKg: 85 }), FROM_TEMPLATE);
  logWorkout(runtime, 'light', buildSquats({ weightKg: 50 }));

  expect(startTemplate().readSets()).toMatchObject([{ weightKg: 85 }]);
});

test('a template edited after its latest workout keeps the edited values', () => {
  logWorkout(runtime, 'heavy', buildSquats({ weightKg: 85 }), FROM_TEMPLATE);
  saveTemplate({ weightKg: 70 });

  expect(startTemplate().readSets()).toMatchObject([{ weightKg: 70 }]);
});

test('a blank set of a template takes the last values of its exercise', () => {
  logWorkout(runtime, 'light', buildSquats({ weightKg: 50 }));
  saveTemplate({ weightKg: 0, reps: 0 });

  expect(startTemplate().readSets()).toMatchObject([{ weightKg: 50, reps: 10 }]);
});

test('a logged workout keeps its sets when its template is deleted', () => {
  const session = startTemplate();
  session.toggleSets(0);
  runtime.dispatch(finishOccurrence('today'));

  runtime.commit([{ collection: 'template', id: 'legs', data: null }]);

  expect(session.readSets()).toMatchObject([{ weightKg: 80 }]);
});

test('removing every exercise does not bring the template back', () => {
  const session = startTemplate();

  session.saveWorkout([]);

  expect(session.readSets()).toEqual([]);
});

test.each([
  ['  ', 'Enter a name.'],
  ['LEG  DAY ', 'A template with this name already exists.'],
  ['x'.repeat(121), 'Use at most 120 characters.'],
])('the name "%s" is refused', (name, expectedMessage) => {
  const { error } = createTemplateNameSchema(runtime.getRecords(), 'other').safeParse(name);

  expect(error?.issues[0]?.message).toBe(expectedMessage);
});

test.each([
  ['Push', 'Push'],
  ['LEG DAY', 'LEG DAY 2'],
])('the name suggested for "%s" is "%s"', (name, expectedName) => {
  expect(suggestTemplateName(runtime.getRecords(), name)).toBe(expectedName);
});
