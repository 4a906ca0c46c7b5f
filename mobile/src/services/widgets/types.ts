import type { ColorScheme } from '@/constants/colors';
import type { WidgetEntry } from '@/features/widgets/types';

export interface WidgetContent {
  /** Starts with the entry for the current time. */
  timeline: WidgetEntry[];
  buildWheelSvg: (entry: WidgetEntry, scheme: ColorScheme) => string;
}

export interface Widgets {
  publish: (content: WidgetContent) => Promise<void>;
  /** `handler` must publish. Android calls it, also without a screen, when a widget is added, resized or due. */
  setRefreshHandler: (handler: () => Promise<void>) => void;
}
