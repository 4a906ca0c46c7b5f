import { requireNativeModule } from 'expo';
import { AppRegistry } from 'react-native';

import type { Watch } from './types';

/** Started by WatchMessageService in modules/wear-connection, in the foreground too. */
const MESSAGE_TASK_NAME = 'WatchMessage';

export function createDeviceWatch(): Watch {
  const connection = requireNativeModule<Pick<Watch, 'sendState'>>('WearConnection');
  return {
    sendState: (json) => connection.sendState(json),
    setMessageHandler(handler) {
      const runTask = ({ json }: { json: string }) => handler(json);
      AppRegistry.registerHeadlessTask(MESSAGE_TASK_NAME, () => runTask);
    },
  };
}
