import { expect, test, type Page } from '@playwright/test';

import { addItem, findText, openApp, pressButton } from './support/app';

async function typeQuickText(page: Page, text: string): Promise<void> {
  await pressButton(page, 'Quick add');
  await page.getByRole('textbox').fill(text);
}

test('acceptance 6: with events 9–12 and 13–17, "report 60 min" is proposed at 12:00', async ({ page }) => {
  await openApp(page);
  await addItem(page, { title: 'Morning', time: '09:00', length: 180 });
  await addItem(page, { title: 'Afternoon', time: '13:00', length: 240 });

  await typeQuickText(page, 'report 60 min');

  await expect(page.getByTestId('proposal')).toContainText('12:00 – 13:00');
  await expect(page.getByRole('radio', { name: '12:00' })).toBeChecked();
});

test('a typed item is saved in two taps from the wheel', async ({ page }) => {
  await openApp(page);

  await pressButton(page, 'Quick add');
  await expect(page.getByRole('textbox')).toBeFocused();
  await page.keyboard.type('dentist 45 min');
  await pressButton(page, 'Add');

  await expect(page.getByTestId('agenda')).toContainText('dentist09:00 – 09:45');
});

test('a chosen alternative is saved', async ({ page }) => {
  await openApp(page);
  await typeQuickText(page, 'dentist 45 min');

  await page.getByRole('radio', { name: '11:00' }).click();
  await pressButton(page, 'Add');

  await expect(page.getByTestId('agenda')).toContainText('11:00 – 11:45');
});

test('late at night the wheel opens on the next day, where the item went', async ({ page }) => {
  await openApp(page, { now: '2027-01-11T23:30' });
  await typeQuickText(page, 'dentist 45 min');
  await expect(findText(page, 'No gap is long enough on Mon 11 Jan.')).toBeVisible();

  await pressButton(page, 'Add');

  await expect(page.getByTestId('agenda')).toContainText('07:00 – 07:45');
});

test('the text can become a to-do', async ({ page }) => {
  await openApp(page);
  await typeQuickText(page, 'buy milk');

  await page.getByRole('radio', { name: 'To-do' }).click();
  await pressButton(page, 'Add');

  await expect(page.getByTestId('todo-strip')).toContainText('buy milk');
});

test('Edit opens the form with the proposal', async ({ page }) => {
  await openApp(page);
  await typeQuickText(page, 'yoga & tea 100% every mon and thu 6pm 1h');

  await pressButton(page, 'Edit');
  await expect(page.getByRole('button', { name: /^Repeat/ })).toContainText('Mon, Thu');
  await pressButton(page, 'Save');

  await expect(page.getByTestId('agenda')).toContainText('yoga & tea 100%18:00 – 19:00');
});

test('text without a title is refused with a message', async ({ page }) => {
  await openApp(page);
  await typeQuickText(page, 'tomorrow 45 min');

  await pressButton(page, 'Add');

  await expect(page.getByRole('alert')).toHaveText('Enter a title.');
});

test('closing with typed text asks first', async ({ page }) => {
  await openApp(page);
  await typeQuickText(page, 'dentist');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Keep editing');

  await expect(page.getByRole('textbox')).toHaveValue('dentist');
});

test('an unplanned activity starts in two taps from the wheel', async ({ page }) => {
  await openApp(page);

  await pressButton(page, 'Quick add');
  await page.getByTestId('start-general').click();

  await expect(page.getByRole('button', { name: 'Pause', exact: true })).toBeVisible();
});

test('a completed title brings its kind, project and learned length', async ({ page }) => {
  await openApp(page, { data: 'demo' });
  await typeQuickText(page, 'tomorrow morn');

  await pressButton(page, 'Use “Morning run”');

  await expect(page.getByTestId('proposal')).toContainText(
    /Morning run.*Running · Half marathon plan.*Usually takes/,
  );
});

test('the item form completes a title with its kind and project', async ({ page }) => {
  await openApp(page, { data: 'demo', path: '/item/new' });
  await page.getByRole('textbox', { name: 'Title' }).fill('morn');

  await pressButton(page, 'Use “Morning run”');

  await expect(page.getByRole('radio', { name: 'Running' })).toBeChecked();
  await expect(page.getByRole('button', { name: /^Project/ })).toContainText('Half marathon plan');
});

test('a slot that overlaps an imported meeting is proposed with a note that names it', async ({ page }) => {
  await openApp(page, { data: 'demo' });

  await typeQuickText(page, 'report tomorrow 3h');

  await expect(page.getByTestId('proposal')).toContainText(
    /17:00 – 20:00.*At the same time in your calendar:.*Choir practice/,
  );
});
