import type { Page } from '@playwright/test';

import { pressButton } from '../support/app';
import { defineScreen } from '../support/screenshots';

const fillField = (page: Page, text: string) => page.getByRole('textbox').first().fill(text);

defineScreen('quick-empty', { path: '/quick' });
defineScreen('quick-slot', {
  path: '/quick',
  prepare: (page, texts) => fillField(page, texts.quickText.examples.length),
});
defineScreen('quick-repeat', {
  path: '/quick',
  prepare: (page, texts) => fillField(page, texts.quickText.examples.repeat),
});
defineScreen('quick-suggestions', { path: '/quick', prepare: (page) => fillField(page, '18:30 r') });
defineScreen('quick-error', {
  path: '/quick',
  async prepare(page, texts) {
    await fillField(page, '30h');
    await pressButton(page, texts.quickText.add);
  },
});
defineScreen('item-form-suggestions', { path: '/item/new', prepare: (page) => fillField(page, 'r') });

defineScreen('replan', {
  now: '2027-01-11T06:30',
  path: '/replan',
  // Nothing is started, so by 10:45 the run is missed and two events are overdue.
  prepare: (page) => page.evaluate(() => window.kadran.services.clock.advanceBy(255 * 60_000)),
  height: 1060,
});
defineScreen('replan-empty', { data: 'empty', path: '/replan' });

defineScreen('overview', { now: '2027-01-11T06:30', path: '/overview' });
defineScreen('overview-empty', { data: 'empty', now: '2027-01-11T06:30', path: '/overview' });

for (const stepIndex of [0, 1, 2]) {
  defineScreen(`welcome-${stepIndex + 1}`, {
    data: 'new',
    async prepare(page, texts) {
      await page.getByTestId('welcome').waitFor();
      for (let index = 0; index < stepIndex; index += 1) await pressButton(page, texts.welcome.next);
    },
  });
}

defineScreen('search-idle', { path: '/search' });
defineScreen('search-results', { path: '/search', prepare: (page) => fillField(page, 'a') });
defineScreen('search-empty', { path: '/search', prepare: (page) => fillField(page, 'xylophon') });
