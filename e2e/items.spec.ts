import { expect, test } from '@playwright/test';

import { addItem, advanceClock, findText, openApp, openItem, pickDateTime, pressButton } from './support/app';
import { expectArcs } from './support/wheel';

test('swiping up on the strip shows the next to-do', async ({ page }) => {
  await openApp(page);
  await addItem(page, { title: 'Buy milk', isTodo: true });
  await addItem(page, { title: 'Send invoice', isTodo: true });
  const strip = page.getByTestId('todo-strip');
  const box = (await strip.getByText('Buy milk').boundingBox())!;

  await page.mouse.move(box.x + 40, box.y + 20);
  await page.mouse.down();
  await page.mouse.move(box.x + 40, box.y - 30, { steps: 8 });
  await page.mouse.up();

  await expect(strip).toContainText('Send invoice2 of 2');
});

test('tapping the strip checks the to-do off, and Undo brings it back', async ({ page }) => {
  await openApp(page);
  await addItem(page, { title: 'Buy milk', isTodo: true });

  await page.getByTestId('todo-strip').getByText('Buy milk').click();
  await expect(findText(page, 'Today · 1 of 1 done')).toBeVisible();

  await pressButton(page, 'Undo');
  await expect(page.getByTestId('todo-strip')).toContainText('Buy milk');
});

test('an unfinished to-do carries over to the next day', async ({ page }) => {
  await openApp(page);
  await addItem(page, { title: 'Buy milk', isTodo: true });

  await advanceClock(page, 16 * 60);

  await expect(page.getByTestId('agenda')).toContainText('Buy milkFrom yesterday');
});

test('editing this and following leaves the earlier occurrences', async ({ page }) => {
  await openApp(page);
  await addItem(page, { title: 'Walk', time: '12:00', length: 30, repeat: 'Daily' });
  await page.getByTestId('tab-month').click();
  await page.getByTestId('day-2027-01-13').click();

  await openItem(page, 'Walk');
  await pressButton(page, 'Edit');
  await pickDateTime(page, 'Start time', '15:00');
  await pressButton(page, 'Save');
  await pressButton(page, /^This and following/);

  await expectArcs(page, ['15:00-15:30']);
  await page.getByTestId('tab-index').click();
  await expectArcs(page, ['12:00-12:30']);
});

test('one occurrence can be moved past the last day of its series', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Add item');
  await page.getByRole('textbox', { name: 'Title' }).fill('Walk');
  await pressButton(page, /^Repeat/);
  await page.getByRole('radio', { name: 'Daily' }).click();
  await page.getByRole('switch', { name: 'End the repeat' }).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');

  await openItem(page, 'Walk');
  await pressButton(page, 'Edit');
  await pickDateTime(page, 'Date', '2027-03-01');
  await pressButton(page, 'Save');
  await pressButton(page, /^This one/);

  await expect(findText(page, 'Nothing planned — tap +')).toBeVisible();
});

test('Undo reverts an edit of a series', async ({ page }) => {
  await openApp(page);
  await addItem(page, { title: 'Walk', time: '12:00', length: 30, repeat: 'Daily' });
  await openItem(page, 'Walk');
  await pressButton(page, 'Edit');
  await pickDateTime(page, 'Start time', '15:00');
  await pressButton(page, 'Save');
  await pressButton(page, /^All/);
  await expectArcs(page, ['15:00-15:30']);

  await pressButton(page, 'Undo');

  await expectArcs(page, ['12:00-12:30']);
});

test('deleting a series says how many finished entries it removes', async ({ page }) => {
  await openApp(page, { data: 'demo', now: '2027-01-11T14:40', path: '/item/demo-gym_2027-01-11' });

  await pressButton(page, /Delete$/);

  await expect(findText(page, 'Removes 6 finished entries with their times and logs.')).toBeVisible();
});

test('leaving a changed form asks before discarding it', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Add item');
  await page.getByRole('textbox', { name: 'Title' }).fill('Half typed');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Keep editing');
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Half typed');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Discard');
  await expect(findText(page, 'Nothing planned — tap +')).toBeVisible();
});
