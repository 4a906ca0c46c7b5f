import type { WidgetEntry } from '@/features/widgets/types';
import type { WidgetContent, Widgets } from '@/services/widgets';

import type { FakeEnvironment } from './environment';

export interface FakeWidgets extends Widgets {
  getPublishCount: () => number;
  /** What the widget shows at `atMs` if nothing more is published. */
  getEntry: (atMs?: number) => WidgetEntry | undefined;
  requestRefresh: () => Promise<void>;
}

export function createFakeWidgets({ clock }: FakeEnvironment): FakeWidgets {
  let content: WidgetContent | undefined;
  let publishCount = 0;
  let refreshHandler = async () => {};
  return {
    async publish(newContent) {
      content = newContent;
      publishCount += 1;
    },
    setRefreshHandler: (handler) => (refreshHandler = handler),
    getPublishCount: () => publishCount,
    getEntry: (atMs = clock.getNow()) => content?.timeline.findLast(({ startMs }) => startMs <= atMs),
    requestRefresh: () => refreshHandler(),
  };
}
