import type { Page } from '@playwright/test';

import { ACTIVITY_KINDS } from '@/constants/activityKinds';
import type { Translations } from '@/locales/en';

import { advanceClock, pressButton } from '../support/app';
import { defineScreen } from '../support/screenshots';

/** Adds a general item through the form, and tracks it for 25 minutes. */
async function trackOneItem(page: Page, texts: Translations): Promise<void> {
  await pressButton(page, texts.items.add);
  await page.getByRole('textbox', { name: texts.items.title }).fill('Yoga');
  await pressButton(page, texts.common.save);
  await pressButton(page, texts.timers.startFor.replace('{{title}}', 'Yoga'));
  await advanceClock(page, 25);
  await pressButton(page, texts.common.done);
}

function openWithOneEntry(path: string, testId: string) {
  return async (page: Page, texts: Translations) => {
    await trackOneItem(page, texts);
    await page.evaluate(() => window.kadran.database.flush());
    await page.goto(path);
    await page.getByTestId(testId).waitFor();
  };
}

function selectUnit(unit: keyof Translations['stats']['units']) {
  return (page: Page, texts: Translations) =>
    page.getByRole('radio', { name: texts.stats.units[unit] }).click();
}

defineScreen('stats', { path: '/stats', height: 1500 });
defineScreen('stats-empty', { path: '/stats', data: 'empty', height: 1200 });
defineScreen('stats-one-entry', { data: 'empty', prepare: openWithOneEntry('/stats', 'comparison-card') });
defineScreen('stats-years', { path: '/stats', data: 'years', height: 1300, prepare: selectUnit('month') });

defineScreen('review', { path: '/review/2027-01-11', height: 1000 });
defineScreen('review-empty', { path: '/review/2027-01-11', data: 'empty' });

for (const kind of ACTIVITY_KINDS)
  defineScreen(`activity-${kind}`, { path: `/activity/${kind}`, height: 1400 });
defineScreen('activity-muscles', { path: '/activity/gym', now: '2027-01-11T20:00', height: 1000 });
defineScreen('activity-empty', { path: '/activity/run', data: 'empty' });
defineScreen('activity-one-entry', {
  data: 'empty',
  prepare: openWithOneEntry('/activity/general', 'trend-card'),
});
defineScreen('activity-years', { path: '/activity/run', data: 'years', prepare: selectUnit('all') });
defineScreen('activity-exercise', {
  path: '/activity/gym',
  prepare: (page) => page.getByTestId('exercise-progress').getByRole('button').first().click(),
});

defineScreen('project', { path: '/project/demo-project' });
defineScreen('project-empty', {
  path: '/stats',
  data: 'empty',
  async prepare(page, texts) {
    await pressButton(page, new RegExp(`^${texts.projects.new}`));
    await page.getByRole('textbox', { name: texts.projects.name, exact: true }).fill('Thesis');
    await pressButton(page, texts.common.save);
    await pressButton(page, /^Thesis/);
  },
});
defineScreen('project-missing', { path: '/project/deleted' });
defineScreen('project-edit', { path: '/project/demo-project/edit' });
defineScreen('project-errors', {
  path: '/project/new',
  async prepare(page, texts) {
    await page.getByRole('textbox', { name: texts.projects.target }).fill('0');
    await pressButton(page, texts.common.save);
  },
});

defineScreen('badges', { path: '/badges', height: 1500 });
defineScreen('badges-years', { path: '/badges', data: 'years', height: 1500 });
defineScreen('badge-celebration', { data: 'empty', prepare: trackOneItem });
