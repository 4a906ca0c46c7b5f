import { expect, test, type Page } from '@playwright/test';

import { de } from '@/locales/de';
import { en, type Translations } from '@/locales/en';
import { tr } from '@/locales/tr';

import { createEmail, openAccount, openWheel, signIn } from './support/account';
import { addItem, advanceClock, findText, openApp, openItem, pressButton, returnAfter } from './support/app';

const SCENARIOS = [
  {
    language: 'en',
    texts: en,
    titles: { quick: 'Haircut', series: 'Report', todo: 'Buy milk', gym: 'Workout', edited: 'Slides' },
  },
  {
    language: 'de',
    texts: de,
    titles: { quick: 'Friseur', series: 'Bericht', todo: 'Milch kaufen', gym: 'Sport', edited: 'Folien' },
  },
  {
    language: 'tr',
    texts: tr,
    titles: { quick: 'Kuaför', series: 'Rapor', todo: 'Süt al', gym: 'İdman', edited: 'Sunum' },
  },
] as const;

type Scenario = (typeof SCENARIOS)[number];

/** Replaces each {{name}} in `template` with `values[name]`. */
function interpolateText(template: string, values: Record<string, string | number>): string {
  return template.replace(/{{(\w+)}}/g, (_, name: string) => String(values[name]));
}

/** Returns to the app at `localDateTime` on a later day, which opens the overview. */
async function openOverviewAt(page: Page, localDateTime: string): Promise<void> {
  const minutes = await page.evaluate(
    (value) => (new Date(value).getTime() - window.kadran.services.clock.getNow()) / 60_000,
    localDateTime,
  );
  await returnAfter(page, minutes);
  await expect(page.getByTestId('overview')).toBeVisible();
}

async function openWheelAt(page: Page, localDateTime: string, buttonLabel: string): Promise<void> {
  await openOverviewAt(page, localDateTime);
  await pressButton(page, buttonLabel);
}

async function completeWelcome(page: Page, { welcome, wheel }: Translations): Promise<void> {
  await expect(findText(page, welcome.steps.wheel.title)).toBeVisible();
  await pressButton(page, welcome.next);
  await pressButton(page, welcome.next);
  await pressButton(page, welcome.finish);
  await expect(findText(page, wheel.emptyTitle)).toBeVisible();
}

async function planWeek(page: Page, { texts, titles }: Scenario): Promise<void> {
  const repeat = texts.items.repeats.weekdays;
  const kind = texts.common.kinds.gym;
  await addItem(page, { title: titles.series, time: '10:00', length: 60, repeat }, texts);
  await addItem(page, { title: titles.todo, isTodo: true }, texts);
  await expect(page.getByTestId('todo-strip')).toContainText(titles.todo);
  await addItem(page, { title: titles.gym, date: '2027-01-13', time: '18:00', length: 60, kind }, texts);

  await pressButton(page, texts.wheel.quickAdd);
  await page.getByRole('textbox').fill(texts.quickText.examples.time);
  await expect(page.getByTestId('proposal')).toContainText('15:00 – 15:30');
  await pressButton(page, texts.quickText.add);
  await expect(page.getByTestId('agenda')).toContainText(titles.quick);
}

async function reviewOverview(page: Page, { texts, titles }: Scenario): Promise<void> {
  await openOverviewAt(page, '2027-01-12T09:00');
  for (const text of [titles.series, titles.quick, titles.todo, texts.items.fromYesterday])
    await expect(page.getByTestId('overview')).toContainText(text);
  await pressButton(page, texts.overview.start);
}

async function shiftDay(page: Page, { texts, titles }: Scenario): Promise<void> {
  await advanceClock(page, 80);
  await page.getByTestId('replan-card').getByRole('button').click();
  await expect(page.getByTestId('replan')).toContainText('10:00 → 10:20');
  await pressButton(page, interpolateText(texts.replan.apply_other, { count: 2 }));
  await expect(page.getByTestId('agenda')).toContainText(`${titles.quick}15:20 – 15:50`);
}

async function runStopwatch(page: Page, { texts, titles }: Scenario): Promise<void> {
  await openItem(page, titles.series);
  await pressButton(page, texts.timers.startNow);
  await advanceClock(page, 50);
  await expect(page.getByTestId('elapsed-time')).toHaveText('50:00');
  await pressButton(page, texts.common.done);
  await expect(page.getByTestId('agenda')).toContainText('10:20 – 11:10');
}

