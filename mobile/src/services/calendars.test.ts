import { createDeviceCalendars } from './calendars';

const mockListEvents = jest.fn<Promise<object[]>, [string[]]>();

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-calendar', () => ({
  EventStatus: { CANCELED: 'canceled' },
  listEvents: (calendarIds: string[]) => mockListEvents(calendarIds),
}));

const RANGE = [new Date('2027-01-01'), new Date('2027-02-01')] as const;
const NATIVE_EVENT = {
  calendarId: 'work',
  title: 'Review',
  status: 'confirmed',
  startDate: '2027-01-11T09:00:00.000Z',
  endDate: '2027-01-11T10:00:00.000Z',
};

afterEach(() => mockListEvents.mockReset());

test('cancelled events and events of other calendars are omitted', async () => {
  mockListEvents.mockResolvedValue([
    NATIVE_EVENT,
    { ...NATIVE_EVENT, status: 'canceled' },
    { ...NATIVE_EVENT, calendarId: 'family' },
  ]);

  expect(await createDeviceCalendars().listEvents('work', ...RANGE)).toMatchObject([
    { title: 'Review', startMs: Date.parse(NATIVE_EVENT.startDate) },
  ]);
});

test('a read starts only after the previous one has settled, also if that one fails', async () => {
  const steps: string[] = [];
  mockListEvents.mockImplementation(async ([calendarId]) => {
    steps.push(`start ${calendarId}`);
    await new Promise((resolve) => setTimeout(resolve, 0));
    steps.push(`end ${calendarId}`);
    throw new Error('The query failed.');
  });
  const calendars = createDeviceCalendars();

  await Promise.allSettled(['work', 'family'].map((id) => calendars.listEvents(id, ...RANGE)));

  expect(steps).toEqual(['start work', 'end work', 'start family', 'end family']);
});
