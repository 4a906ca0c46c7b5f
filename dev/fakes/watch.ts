import type { WatchCommand, WatchState } from '@/features/watch/watchProtocol';
import type { Watch } from '@/services/watch';

import type { FakeEnvironment } from './environment';

export interface FakeWatch extends Watch {
  getState: () => WatchState | undefined;
  /** Resolves once the phone has answered. */
  sendMessage: (json: string) => Promise<void>;
  sendCommands: (...commands: WatchCommand[]) => Promise<void>;
}

export function createFakeWatch(_environment: FakeEnvironment): FakeWatch {
  let stateJson: string | undefined;
  let messageHandler = async (_json: string) => {};
  return {
    async sendState(json) {
      stateJson = json;
    },
    setMessageHandler: (handler) => (messageHandler = handler),
    getState: () => (stateJson === undefined ? undefined : JSON.parse(stateJson)),
    sendMessage: (json) => messageHandler(json),
    sendCommands: (...commands) => messageHandler(JSON.stringify({ commands })),
  };
}
