// Runs the library's own tree builder; only the native modules are mocked.
import { selectFormatter } from '@/features/settings/profile';
import { buildWidgetContent } from '@/features/widgets/widgetContent';
import { buildWidgetSnapshot } from '@/features/widgets/widgetSnapshot';
import { createTestRuntime, type TestRuntime } from '@dev/testing/createTestRuntime';
import { createSampleRuntime, toSampleMs } from '@dev/testing/widgetSample';

import { createDeviceWidgets } from './deviceWidgets.android';

interface WidgetNode {
  props: { text?: string; backgroundColor?: string; clickActionData?: { uri: string } };
  children?: WidgetNode[];
}

const SMALL_SIZE = { width: 160, height: 180 };
const MEDIUM_SIZE = { width: 340, height: 180 };

const mockGetWidgetInfo = jest.fn();
const mockDrawWidget = jest.fn();
const mockScheduleRefresh = jest.fn();

jest.mock('expo', () => ({ requireNativeModule: () => ({ scheduleRefresh: mockScheduleRefresh }) }));
jest.mock('react-native', () => {
  const AndroidWidget = {
    getWidgetInfo: () => mockGetWidgetInfo(),
    drawWidgetById: (trees: unknown) => mockDrawWidget(trees),
  };
  return {
    NativeModules: { AndroidWidget },
    Platform: { OS: 'android', select: () => '' },
    StyleSheet: { create: (styles: unknown) => styles },
  };
});

async function publishWidget({ store, services }: TestRuntime, size = MEDIUM_SIZE) {
  const [state, nowMs] = [store.getState(), services.clock.getNow()];
  mockGetWidgetInfo.mockResolvedValue([size]);
  const drawnTrees = new Promise<Record<'light' | 'dark', WidgetNode>>((resolve) =>
    mockDrawWidget.mockImplementation(resolve),
  );
  await createDeviceWidgets().publish(
    buildWidgetContent(buildWidgetSnapshot(state, nowMs), nowMs, selectFormatter(state)),
  );
  return drawnTrees;
}

function listProps({ props, children = [] }: WidgetNode): WidgetNode['props'][] {
  return [props, ...children.flatMap(listProps)];
}

const listTexts = (tree: WidgetNode) => listProps(tree).flatMap(({ text }) => text ?? []);
const listUrls = (tree: WidgetNode) => listProps(tree).flatMap((props) => props.clickActionData?.uri ?? []);

test('the small widget shows the current item and the next one', async () => {
  const { light } = await publishWidget(await createSampleRuntime(), SMALL_SIZE);
  expect(listTexts(light)).toEqual(['Now', 'Office', 'until 17:00', 'Next: Call 15:00']);
});

test('the medium widget links to the current item and the next two', async () => {
  const { light } = await publishWidget(await createSampleRuntime());
  expect(listUrls(light)).toEqual(['kadran:///session/office', 'kadran:///item/call', 'kadran:///item/gym']);
});

test('an empty day has no blank lines', async () => {
  const { light } = await publishWidget(await createTestRuntime(), SMALL_SIZE);
  expect(listTexts(light)).toEqual(['Nothing planned', 'Tap to add']);
});

test('the dark widget has its own background', async () => {
  const { light, dark } = await publishWidget(await createSampleRuntime());
  expect(dark.props.backgroundColor).not.toBe(light.props.backgroundColor);
});

test('the refresh alarm is set for the next timeline entry', async () => {
  await publishWidget(await createSampleRuntime());
  expect(mockScheduleRefresh).toHaveBeenLastCalledWith('DayWidget', toSampleMs('15:00'));
});
