import type { FakeServices } from '@dev/fakes/createFakeServices';

/** A WebSocket whose server side the test plays. */
export class StubSocket {
  isClosed = false;
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  readonly send = jest.fn();

  close(): void {
    this.isClosed = true;
  }
}

/** Answers the account and sync routes as an empty account would. `failure` overrides every reply. */
export function stubSyncServer({ network, clock }: FakeServices) {
  const server = {
    requests: [] as string[],
    sockets: [] as StubSocket[],
    failure: null as 'noReply' | { status: number; code: string } | null,
  };
  network.fetch = async (input, init) => {
    const request = input as Request;
    server.requests.push(`${request.method} ${new URL(request.url).pathname}`);
    const { failure } = server;
    if (failure === 'noReply') {
      return new Promise((_resolve, reject) => init?.signal?.addEventListener('abort', reject));
    }
    const body = failure ?? {
      token: 'token',
      userId: 'user',
      records: [],
      cursor: 'current',
      hasMore: false,
      superseded: [],
      rejected: [],
      serverTime: new Date(clock.getNow()).toISOString(),
    };
    return new Response(JSON.stringify(body), { status: failure?.status, headers: { 'Retry-After': '700' } });
  };
  network.openWebSocket = () => {
    const socket = new StubSocket();
    server.sockets.push(socket);
    return socket as unknown as WebSocket;
  };
  return server;
}
