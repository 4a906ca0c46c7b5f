import { z } from 'zod';

import { observeSnapshot } from '@/features/widgets/observeSnapshot';
import type { Runtime } from '@/shell/runtime';

import { applyCommands } from './applyCommands';
import { buildWatchState, parseCommands, receiptSchema, type Receipt } from './watchProtocol';

const RECEIPTS_NAME = 'watchReceipts';

/** Sends the snapshot to the watch and applies the watch's commands. */
export function startWatch(runtime: Runtime): void {
  const { store, database, services } = runtime;
  let receipts: Receipt[] | undefined;
  let savedReceipts: Receipt[] = [];
  let queue = Promise.resolve();

  const republish = observeSnapshot(runtime, (snapshot) =>
    services.watch.sendState(JSON.stringify(buildWatchState(snapshot, savedReceipts))),
  );

  services.backgroundTask.subscribe(republish);

  async function processMessage(json: string): Promise<void> {
    const commands = parseCommands(json);
    if (commands.length > 0) {
      await runtime.waitForHistory();
      receipts ??= (await database.readValue('device', RECEIPTS_NAME, z.array(receiptSchema))) ?? [];
      receipts = store.dispatch(applyCommands(commands, receipts));
      database.writeValue('device', RECEIPTS_NAME, receipts);
      // The watch drops an acknowledged command, so acknowledge only what is saved.
      await database.flush();
      savedReceipts = receipts;
    }
    await republish();
  }

  services.watch.setMessageHandler((json) => {
    queue = queue
      .then(() => processMessage(json))
      .catch((error) => console.warn('Processing a watch message failed; the watch resends it.', error));
    return queue;
  });
}
