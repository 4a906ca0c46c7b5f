import { requireNativeModule } from 'expo';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import type { ColorScheme } from '@/constants/colors';

import { AndroidDayWidget } from './AndroidDayWidget';
import type { Widgets } from './types';

const WIDGET_NAME = 'DayWidget';

/** Implemented in modules/widget-alarm. */
interface WidgetAlarmModule {
  scheduleRefresh: (widgetName: string, atMs: number) => void;
}

export function createDeviceWidgets(): Widgets {
  const widgetAlarm = requireNativeModule<WidgetAlarmModule>('WidgetAlarm');
  return {
    async publish({ timeline: [entry, nextEntry], buildWheelSvg }) {
      if (!entry) return;
      await requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget({ width, height }) {
          const renderScheme = (scheme: ColorScheme) => (
            <AndroidDayWidget {...{ entry, scheme, width, height }} wheelSvg={buildWheelSvg(entry, scheme)} />
          );
          return { light: renderScheme('light'), dark: renderScheme('dark') };
        },
      });
      // Android has no timeline, and its periodic refresh would leave a finished item up for 30 minutes.
      if (nextEntry) widgetAlarm.scheduleRefresh(WIDGET_NAME, nextEntry.startMs);
    },
    setRefreshHandler: (handler) => registerWidgetTaskHandler(handler),
  };
}
