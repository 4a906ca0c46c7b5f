import { createWidget } from 'expo-widgets';

import { IosDayWidget } from './IosDayWidget';
import type { Widgets } from './types';

export function createDeviceWidgets(): Widgets {
  const widget = createWidget('DayWidget', IosDayWidget);
  return {
    publish: async ({ timeline }) =>
      widget.updateTimeline(timeline.map((entry) => ({ date: new Date(entry.startMs), props: entry }))),
    // WidgetKit plays the timeline without the app.
    setRefreshHandler: () => {},
  };
}
