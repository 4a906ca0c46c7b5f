import type { Page } from '@playwright/test';

import type { Translations } from '@/locales/en';

import { advanceClock, pressButton } from '../support/app';
import { defineScreen } from '../support/screenshots';

const SUMMARY_PATH = '/session/demo-gym_2027-01-07';
const EVENING = '2027-01-11T20:00';

function findBenchPress(page: Page) {
  return page.getByTestId('exercise-bench-press');
}

async function startTemplate(page: Page, texts: Translations) {
  await pressButton(page, texts.gym.templates.start);
  await findBenchPress(page).waitFor();
}

async function startEmptyWorkout(page: Page) {
  await page.getByTestId('start-gym').click();
  await page.getByTestId('workout').waitFor();
}

async function openPicker(page: Page, texts: Translations) {
  await startTemplate(page, texts);
  await pressButton(page, texts.gym.addExercises);
}

function defineWorkoutScreen(name: string, prepare: (page: Page, texts: Translations) => Promise<unknown>) {
  defineScreen(name, { path: '/templates', now: EVENING, prepare });
}

defineWorkoutScreen('gym-rest', async (page, texts) => {
  await startTemplate(page, texts);
  await advanceClock(page, 6);
  await findBenchPress(page).getByRole('textbox').nth(2).fill('67,5');
  for (const index of [0, 1, 4, 5])
    await page.getByTestId('workout').getByRole('checkbox').nth(index).click();
  await advanceClock(page, 0.3);
  await findBenchPress(page).getByRole('button').first().scrollIntoViewIfNeeded();
});

defineWorkoutScreen('gym-set-timer', async (page, texts) => {
  await startTemplate(page, texts);
  await pressButton(page, texts.gym.timer.start);
  await advanceClock(page, 0.5);
});

defineWorkoutScreen('gym-timed-set', async (page, texts) => {
  await startTemplate(page, texts);
  await page.getByRole('button', { name: texts.gym.details }).scrollIntoViewIfNeeded();
});

defineWorkoutScreen('gym-invalid-weight', async (page, texts) => {
  await startTemplate(page, texts);
  await findBenchPress(page).getByRole('textbox').nth(2).fill('6500');
  await findBenchPress(page).getByRole('checkbox').nth(1).click();
});

defineWorkoutScreen('gym-paused', async (page, texts) => {
  await startTemplate(page, texts);
  await pressButton(page, texts.timers.pause);
});

defineWorkoutScreen('gym-history', async (page, texts) => {
  await startTemplate(page, texts);
  await findBenchPress(page).getByRole('button').nth(0).click();
});

defineWorkoutScreen('gym-exercise-options', async (page, texts) => {
  await startTemplate(page, texts);
  await findBenchPress(page).getByRole('button').nth(1).click();
});

defineWorkoutScreen('gym-set-options', async (page, texts) => {
  await startTemplate(page, texts);
  await page.getByTestId('set-row').nth(1).getByRole('button').first().click();
});

defineWorkoutScreen('gym-pending-sets', async (page, texts) => {
  await startTemplate(page, texts);
  await pressButton(page, texts.gym.finish);
});

defineWorkoutScreen('gym-picker', async (page, texts) => {
  await openPicker(page, texts);
  await page.locator('#quadriceps').first().click();
  for (const index of [0, 1])
    await page.getByTestId('exercise-picker').getByRole('checkbox').nth(index).click();
});

defineWorkoutScreen('gym-picker-empty', async (page, texts) => {
  await openPicker(page, texts);
  await page.getByRole('textbox', { name: texts.gym.picker.search }).fill('Sled push');
});

defineWorkoutScreen('gym-custom-exercise', async (page, texts) => {
  await openPicker(page, texts);
  await pressButton(page, texts.gym.custom.create);
  await pressButton(page, texts.common.save);
});

defineScreen('gym-empty', { path: '/quick', now: EVENING, prepare: startEmptyWorkout });

defineScreen('gym-summary', { path: SUMMARY_PATH, height: 1900 });

defineScreen('gym-summary-empty', {
  path: '/quick',
  now: EVENING,
  async prepare(page, texts) {
    await startEmptyWorkout(page);
    await advanceClock(page, 45);
    await pressButton(page, texts.gym.finish);
  },
});

defineScreen('gym-save-template', {
  path: SUMMARY_PATH,
  prepare: (page, texts) => pressButton(page, texts.gym.templates.saveAs),
});

defineScreen('gym-templates', { path: '/templates' });
defineScreen('gym-templates-empty', { path: '/templates', data: 'empty' });
defineScreen('gym-template-editor', { path: '/templates/demo-template' });
defineScreen('gym-template-errors', {
  path: '/templates/new',
  prepare: (page, texts) => pressButton(page, texts.common.save),
});
