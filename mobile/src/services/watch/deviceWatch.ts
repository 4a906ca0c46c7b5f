import { updateApplicationContext, watchEvents } from 'react-native-watch-connectivity';

import type { Watch } from './types';

export function createDeviceWatch(): Watch {
  let lastJson: string | undefined;
  const sendLastState = () => lastJson !== undefined && updateApplicationContext({ json: lastJson });

  // An update fails until the session is active and the watch app is installed.
  watchEvents.addListener('installed', sendLastState);
  watchEvents.addListener('reachability', sendLastState);
  return {
    async sendState(json) {
      lastJson = json;
      sendLastState();
    },
    setMessageHandler(handler) {
      const handlePayload = ({ json }: Record<string, unknown>) => {
        if (typeof json === 'string') void handler(json);
      };
      watchEvents.addListener('message', handlePayload);
      watchEvents.addListener('user-info', (payloads) => payloads.forEach(handlePayload));
    },
  };
}
