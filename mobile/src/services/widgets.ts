export type Widgets = object;

export function createDeviceWidgets(): Widgets {
  return {};
}
