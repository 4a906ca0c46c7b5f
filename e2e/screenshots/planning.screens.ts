import type { Page } from '@playwright/test';

import { TRACK_BAND } from '@/features/wheel/geometry';
import type { Translations } from '@/locales/en';

import { pressButton } from '../support/app';
import { defineScreen } from '../support/screenshots';
import { tapTime, turnWheel } from '../support/wheel';

const OVERLAPPING_TITLES = ['Workshop', 'Team call', 'Interview', 'Delivery', 'Lunch'];

/** Adds five one-hour events at 12:00 through Quick Text. */
async function addOverlappingEvents(page: Page, texts: Translations) {
  for (const title of OVERLAPPING_TITLES) {
    await pressButton(page, texts.wheel.quickAdd);
    await page.getByRole('textbox').fill(`${title} 12:00-13:00`);
    await page.keyboard.press('Enter');
    await page.getByTestId('quick-text').waitFor({ state: 'detached' });
  }
}

defineScreen('wheel');
defineScreen('wheel-empty', { data: 'empty', now: '2027-01-11T09:30' });
defineScreen('wheel-scrubbed', { prepare: (page) => turnWheel(page, 4 * 60) });
defineScreen('wheel-crowded', { data: 'empty', now: '2027-01-11T09:30', prepare: addOverlappingEvents });
defineScreen('wheel-overflow', {
  data: 'empty',
  now: '2027-01-11T09:30',
  async prepare(page, texts) {
    await addOverlappingEvents(page, texts);
    await tapTime(page, '12:30', TRACK_BAND.outerRadius);
  },
});
defineScreen('month', { path: '/month' });
defineScreen('item-new', { path: '/item/new' });
defineScreen('item-repeat', {
  path: '/item/demo-gym_2027-01-11/edit',
  prepare: (page, texts) => pressButton(page, new RegExp(`^${texts.items.repeat}`)),
});
defineScreen('item-errors', {
  path: '/item/new?durationMin=0',
  prepare: (page, texts) => pressButton(page, texts.common.save),
});
defineScreen('item-edit-scope', {
  path: '/item/demo-gym_2027-01-11/edit',
  async prepare(page, texts) {
    await page.getByRole('textbox', { name: texts.items.title }).fill('Push');
    await pressButton(page, texts.common.save);
  },
});
defineScreen('item-delete-scope', {
  path: '/item/demo-gym_2027-01-11',
  prepare: (page, texts) => pressButton(page, new RegExp(`${texts.common.delete}$`)),
});
defineScreen('item-detail', { path: '/item/demo-gym_2027-01-11' });
defineScreen('item-done', { path: '/item/demo-call' });
defineScreen('item-times', { path: '/item/demo-call/times' });
defineScreen('stopwatch', { path: '/session/demo-call', now: '2027-01-11T10:52' });
