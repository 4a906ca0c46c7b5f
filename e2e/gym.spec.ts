import { expect, test, type Locator, type Page } from '@playwright/test';

import { de } from '@/locales/de';
import { en } from '@/locales/en';
import { tr } from '@/locales/tr';

import { addItem, advanceClock, findText, openApp, openItem, pressButton, restartApp } from './support/app';

const findExercise = (page: Page, id: string) => page.getByTestId(`exercise-${id}`);
const findOption = (page: Page, name: string) =>
  page
    .getByTestId('exercise-picker')
    .getByRole('checkbox')
    .filter({ has: page.getByText(name, { exact: true }) });
const findField = (page: Page, exerciseId: string, name: string) =>
  findExercise(page, exerciseId).getByRole('textbox', { name, exact: true });
const findCheck = (page: Page, exerciseId: string, set: string) =>
  findExercise(page, exerciseId).getByRole('checkbox', { name: new RegExp(`, ${set}$`) });

async function startEmptyWorkout(page: Page, language: 'de' | 'en' | 'tr' = 'en') {
  await openApp(page, { path: '/quick', language });
  await page.getByTestId('start-gym').click();
}

/** Starts the demo template: a superset of bench press and one-arm row, and three more exercises. */
async function startDemoTemplate(page: Page) {
  await openApp(page, { path: '/templates', data: 'demo', now: '2027-01-11T20:00' });
  await pressButton(page, 'Start');
}

async function selectExercises(page: Page, ...names: string[]) {
  await pressButton(page, 'Add exercises');
  for (const name of names) {
    await page.getByRole('textbox', { name: 'Search exercises' }).fill(name);
    await findOption(page, name).click();
  }
}

/** Unlike `fill`, this passes through every prefix of `text`. */
async function retypeText(field: Locator, text: string) {
  await field.clear();
  await field.pressSequentially(text);
}

async function logSet(page: Page, exerciseId: string, set: string, weight: string, reps: string) {
  await findField(page, exerciseId, `Weight in kg, ${set}`).fill(weight);
  await findField(page, exerciseId, `Reps, ${set}`).fill(reps);
  await findCheck(page, exerciseId, set).click();
}

function countRestAlerts(page: Page) {
  return page.evaluate(() => {
    const { notifications } = window.kadran.services;
    const countAlerts = (list: { title: string }[]) =>
      list.filter(({ title }) => title === 'Rest is over').length;
    return {
      scheduled: countAlerts(notifications.listScheduled()),
      presented: countAlerts(notifications.listPresented()),
    };
  });
}

test('a workout is logged, summarised, saved as a template and repeated from a planned item', async ({
  page,
}) => {
  test.slow();
  await startEmptyWorkout(page);
  await selectExercises(page, 'Bench Press', 'One-Arm Dumbbell Row');
  await pressButton(page, 'Add as superset');
  await expect(findText(page, 'SUPERSET A')).toBeVisible();

  await logSet(page, 'bench-press', 'Set 1', '60', '10');
  await logSet(page, 'one-arm-dumbbell-row', 'Set 1 left', '20', '10');
  await expect(page.getByTestId('rest-bar')).toBeHidden();
  await findCheck(page, 'one-arm-dumbbell-row', 'Set 1 right').click();
  await expect(page.getByTestId('rest-bar')).toContainText('Next: Bench Press, Set 2');
  await pressButton(page, 'Rest 15 seconds more');
  await expect(page.getByTestId('rest-time')).toHaveText('1:45');

  await advanceClock(page, 60);
  await pressButton(page, 'Finish');
  await expect(findText(page, '6 sets aren’t ticked off')).toBeVisible();
  await pressButton(page, 'Leave them out');
  await expect(page.getByTestId('workout-totals')).toContainText('1,000 kg');
  await expect(page.getByTestId('muscles-worked')).toContainText('Chest');
  // The mean MET of one bench press (6) and two rows (3.5), for one hour.
  await expect(page.getByTestId('calories')).toHaveText('303 kcal');
  await pressButton(page, 'Add your weight');
  await page.getByRole('textbox').fill('90');
  await pressButton(page, 'Save');
  await expect(page.getByTestId('calories')).toHaveText('390 kcal');

  await pressButton(page, 'Save as template');
  await page.getByRole('textbox', { name: 'Name' }).fill('Upper body');
  await pressButton(page, 'Save new template');
  await restartApp(page);
  await expect(page.getByTestId('agenda')).toContainText('09:00 – 10:00');

  await addItem(page, { title: 'Evening lift', kind: 'Gym' });
  await openItem(page, 'Evening lift');
  await pressButton(page, 'Edit');
  await pressButton(page, new RegExp(`^${en.items.template}`));
  await page.getByRole('radio', { name: 'Upper body' }).click();
  await pressButton(page, 'Save');
  await pressButton(page, 'Start Evening lift');
  await expect(findExercise(page, 'bench-press')).toContainText('60 × 10');
  await expect(findField(page, 'one-arm-dumbbell-row', 'Weight in kg, Set 1 right')).toHaveValue('20');
  await logSet(page, 'bench-press', 'Set 1', '62.5', '10');
  await pressButton(page, 'Finish');
  await pressButton(page, 'Tick off all');
  await expect(page.getByTestId('personal-records')).toContainText('Heaviest weight: 62.5 kg');
  await expect(page.getByTestId('workout-totals')).toContainText('1,025 kg');
});

