import { processInSlices } from './progress';

afterEach(() => jest.restoreAllMocks());

/** Makes each time slice expire after one value. */
function expireEverySlice() {
  let nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 100));
}

test('the progress is reported in whole percent after each slice', async () => {
  expireEverySlice();
  const reportedValues = new Set<number>();
  await processInSlices(['a', 'b', 'c'], jest.fn(), (progress) => reportedValues.add(progress));

  expect([...reportedValues]).toEqual([0, 0.33, 0.66, 1]);
});

test('a timer runs between two slices', async () => {
  expireEverySlice();
  const events: string[] = [];
  setTimeout(() => events.push('timer'));
  await processInSlices(['first', 'second'], (value) => void events.push(value));

  expect(events).toEqual(['first', 'timer', 'second']);
});
