import { expect, test, type Page } from '@playwright/test';

import { addItem, findText, openApp, pressButton, restartApp } from './support/app';
import { expectArcs, getCursorMinute, holdTime, measureArcs, tapTime, turnWheel } from './support/wheel';

test('acceptance 1: an event at 10:00 for 30 min appears as an arc from 10:00 to 10:30', async ({ page }) => {
  await openApp(page);
  await expect(findText(page, 'Nothing planned — tap +')).toBeVisible();

  await addItem(page, { title: 'Call', time: '10:00', length: 30 });

  await expectArcs(page, ['10:00-10:30']);
});

test('acceptance 2: overlapping events are shown in separate rings', async ({ page }) => {
  await openApp(page);

  await addItem(page, { title: 'Workshop', time: '09:00', length: 60 });
  await addItem(page, { title: 'Call', time: '09:15', length: 30 });

  await expectArcs(page, ['09:00-10:00', '09:15-09:45']);
  const [outerArc, innerArc] = await measureArcs(page);
  expect(innerArc!.outerRadius).toBeLessThan(outerArc!.innerRadius);
});

test('acceptance 7: a weekdays repeat created on a Friday skips Saturday and is back on Monday', async ({
  page,
}) => {
  await openApp(page, { now: '2027-01-15T08:00' });
  await addItem(page, { title: 'Stand-up', time: '09:00', length: 30, repeat: 'Weekdays' });

  await page.getByTestId('tab-month').click();
  await page.getByTestId('day-2027-01-16').click();
  await expect(findText(page, 'Nothing planned — tap +')).toBeVisible();

  await page.getByTestId('tab-month').click();
  await page.getByTestId('day-2027-01-18').click();
  await expectArcs(page, ['09:00-09:30']);
});

test('acceptance 12: tapping the 14th in Month opens the wheel for the 14th', async ({ page }) => {
  await openApp(page);
  await addItem(page, { title: 'Dentist', date: '2027-01-14', time: '15:00', length: 45 });
  await page.getByTestId('tab-index').click();

  await pressButton(page, /Mon,? 11 Jan/);
  await expect(page.getByTestId('day-2027-01-14').getByTestId('month-dot')).toHaveCount(1);
  await page.getByTestId('day-2027-01-14').click();

  await expect(findText(page, /^Thu,? 14 Jan$/)).toBeVisible();
  await expectArcs(page, ['15:00-15:45']);
});

test('the plan is there after a restart', async ({ page }) => {
  await openApp(page);
  await addItem(page, { title: 'Call', time: '10:00', length: 30 });

  await restartApp(page);

  await expectArcs(page, ['10:00-10:30']);
});

test('dragging scrubs to an item, and Back to now returns', async ({ page }) => {
  await openApp(page);
  await addItem(page, { title: 'Lunch', time: '12:00', length: 120 });
  await expect(page.getByTestId('wheel-center')).toContainText('FREE UNTIL12:00');

  await turnWheel(page, 4 * 60);
  await expect(page.getByTestId('wheel-center')).toContainText('PLANNEDLunch');
  await expect(page.getByTestId('now-needle')).toBeAttached();

  await pressButton(page, 'Back to now');
  await expect(page.getByTestId('cursor-time')).toHaveText('09:00');
});

test('turning past midnight moves to the next day', async ({ page }) => {
  await openApp(page, { now: '2027-01-11T22:00' });

  await turnWheel(page, 4 * 60);

  await expect(findText(page, /^Tue,? 12 Jan$/)).toBeVisible();
});

test('the dial ticks once for each hour it passes', async ({ page }) => {
  await openApp(page, { now: '2027-01-11T09:30' });

  await turnWheel(page, 3 * 60);

  expect(await page.evaluate(() => window.kadran.services.haptics.playedEffects)).toEqual([
    'tick',
    'tick',
    'tick',
  ]);
});

/** Flicks the dial counter-clockwise. */
async function flickWheel(page: Page) {
  const box = (await page.getByTestId('wheel').boundingBox())!;
  const session = await page.context().newCDPSession(page);
  // Explicit timestamps give the flick the same speed on any machine. Its 60 px turn the dial by under 2 hours.
  const startSeconds = Date.now() / 1000;
  const sendMouseEvent = (type: 'mousePressed' | 'mouseMoved' | 'mouseReleased', step: number) =>
    session.send('Input.dispatchMouseEvent', {
      type,
      button: 'left',
      clickCount: 1,
      x: box.x + box.width / 2 + 30 - step * 10,
      y: box.y + 60,
      timestamp: startSeconds + step * 0.016,
    });

  await sendMouseEvent('mousePressed', 0);
  for (const step of [1, 2, 3, 4, 5, 6]) await sendMouseEvent('mouseMoved', step);
  await sendMouseEvent('mouseReleased', 6);
}

test('the dial coasts after a flick', async ({ page }) => {
  await openApp(page);

  await flickWheel(page);

  await expect.poll(() => getCursorMinute(page)).toBeGreaterThan(12 * 60);
});

test("a drag from a corner of the wheel's square does not turn the dial", async ({ page }) => {
  await openApp(page);
  const box = (await page.getByTestId('wheel').boundingBox())!;

  await page.mouse.move(box.x + 10, box.y + 10);
  await page.mouse.down();
  await page.mouse.move(box.x + 10, box.y + 150, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByTestId('cursor-time')).toHaveText('09:00');
});

test('tapping an arc opens its detail', async ({ page }) => {
  await openApp(page);
  await addItem(page, { title: 'Pills', time: '14:00', length: 1 });

  await tapTime(page, '14:25');

  await expect(page.getByTestId('item-detail')).toContainText('Pills');
});

test('a long press opens the form at the pressed time', async ({ page }) => {
  await openApp(page);

  await holdTime(page, '15:00');

  await expect(page.getByRole('button', { name: 'Start time, 15:00' })).toBeVisible();
});

test('holding an arc and dragging moves it, and Undo puts it back', async ({ page }) => {
  await openApp(page);
  await addItem(page, { title: 'Lunch', time: '12:00', length: 60 });

  await holdTime(page, '12:20', '13:45');
  await expectArcs(page, ['13:25-14:25']);

  await pressButton(page, 'Undo');
  await expectArcs(page, ['12:00-13:00']);
});

test("holding an arc's end and dragging resizes it", async ({ page }) => {
  await openApp(page);
  await addItem(page, { title: 'Lunch', time: '12:00', length: 60 });

  await holdTime(page, '12:55', '13:35');

  await expectArcs(page, ['12:00-13:40']);
});

test('a fourth overlapping item is reached through the +1 marker', async ({ page }) => {
  await openApp(page);
  for (const title of ['A', 'B', 'C', 'D']) await addItem(page, { title, time: '12:00', length: 60 });
  await expect(findText(page, '+1')).toBeVisible();

  await tapTime(page, '12:30', 139);

  await expect(page.getByRole('dialog')).toContainText(/A.*B.*C.*D/);
});
