import { createItem } from '@/features/items/createItem';
import { putItem, putOverride } from '@/features/items/editChanges';
import type { RecordChange } from '@/lib/records/types';
import { createPlanningContext } from '@dev/testing/createPlanningContext';
import { buildItemChange } from '@dev/testing/createTestRuntime';

import { getNotesExcerpt, searchItems } from './searchItems';

async function getKeysBySection(changes: RecordChange[], query: string) {
  const { records } = await createPlanningContext(changes);
  return Object.fromEntries(searchItems(records, query, '2027-01-11').map(({ name, data }) => [name, data]));
}

test.each([
  ['ISINMA', 'Isınma'],
  ['ısınma', 'Isınma'],
  ['isinma', 'Isınma'],
  ['bankdrucken', 'Bankdrücken'],
  ['bankdruecken', 'Bankdrücken'],
  ['c++ (', 'C++ (basics)'],
])('"%s" finds "%s"', async (query, title) => {
  const changes = ['Isınma', 'Bankdrücken', 'C++ (basics)'].map((id) => buildItemChange(id));

  expect(await getKeysBySection(changes, query)).toEqual({ upcoming: [title] });
});

test('every word must occur in the title or the notes', async () => {
  const changes = [buildItemChange('Team call', { notes: 'Roadmap, budget' }), buildItemChange('Budget')];

  expect(await getKeysBySection(changes, 'budget call')).toEqual({ upcoming: ['Team call'] });
});

test('a blank query finds nothing', async () => {
  expect(await getKeysBySection([buildItemChange('Call')], '  ')).toEqual({});
});

test('a deleted item is not found', async () => {
  expect(await getKeysBySection([buildItemChange('Call'), putItem('Call', null)], 'call')).toEqual({});
});

test('results are ordered by their distance from today', async () => {
  const dates = ['2027-03-01', '2022-05-05', '2027-01-11', '2027-01-10', '2027-01-08'];
  const changes = dates.map((startDate) => buildItemChange(startDate, { title: 'Call', startDate }));

  expect(await getKeysBySection(changes, 'call')).toEqual({
    upcoming: ['2027-01-11', '2027-03-01'],
    past: ['2027-01-10', '2027-01-08', '2022-05-05'],
  });
});

test('an overdue to-do counts as upcoming', async () => {
  const todo = buildItemChange('Taxes', { type: 'todo', startDate: '2026-12-01' });

  expect(await getKeysBySection([todo], 'tax')).toEqual({ upcoming: ['Taxes'] });
});

describe('a series', () => {
  const rule = { repeat: 'weekly' as const, weekdays: [4], startDate: '2026-01-01' };
  const editedPlan = createItem({
    title: 'Gym',
    notes: 'new belt',
    startDate: '2026-12-31',
    startTime: '10:00',
  });
  const changes = [buildItemChange('Gym', rule), putOverride('Gym', '2026-12-31', editedPlan)];

  test('is one result, which opens its next occurrence', async () => {
    expect(await getKeysBySection(changes, 'gym')).toEqual({ repeating: ['Gym_2027-01-14'] });
  });

  test('opens its last occurrence once it has ended', async () => {
    const endedSeries = buildItemChange('Gym', { ...rule, repeatUntil: '2026-01-31' });

    expect(await getKeysBySection([endedSeries], 'gym')).toEqual({ repeating: ['Gym_2026-01-29'] });
  });

  test('is found by the notes of a single occurrence', async () => {
    expect(await getKeysBySection(changes, 'belt')).toEqual({ past: ['Gym_2026-12-31'] });
  });
});

test('the excerpt of long notes starts shortly before the match', () => {
  expect(getNotesExcerpt('one two three four five\nGröße six', 'grosse')).toBe('… three four five Größe six');
});
