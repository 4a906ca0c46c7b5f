import { advanceClock, pressButton } from '../support/app';
import { answerLocationDialog, changeDeviceId, disableLocation, replayTrace } from '../support/location';
import { defineScreen } from '../support/screenshots';

const RUN = { path: '/session/demo-run_2027-01-11' };
const PLANNED_RUN = { ...RUN, now: '2027-01-11T06:55' };
const FOCUS = { path: '/session/demo-report_2027-01-11' };
const READING = { path: '/session/demo-read_2027-01-11', now: '2027-01-11T21:24' };

defineScreen('run-searching', {
  ...PLANNED_RUN,
  prepare: (page, { timers }) => pressButton(page, timers.startNow),
});
defineScreen('run-live', {
  ...PLANNED_RUN,
  async prepare(page, { timers }) {
    await pressButton(page, timers.startNow);
    await replayTrace(page, 710);
  },
});
defineScreen('ride-paused-with-map', {
  path: '/session/demo-ride_2027-01-16',
  now: '2027-01-11T06:55',
  async prepare(page, { timers, tracking }) {
    await pressButton(page, timers.startNow);
    await replayTrace(page, 500);
    await pressButton(page, timers.pause);
    await pressButton(page, tracking.map.show);
    await pressButton(page, tracking.map.show);
  },
});
defineScreen('run-denied', {
  ...PLANNED_RUN,
  async prepare(page, { timers }) {
    await answerLocationDialog(page, 'denied');
    await pressButton(page, timers.startNow);
    await advanceClock(page, 12.5);
  },
});
defineScreen('run-location-off', {
  ...PLANNED_RUN,
  async prepare(page, { timers }) {
    await pressButton(page, timers.startNow);
    await replayTrace(page, 400);
    await disableLocation(page);
  },
});
defineScreen('run-other-phone', {
  ...PLANNED_RUN,
  async prepare(page, { timers }) {
    await pressButton(page, timers.startNow);
    await replayTrace(page, 400);
    await changeDeviceId(page);
  },
});
defineScreen('run-without-route', {
  ...PLANNED_RUN,
  async prepare(page, { common, timers }) {
    await pressButton(page, timers.startNow);
    await advanceClock(page, 30);
    await pressButton(page, common.done);
  },
});
defineScreen('run-summary', { ...RUN, height: 1180 });
defineScreen('ride-summary', { path: '/session/demo-ride_2027-01-09' });
defineScreen('run-distance', {
  ...RUN,
  prepare: (page, { tracking }) => pressButton(page, tracking.correctDistance),
});

defineScreen('focus-round', FOCUS);
defineScreen('focus-break', { ...FOCUS, now: '2027-01-11T14:27' });
defineScreen('focus-finished', { ...FOCUS, prepare: (page) => advanceClock(page, 76) });
defineScreen('focus-settings', {
  ...FOCUS,
  prepare: (page, { focus }) => pressButton(page, focus.changeRounds),
});
defineScreen('focus-summary', { path: '/session/demo-report_2027-01-04' });

defineScreen('reading-live', READING);
defineScreen('reading-pages-error', {
  ...READING,
  async prepare(page, { common, reading }) {
    await page.getByTestId('book').getByRole('button').click();
    await page.getByRole('textbox', { name: reading.endPage }).fill('1');
    await pressButton(page, common.save);
  },
});
defineScreen('reading-summary', { path: '/session/demo-read_2027-01-10' });

defineScreen('work-live', { path: '/session/demo-office_2027-01-11' });
defineScreen('work-card', { prepare: (page) => page.getByTestId('work-card').scrollIntoViewIfNeeded() });
