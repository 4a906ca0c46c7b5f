import { downloadFeed } from './downloadFeed';

afterEach(() => jest.useRealTimers());

test('a server that never answers fails with a timeout', async () => {
  jest.useFakeTimers();
  const waitForAbort = (_input: unknown, init?: RequestInit) =>
    new Promise<Response>((_resolve, reject) => init?.signal?.addEventListener('abort', reject));

  const download = downloadFeed({ fetch: waitForAbort }, 'https://calendar.test/a.ics');
  jest.advanceTimersByTime(60_000);

  await expect(download).rejects.toMatchObject({ code: 'timeout' });
});

test('an endless body is cancelled at the size limit', async () => {
  const cancel = jest.fn();
  const body = new ReadableStream({
    pull: (controller) => controller.enqueue(new Uint8Array(1_000_000)),
    cancel,
  });

  const download = downloadFeed({ fetch: async () => new Response(body) }, 'https://calendar.test/a.ics');

  await expect(download).rejects.toMatchObject({ code: 'too_large' });
  expect(cancel).toHaveBeenCalled();
});

test('a Content-Length above the size limit is refused at the first chunk', async () => {
  const body = new ReadableStream({ start: (controller) => controller.enqueue(new Uint8Array(1)) });
  const response = new Response(body, { headers: { 'Content-Length': '20000001' } });

  const download = downloadFeed({ fetch: async () => response }, 'https://calendar.test/a.ics');

  await expect(download).rejects.toMatchObject({ code: 'too_large' });
});