async function logWorkout(page: Page, { texts, titles }: Scenario): Promise<void> {
  await openItem(page, titles.gym);
  await pressButton(page, texts.timers.startNow);
  await pressButton(page, texts.gym.addExercises);
  await page.getByRole('textbox', { name: texts.gym.picker.search }).fill('bench press');
  await page.getByTestId('exercise-picker').getByRole('checkbox').first().click();
  await pressButton(page, interpolateText(texts.gym.picker.add_one, { count: 1 }));

  const firstSet = page.getByTestId('set-row').first();
  await firstSet.getByRole('textbox').first().fill('40');
  await firstSet.getByRole('textbox').last().fill('10');
  await firstSet.getByRole('checkbox').click();
  await expect(page.getByTestId('rest-bar')).toBeVisible();
  await advanceClock(page, 45);
  await pressButton(page, texts.gym.finish);
  await pressButton(page, texts.gym.pending.omit);
  await expect(page.getByTestId('workout-totals')).toContainText('400 kg');
  await pressButton(page, texts.common.back);
  await expect(page.getByTestId('agenda')).toContainText('18:00 – 18:45');
}

async function editOffline(page: Page, { texts, titles }: Scenario): Promise<void> {
  await page.context().setOffline(true);
  await openItem(page, titles.series);
  await pressButton(page, texts.common.edit);
  await page.getByRole('textbox', { name: texts.items.title }).fill(titles.edited);
  await pressButton(page, texts.common.save);
  await pressButton(page, texts.items.scopes.this);
  await expect(page.getByTestId('agenda')).toContainText(titles.edited);

  await page.getByTestId('tab-settings').click();
  await expect(page.getByTestId('account-row')).toContainText(texts.account.status.offline);
  await page.context().setOffline(false);
  await expect(page.getByTestId('account-row')).toContainText(texts.account.status.synced);
  await page.getByTestId('tab-index').click();
}

async function expectWeekStats(page: Page, { common, stats }: Translations): Promise<void> {
  await page.getByTestId('tab-stats').click();
  await expect(page.getByTestId('activity-gym')).toContainText(
    interpolateText(stats.values.workouts_one, { value: 1 }),
  );
  const actualDuration = interpolateText(common.hoursMinutesShort, { hours: 1, minutes: 35 });
  await expect(findText(page, `${stats.actual} ${actualDuration}`)).toBeVisible();
}

for (const scenario of SCENARIOS) {
  const { language, texts, titles } = scenario;

  test(`a new user plans, tracks and syncs a week in ${language}`, async ({ page, browser }) => {
    test.slow();
    const email = createEmail();

    await test.step('Monday: welcome and planning', async () => {
      await openApp(page, { data: 'new', language });
      await completeWelcome(page, texts);
      await planWeek(page, scenario);
    });

    await test.step('Tuesday: overview, replanning and stopwatch', async () => {
      await reviewOverview(page, scenario);
      await shiftDay(page, scenario);
      await runStopwatch(page, scenario);
    });

    await test.step('Wednesday: workout', async () => {
      await openWheelAt(page, '2027-01-13T18:00', texts.common.openToday);
      await logWorkout(page, scenario);
    });

    await test.step('Thursday: sign-in', async () => {
      await openWheelAt(page, '2027-01-14T09:00', texts.overview.start);
      await openAccount(page);
      await signIn(page, email, texts);
      await openWheel(page, texts);
    });

    await test.step('Friday: offline edit', async () => {
      await openWheelAt(page, '2027-01-15T09:00', texts.overview.start);
      await editOffline(page, scenario);
    });

    await test.step('Friday: second device', async () => {
      const secondPage = await (await browser.newContext()).newPage();
      await openApp(secondPage, { data: 'new', now: '2027-01-15T09:00', language });
      await pressButton(secondPage, texts.welcome.signIn);
      await signIn(secondPage, email, texts);
      await openWheel(secondPage, texts);
      await expect(secondPage.getByTestId('agenda')).toContainText(titles.edited);
      await expectWeekStats(secondPage, texts);
      await secondPage.context().close();
    });

    await test.step('Sunday: Stats', async () => {
      await openWheelAt(page, '2027-01-17T19:00', texts.common.openToday);
      await expectWeekStats(page, texts);
    });
  });
}
