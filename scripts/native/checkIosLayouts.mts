// Evaluates the layouts as the widget extension does: from their source text, in expo-widgets' own runtime.
import assert from 'node:assert/strict';
import { dirname, join } from 'node:path';
import { createContext, runInContext } from 'node:vm';

import { transformFileSync } from '@babel/core';

import { selectFormatter } from '@/features/settings/profile';
import { buildLockScreenContent, buildWidgetContent } from '@/features/widgets/widgetContent';
import { buildWidgetSnapshot } from '@/features/widgets/widgetSnapshot';
import { createSampleRuntime } from '@dev/testing/widgetSample';

import { listMatches, readText, resolveMobileModule, runExpo } from './projectCopy.mts';

const WIDGETS_DIRECTORY = dirname(resolveMobileModule('expo-widgets/package.json'));
const ACTIVITY_REGIONS = ['banner', 'compactLeading', 'compactTrailing', 'expandedBottom', 'minimal'];

function buildRuntime(outputDirectory: string): string {
  const outputPath = join(outputDirectory, 'widgets.bundle');
  const entryPath = join(WIDGETS_DIRECTORY, 'bundle/index.ts');
  const options = ['--platform', 'ios', '--dev', 'false', '--skip-server'];
  runExpo('mobile', ['export:embed', '--entry-file', entryPath, '--bundle-output', outputPath, ...options], {
    EXPO_OVERRIDE_METRO_CONFIG: join(WIDGETS_DIRECTORY, 'metro.config.js'),
  });
  return readText(outputPath);
}

/** Returns a function that renders the layout to its view tree, as JSON text. */
function loadLayout(runtime: string, path: string, exportName: string) {
  const caller = { name: 'metro', bundler: 'metro', platform: 'ios', isDev: false };
  const code = transformFileSync(path, { presets: ['babel-preset-expo'], caller })?.code ?? '';
  // Babel has replaced the function with its source text.
  const exports: Record<string, string> = {};
  runInContext(code, createContext({ exports, require: () => ({}) }));
  const context = createContext({ console });
  runInContext(`${runtime}\n;__expoWidgetLayout = (${exports[exportName]});`, context);

  // In a release build the extension draws nothing for a view type that it does not know.
  const knownViews = listMatches(
    readText(WIDGETS_DIRECTORY, 'ios/Widgets/DynamicView.swift'),
    /case "(\w+)"/g,
  );
  return (props: object, environment: object): string => {
    assert.doesNotMatch(JSON.stringify(props), /[:,[]null\b/, 'A property list cannot hold null.');
    const tree = JSON.stringify(context.__expoWidgetRender(props, environment));
    for (const view of listMatches(tree, /"type":"(\w+)","key"/g))
      assert.ok(knownViews.includes(view), `${exportName} uses the unsupported view ${view}.`);
    return tree;
  };
}

function assertContains(tree: string, expectedValues: (string | number)[]): void {
  for (const value of expectedValues.filter(Boolean))
    assert.ok(tree.includes(JSON.stringify(value)), `The view tree lacks ${value}: ${tree}`);
}

export async function checkIosLayouts(outputDirectory: string): Promise<void> {
  const runtime = buildRuntime(outputDirectory);
  const { store, services } = await createSampleRuntime();
  const nowMs = services.clock.getNow();
  const snapshot = buildWidgetSnapshot(store.getState(), nowMs);

  const renderWidget = loadLayout(runtime, 'mobile/src/services/widgets/IosDayWidget.tsx', 'IosDayWidget');
  const { timeline } = buildWidgetContent(snapshot, nowMs, selectFormatter(store.getState()));
  for (const widgetFamily of ['systemSmall', 'systemMedium']) {
    assertContains(renderWidget({}, { widgetFamily }), ['Kadran']);
    for (const colorScheme of ['light', 'dark'] as const) {
      for (const entry of timeline) {
        const tree = renderWidget(entry, { widgetFamily, colorScheme, timestamp: entry.startMs });
        const colors = entry.strokes.map(({ color }) => color[colorScheme]);
        assertContains(tree, [entry.title, entry.detail, entry.url, entry.countdownEndMs, ...colors]);
      }
    }
  }

  const renderActivity = loadLayout(
    runtime,
    'mobile/src/services/lockScreen/IosLiveActivity.tsx',
    'IosLiveActivity',
  );
  const { activity } = buildLockScreenContent(snapshot, nowMs);
  const tree = renderActivity(activity, { isStale: false });
  assert.deepEqual(Object.keys(JSON.parse(tree)).sort(), ACTIVITY_REGIONS);
  assertContains(tree, ['Office', 'kadran:///session/office']);
  assertContains(renderActivity(activity, { isStale: true }), ['Office', 'Call']);
  const eventCards = activity.staleCards.slice(1);
  assertContains(renderActivity({ ...activity, cards: eventCards }, {}), ['Call', 'ProgressView']);
  assertContains(renderActivity({ ...activity, cards: eventCards, staleCards: [] }, { isStale: true }), [
    'Ended',
  ]);
}
