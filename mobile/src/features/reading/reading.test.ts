import { getOccurrence, type Occurrence } from '@/features/items/occurrence';
import { buildItemChange, createTestRuntime } from '@dev/testing/createTestRuntime';

import { pagesFormSchema } from './pagesFormSchema';
import { calculatePagesPerHour, getReadingPages, listBookmarks, putReadingLog } from './readingLogs';

async function createReadingHistory() {
  const runtime = await createTestRuntime();
  runtime.commit([buildItemChange('read', { kind: 'reading', repeat: 'daily', startDate: '2027-01-01' })]);
  const getSession = (date: string) => getOccurrence(runtime.getRecords(), `read_${date}`) as Occurrence;
  runtime.commit([
    putReadingLog(getSession('2027-01-01'), { bookTitle: 'Emma', startPage: 0, endPage: 30 }),
    putReadingLog(getSession('2027-01-03'), { bookTitle: 'Dracula', startPage: 0, endPage: 12 }),
    putReadingLog(getSession('2027-01-04'), { bookTitle: 'Emma', startPage: 30, endPage: 55 }),
  ]);
  return { records: runtime.getRecords(), getSession };
}

test('each book is remembered at its last page, the latest first', async () => {
  const { records, getSession } = await createReadingHistory();
  expect(listBookmarks(records, getSession('2027-01-11'))).toEqual([
    { bookTitle: 'Emma', page: 55 },
    { bookTitle: 'Dracula', page: 12 },
  ]);
});

test('a session logged afterwards continues the session before it', async () => {
  const { records, getSession } = await createReadingHistory();
  expect(getReadingPages(records, getSession('2027-01-02'))).toEqual({
    bookTitle: 'Emma',
    startPage: 30,
    endPage: 30,
  });
});

test('a few seconds give no reading rate', () => {
  expect(calculatePagesPerHour(20, 3000)).toBeNull();
});

test('the form cleans the title and reads an empty end page as the start page', () => {
  expect(pagesFormSchema.parse({ bookTitle: ' Emma\n\u0000 II ', startPage: ' 12 ', endPage: '' })).toEqual({
    bookTitle: 'Emma II',
    startPage: 12,
    endPage: 12,
  });
});

test.each([
  ['11', 'The end page can’t be before the start page.'],
  ['12.5', 'Enter a page from 0 to 100000.'],
  ['-1', 'Enter a page from 0 to 100000.'],
  ['100001', 'Enter a page from 0 to 100000.'],
])('end page %j after start page 12 is refused', (endPage, expectedMessage) => {
  const { error } = pagesFormSchema.safeParse({ bookTitle: '', startPage: '12', endPage });
  expect(error?.issues).toMatchObject([{ path: ['endPage'], message: expectedMessage }]);
});
