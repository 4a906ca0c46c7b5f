export { createDeviceWidgets } from './deviceWidgets';
export type { WidgetContent, Widgets } from './types';