test('five sets and the rest timer survive an app kill', async ({ page }) => {
  await startDemoTemplate(page);
  for (const index of [0, 1, 2, 4, 5])
    await page.getByTestId('workout').getByRole('checkbox').nth(index).click();
  await advanceClock(page, 0.5);

  await restartApp(page);
  await pressButton(page, /^Open the timer for Push day/);

  await expect(page.getByTestId('workout').getByRole('checkbox', { checked: true })).toHaveCount(5);
  await expect(page.getByTestId('rest-time')).toHaveText('1:00');
});

test('a 90 s rest gives one alert, and Skip cancels the next one', async ({ page }) => {
  await startDemoTemplate(page);
  await findCheck(page, 'overhead-press', 'Set 1').click();
  await expect.poll(() => countRestAlerts(page)).toEqual({ scheduled: 1, presented: 0 });
  await advanceClock(page, 1.5);
  await expect.poll(() => countRestAlerts(page)).toEqual({ scheduled: 0, presented: 1 });
  await expect(page.getByTestId('rest-bar')).toBeHidden();

  await findCheck(page, 'overhead-press', 'Set 2').click();
  await expect.poll(() => countRestAlerts(page)).toMatchObject({ scheduled: 1 });
  await pressButton(page, 'Skip');

  await expect.poll(() => countRestAlerts(page)).toMatchObject({ scheduled: 0 });
});

test('a timed set counts down through an app kill and logs the time held', async ({ page }) => {
  await startDemoTemplate(page);
  await pressButton(page, 'Start timer');
  await advanceClock(page, 1);
  await restartApp(page);
  await pressButton(page, /^Open the timer for Push day/);
  await expect(page.getByTestId('set-timer-time')).toHaveText('0:25');

  await pressButton(page, 'Done');

  await expect(findField(page, 'plank', 'Time, Set 1')).toHaveValue('1:00');
  await expect(page.getByTestId('rest-time')).toHaveText('1:30');
});

test('discarding a new exercise returns to the picker', async ({ page }) => {
  await startEmptyWorkout(page);
  await pressButton(page, 'Add exercises');
  await pressButton(page, 'New exercise');
  await page.getByRole('textbox', { name: 'Name' }).pressSequentially('Sled push');
  await pressButton(page, 'Close');

  await pressButton(page, 'Discard');

  await expect(page.getByRole('textbox', { name: 'Name' })).toBeHidden();
  await expect(page.getByRole('textbox', { name: 'Search exercises' })).toBeVisible();
});

for (const [language, texts, query, name] of [
  ['en', en, 'bankdrucken', 'Bench Press'],
  ['de', de, 'bankdrucken', 'Bankdrücken'],
  ['tr', tr, 'BENCH', 'Bench Press'],
] as const) {
  test(`"65,5" and "65.5" are both 65.5 kg in ${language}`, async ({ page }) => {
    await startEmptyWorkout(page, language);
    await pressButton(page, texts.gym.addExercises);
    await page.getByRole('textbox').fill(query);
    await findOption(page, name).click();
    await pressButton(page, texts.gym.picker.add_one.replace('{{count}}', '1'));

    for (const [index, weight] of ['65,5', '65.5'].entries()) {
      const row = page.getByTestId('set-row').nth(index);
      await retypeText(row.getByRole('textbox').first(), weight);
      await row.getByRole('textbox').last().fill('1');
      await row.getByRole('checkbox').click();
    }

    await expect(page.getByTestId('workout')).toContainText('00:00 · 131 kg');
  });
}

