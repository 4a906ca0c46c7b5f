import fc from 'fast-check';

import { getTitleError } from '@/features/items/form/itemFormSchema';
import { getDataSchema } from '@/lib/records/schemas';
import type { RecordChange } from '@/lib/records/types';
import { toLocalTime } from '@/lib/time/localDate';
import { createPlanningContext } from '@dev/testing/createPlanningContext';
import { buildItemChange } from '@dev/testing/createTestRuntime';

import { buildProposal, buildProposedItem, completeTitle, type Proposal } from './buildProposal';

const OPTIONS = { language: 'en', selectedDate: null } as const;
const WORKDAY = [
  buildItemChange('morning', { startTime: '09:00', durationMin: 180 }),
  buildItemChange('afternoon', { startTime: '13:00', durationMin: 240 }),
];

function formatStarts({ slots }: Proposal): string[] {
  return slots.map(({ date, startMinute }) => `${date.slice(5)} ${toLocalTime(startMinute)}`);
}

async function listStarts(text: string, changes: RecordChange[] = [], now?: string): Promise<string[]> {
  return formatStarts(buildProposal(text, await createPlanningContext(changes, now), OPTIONS));
}

describe('free slots', () => {
  test('a gap of exactly the length comes first, followed by two alternatives', async () => {
    expect(await listStarts('report 60 min', WORKDAY)).toEqual(['01-11 12:00', '01-11 17:00', '01-11 18:00']);
  });

  test('a gap that is one minute too short is passed over', async () => {
    expect((await listStarts('report 61 min', WORKDAY))[0]).toBe('01-11 17:00');
  });

  test('the start is rounded up to 5 minutes', async () => {
    expect((await listStarts('report', [], '2027-01-11T09:01'))[0]).toBe('01-11 09:05');
  });

  test('at 23:30 a 45-minute item moves to the wake time of the next day', async () => {
    expect((await listStarts('dentist 45 min', [], '2027-01-11T23:30'))[0]).toBe('01-12 07:00');
  });

  test('a later day is searched from the wake time, after an event that began the night before', async () => {
    const nightShift = buildItemChange('shift', { startTime: '22:00', durationMin: 600 });

    expect((await listStarts('dentist tomorrow', [nightShift]))[0]).toBe('01-12 08:00');
  });

  test('alternatives avoid the sleep time', async () => {
    expect(await listStarts('report 1h', [], '2027-01-11T22:00')).toEqual([
      '01-11 22:00',
      '01-12 07:00',
      '01-12 08:00',
    ]);
  });

  test('a timed to-do does not occupy its time', async () => {
    const todo = buildItemChange('pill', { type: 'todo', startTime: '09:00' });

    expect((await listStarts('report', [todo]))[0]).toBe('01-11 09:00');
  });

  test('a length that fits no day falls back to the current time', async () => {
    const proposal = buildProposal('trip 30 hours', await createPlanningContext([]), OPTIONS);

    expect([proposal.slotSource, formatStarts(proposal)]).toEqual(['fallback', ['01-11 09:00']]);
  });
});

describe('dates', () => {
  test('a typed time is kept even if it overlaps an event', async () => {
    expect(await listStarts('call 10:00', WORKDAY)).toEqual(['01-11 10:00']);
  });

  test('a typed time that has passed means tomorrow', async () => {
    expect(await listStarts('run 7am')).toEqual(['01-12 07:00']);
  });

  test.each([
    ['2027-01-14', '01-14 07:00'],
    ['2027-01-04', '01-11 09:00'],
  ])('with the wheel on %s the first slot is %s', async (selectedDate, expectedStart) => {
    const proposal = buildProposal('report', await createPlanningContext([]), { ...OPTIONS, selectedDate });

    expect(formatStarts(proposal)[0]).toBe(expectedStart);
  });

  test('a repeat starts on its next weekday', async () => {
    const proposal = buildProposal('yoga every mon and thu 7am', await createPlanningContext([]), OPTIONS);

    expect(buildProposedItem(proposal, proposal.slots[0])).toMatchObject({
      title: 'yoga',
      repeat: 'weekly',
      weekdays: [1, 4],
      startDate: '2027-01-14',
      startTime: '07:00',
    });
  });
});

test('a known title brings its kind and length', async () => {
  const context = await createPlanningContext([
    buildItemChange('Push day', { kind: 'gym', durationMin: 75 }),
  ]);

  expect(buildProposal('push day', context, OPTIONS).todo).toMatchObject({ kind: 'gym', durationMin: 75 });
});

test.each([
  ['tomorrow Morning run', 'Morning run', { startDate: '2027-01-12', startTime: null }],
  ['Friday drinks 45 min', 'Friday drinks', { startDate: '2027-01-11', durationMin: 45 }],
  ['Dinner at 9', 'Dinner', { startTime: '21:00' }],
])('"%s" keeps the completed title "%s"', async (text, completedTitle, expectedFields) => {
  const { todo } = buildProposal(text, await createPlanningContext([]), { ...OPTIONS, completedTitle });

  expect(todo).toMatchObject({ title: completedTitle, ...expectedFields });
});

test('any text with a valid title gives items that match the record schema', async () => {
  const context = await createPlanningContext(WORKDAY);
  const word = fc.oneof(
    fc.constantFrom(
      'every',
      'mon',
      'daily',
      'tomorrow',
      'now',
      '24:00',
      '167 hours',
      '1 min',
      'in',
      '999 days',
      '\0',
      '\ud800',
    ),
    fc.string({ unit: 'grapheme', maxLength: 8 }),
  );

  fc.assert(
    fc.property(fc.array(word, { maxLength: 6 }), (words) => {
      const proposal = buildProposal(words.join(' '), context, OPTIONS);
      fc.pre(getTitleError(proposal.todo.title) === undefined);
      for (const slot of [...proposal.slots, null]) {
        expect(getDataSchema('item').safeParse(buildProposedItem(proposal, slot)).error).toBeUndefined();
      }
    }),
  );
});

test.each([
  ['tomorrow to', 'to', 'tomorrow Tour $& '],
  ['to 45 min', 'to', 'Tour $& 45 min '],
])('completing the title of "%s" keeps the rest', (text, typedTitle, expectedText) => {
  expect(completeTitle(text, typedTitle, 'Tour $&')).toBe(expectedText);
});
