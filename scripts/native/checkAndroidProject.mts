import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { LANGUAGES } from '@/lib/i18n/i18n';

import { APPLICATION_ID, listLinkedPackages, listMatches, readText } from './projectCopy.mts';

const EXPECTED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'READ_CALENDAR',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'USE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
  'WRITE_CALENDAR',
];

/** Approximates Gradle's manifest merge; it cannot see the permissions of Maven dependencies. */
function listPermissions(appManifest: string, packageDirectories: string[]): string[] {
  const libraryManifests = packageDirectories
    .map((directory) => join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((path) => readText(path));
  const removed = listMatches(appManifest, /<uses-permission[^>]*\.(\w+)"[^>]*tools:node="remove"/g);
  const declared = listMatches(
    [appManifest, ...libraryManifests].join(),
    /<uses-permission[^>]*permission\.(\w+)"/g,
  );
  return declared.filter((permission) => !removed.includes(permission));
}

function checkWidget(mainDirectory: string, manifest: string): void {
  assert.match(manifest, /<receiver android:name="\.widget\.DayWidget"/);
  // WidgetAlarmModule.kt addresses the receiver by this class name.
  const receiver = readText(mainDirectory, 'java', ...APPLICATION_ID.split('.'), 'widget/DayWidget.java');
  assert.ok(
    receiver.includes(`package ${APPLICATION_ID}.widget;`),
    'The widget receiver has another package.',
  );
  const descriptions = LANGUAGES.flatMap((language) =>
    listMatches(
      readText(mainDirectory, `res/values-b+${language}/strings.xml`),
      /daywidget_description">(.+)</g,
    ),
  );
  assert.equal(
    new Set(descriptions).size,
    LANGUAGES.length,
    'The widget needs a description in each language.',
  );
}

export function checkAndroidProject(projectDirectory: string): void {
  const directory = join(projectDirectory, 'android');
  const mainDirectory = join(directory, 'app/src/main');
  const manifest = readText(mainDirectory, 'AndroidManifest.xml');
  const packages = listLinkedPackages('android');

  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:scheme="kadran"/);
  assert.match(manifest, /geo\.API_KEY" android:value="maps-key"/);
  assert.deepEqual(listPermissions(manifest, [...packages.values()]), EXPECTED_PERMISSIONS);
  checkWidget(mainDirectory, manifest);
  assert.ok(
    existsSync(join(mainDirectory, 'res/drawable-xxhdpi/notification_icon.png')),
    'No notification icon.',
  );
  assert.match(readText(directory, 'settings.gradle'), /include ':wear'/);
  assert.match(readText(directory, 'gradle.properties'), /AsyncStorage_db_size_in_MB=\d+/);
  for (const name of [
    'react-native-android-widget',
    'react-native-notify-kit',
    'wear-connection',
    'widget-alarm',
  ])
    assert.ok(packages.has(name), `${name} must be linked on Android.`);
  for (const name of ['expo-widgets', 'react-native-watch-connectivity'])
    assert.ok(!packages.has(name), `${name} must not be linked on Android.`);
}
