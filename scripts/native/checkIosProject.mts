import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import { LANGUAGES } from '@/lib/i18n/i18n';

import { APPLICATION_ID, listLinkedPackages, listMatches, readText } from './projectCopy.mts';

const plist: { parse: (xml: string) => unknown } = createRequire(import.meta.url)('@expo/plist').default;

const APP_GROUPS = { 'com.apple.security.application-groups': [`group.${APPLICATION_ID}`] };
const PERMISSION_KEYS = [
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  'NSLocationWhenInUseUsageDescription',
];
/** The development client adds this, and removes it from release builds. */
const DEVELOPMENT_PERMISSION_KEY = 'NSLocalNetworkUsageDescription';

/** The parser's objects have no prototype, which a strict comparison would report. */
function readPlist(directory: string, path: string) {
  return JSON.parse(JSON.stringify(plist.parse(readText(directory, path))));
}

function checkTargets(directory: string): void {
  const project = readText(directory, 'Kadran.xcodeproj/project.pbxproj');
  assert.deepEqual(listMatches(project, /PRODUCT_BUNDLE_IDENTIFIER = "?([\w.]+)/g), [
    APPLICATION_ID,
    `${APPLICATION_ID}.watchkitapp`,
    `${APPLICATION_ID}.widgets`,
  ]);
  assert.deepEqual(listMatches(project, /WKCompanionAppBundleIdentifier = "?([\w.]+)/g), [APPLICATION_ID]);
  // The App Store rejects an embedded target whose version differs from the app's.
  assert.equal(listMatches(project, /MARKETING_VERSION = "?([\d.]+)/g).length, 1);
  assert.match(project, /KadranWatch\.app in Embed Watch Content/);
  assert.match(project, /ExpoWidgetsTarget\.appex in Embed/);
  assert.match(readText(directory, 'ExpoWidgetsTarget/DayWidget.swift'), /\[\.systemSmall, \.systemMedium\]/);
  assert.match(readText(directory, 'ExpoWidgetsTarget/index.swift'), /WidgetLiveActivity\(\)/);
}

function checkWidgetResources(directory: string): void {
  const project = readText(directory, 'Kadran.xcodeproj/project.pbxproj');
  const [resourcesPhase] = /files = \([^)]*Localizable\.xcstrings in Resources[^)]*\)/.exec(project) ?? [''];
  assert.match(resourcesPhase, /PrivacyInfo\.xcprivacy in Resources/);
  assert.match(readText(directory, 'Kadran/PrivacyInfo.xcprivacy'), /1C8F\.1/);

  const widgetSource = readText(directory, 'ExpoWidgetsTarget/DayWidget.swift');
  const [description = ''] = listMatches(widgetSource, /\.description\("(.+)"\)/g);
  const { strings } = JSON.parse(readText(directory, 'ExpoWidgetsTarget/Localizable.xcstrings'));
  assert.deepEqual(Object.keys(strings[description].localizations).sort(), [...LANGUAGES].sort());
}

function checkCapabilities(directory: string): void {
  assert.deepEqual(readPlist(directory, 'ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements'), APP_GROUPS);
  assert.deepEqual(readPlist(directory, 'Kadran/Kadran.entitlements'), {
    ...APP_GROUPS,
    'com.apple.developer.applesignin': ['Default'],
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
  const info = readPlist(directory, 'Kadran/Info.plist');
  assert.deepEqual(info.UIBackgroundModes.sort(), ['location', 'processing']);
  assert.equal(info.NSSupportsLiveActivities, true);
  assert.match(JSON.stringify(info.CFBundleURLTypes), /"kadran"/);
  assert.match(JSON.stringify(info.CFBundleURLTypes), /"com\.googleusercontent\.apps\.123-abc"/);
}

function checkPermissions(directory: string): void {
  const keys = Object.keys(readPlist(directory, 'Kadran/Info.plist')).filter(
    (key) => key.endsWith('UsageDescription') && key !== DEVELOPMENT_PERMISSION_KEY,
  );
  assert.deepEqual(keys.sort(), PERMISSION_KEYS);
  for (const key of keys) {
    const texts = LANGUAGES.flatMap((language) =>
      listMatches(
        readText(directory, `Kadran/Supporting/${language}.lproj/InfoPlist.strings`),
        new RegExp(`${key} = "(.+)";`, 'g'),
      ),
    );
    assert.equal(new Set(texts).size, LANGUAGES.length, `${key} needs its own text in each language.`);
  }
}

export function checkIosProject(projectDirectory: string): void {
  const directory = join(projectDirectory, 'ios');
  checkTargets(directory);
  checkWidgetResources(directory);
  checkCapabilities(directory);
  checkPermissions(directory);
  const packages = listLinkedPackages('ios');
  for (const name of ['expo-widgets', 'react-native-watch-connectivity'])
    assert.ok(packages.has(name), `${name} must be linked on iOS.`);
  assert.ok(
    !packages.has('react-native-notify-kit'),
    'react-native-notify-kit would replace the notification delegate.',
  );
}
