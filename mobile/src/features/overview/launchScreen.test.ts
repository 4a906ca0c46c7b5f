import { preferencesSchema } from '@/features/settings/preferencesSlice';

import { getLaunchScreen } from './launchScreen';

const RETURNING_USER = preferencesSchema.parse({ hasSeenWelcome: true, lastOverviewDate: '2027-01-10' });

test.each([
  ['2027-01-10T23:00', undefined],
  ['2027-01-11T03:59', undefined],
  ['2027-01-11T04:00', '/overview'],
  ['2027-01-11T21:00', '/overview'],
])('after an overview on 10 January, opening at %s leads to %s', (localDateTime, expectedPath) => {
  expect(getLaunchScreen(RETURNING_USER, Date.parse(localDateTime))?.path).toBe(expectedPath);
});

test('the first launch shows the welcome in place of the overview', () => {
  expect(getLaunchScreen(preferencesSchema.parse({}), Date.parse('2027-01-11T09:00'))).toEqual({
    path: '/welcome',
    seenPreferences: { hasSeenWelcome: true, lastOverviewDate: '2027-01-11' },
  });
});