test('an invalid weight is explained, blocks the set and changes no other set', async ({ page }) => {
  await startDemoTemplate(page);
  await retypeText(findField(page, 'overhead-press', 'Weight in kg, Set 1'), '6500');

  await findCheck(page, 'overhead-press', 'Set 1').click();

  await expect(findExercise(page, 'overhead-press').getByRole('alert')).toContainText('up to 1000 kg');
  await expect(findCheck(page, 'overhead-press', 'Set 1')).not.toBeChecked();
  await expect(findField(page, 'overhead-press', 'Weight in kg, Set 2')).toHaveValue('40');
});

test('a set is moved, deleted and restored with Undo', async ({ page }) => {
  await startDemoTemplate(page);
  const press = findExercise(page, 'overhead-press');
  await press.getByRole('button', { name: 'Options, Set 3' }).click();
  await pressButton(page, 'Move up');
  await expect(findField(page, 'overhead-press', 'Reps, Set 2')).toHaveValue('6');

  await press.getByRole('button', { name: 'Options, Set 2' }).click();
  await pressButton(page, 'Delete set');
  await expect(press.getByTestId('set-row')).toHaveCount(2);
  await pressButton(page, 'Undo');

  await expect(findField(page, 'overhead-press', 'Reps, Set 2')).toHaveValue('6');
});

test('an exercise is replaced through the muscle map', async ({ page }) => {
  await startDemoTemplate(page);
  await pressButton(page, 'Options for Overhead Press');
  await pressButton(page, 'Replace exercise');

  await page.locator('#calves').last().click();
  await expect(page.getByTestId('exercise-picker').getByRole('checkbox').first()).toContainText('Calves');
  await findOption(page, 'Seated Calf Raise').click();

  await expect(findExercise(page, 'seated-calf-raise')).toBeVisible();
  await expect(findExercise(page, 'overhead-press')).toBeHidden();
});

test('a custom timed exercise is logged after a workout that was done without a timer', async ({ page }) => {
  await openApp(page);
  await addItem(page, { title: 'Sled day', kind: 'Gym' });
  await openItem(page, 'Sled day');
  await pressButton(page, 'Done');
  await openItem(page, 'Sled day');
  await pressButton(page, en.items.openSummary);
  await expect(findText(page, /^This workout wasn’t timed/)).toBeVisible();

  await pressButton(page, 'Log sets');
  await pressButton(page, 'Add exercises');
  await page.getByRole('textbox').fill('Sled push');
  await pressButton(page, 'New exercise');
  await page.getByRole('checkbox', { name: 'Glutes', exact: true }).click();
  await page.getByRole('switch', { name: 'Time instead of reps' }).click();
  await pressButton(page, 'Save');
  await pressButton(page, 'Add 1 exercise');
  await page.getByRole('textbox', { name: 'Time, Set 1' }).fill('75');
  await page.getByRole('checkbox', { name: 'Done, Set 1' }).click();
  await pressButton(page, 'Back');

  await expect(page.getByTestId('workout-summary')).toContainText('Sled pushSet 11:15');
  await expect(page.getByTestId('muscles-worked')).toContainText('Glutes');
});

test('a template is created, renamed, planned and deleted', async ({ page }) => {
  await openApp(page, { path: '/templates' });
  await pressButton(page, 'New template');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText(['Enter a name.', 'Add at least one exercise.']);
  await page.getByRole('textbox', { name: 'Name' }).fill('Legs');
  await selectExercises(page, 'Leg Press');
  await pressButton(page, 'Add 1 exercise');
  await pressButton(page, 'Add set');
  await pressButton(page, 'Save');

  await pressButton(page, /^Legs 4 sets/);
  await page.getByRole('textbox', { name: 'Name' }).fill('Leg day');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Save');
  await pressButton(page, 'Plan');
  await expect(page.getByRole('button', { name: `${en.items.template} Leg day` })).toBeVisible();
  await pressButton(page, 'Cancel');

  await pressButton(page, /^Leg day/);
  await pressButton(page, 'Delete template');
  await expect(findText(page, 'No templates yet')).toBeVisible();
});
