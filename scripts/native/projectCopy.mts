import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

export const APPLICATION_ID = 'app.kadran.check';
export const resolveMobileModule = createRequire(resolve('mobile/package.json')).resolve;

const BUILD_SETTINGS = {
  KADRAN_APPLICATION_ID: APPLICATION_ID,
  KADRAN_APPLE_TEAM_ID: 'ABCDE12345',
  KADRAN_BUILD_NUMBER: '7',
  EXPO_PUBLIC_APPLE_SIGN_IN: 'true',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '123-abc.apps.googleusercontent.com',
  GOOGLE_MAPS_ANDROID_API_KEY: 'maps-key',
};
const EXCLUDED_PATHS = ['ios', 'android', 'node_modules'].map((name) => join('mobile', name));

/** Prebuild rewrites package.json and deletes mobile/ios and mobile/android, so it runs on a copy. */
export function copyProject() {
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'kadran-native-'));
  const projectDirectory = join(temporaryDirectory, 'mobile');
  cpSync('mobile', projectDirectory, { recursive: true, filter: (path) => !EXCLUDED_PATHS.includes(path) });
  for (const path of ['node_modules', 'mobile/node_modules'])
    symlinkSync(resolve(path), join(temporaryDirectory, path));
  return { temporaryDirectory, projectDirectory };
}

function runNode(cwd: string, script: string, args: string[], env: Record<string, string> = {}): string {
  const expoSettings = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' };
  return execFileSync(process.execPath, [resolveMobileModule(script), ...args], {
    cwd,
    encoding: 'utf8',
    env: { ...process.env, ...expoSettings, ...BUILD_SETTINGS, ...env },
  });
}

export function runExpo(cwd: string, args: string[], env?: Record<string, string>): void {
  runNode(cwd, 'expo/bin/cli', args, env);
}

/** The Expo modules and React Native libraries that a build for `platform` links, with their directories. */
export function listLinkedPackages(platform: 'ios' | 'android'): Map<string, string> {
  const runCommand = (command: string, platformName: string) =>
    JSON.parse(runNode('mobile', 'expo/bin/autolinking', [command, '--platform', platformName, '--json']));
  const modules: Record<string, { path: string }> = runCommand(
    'search',
    platform === 'ios' ? 'apple' : platform,
  );
  const libraries: Record<string, { root: string }> = runCommand(
    'react-native-config',
    platform,
  ).dependencies;
  return new Map([
    ...Object.entries(modules).map(([name, { path }]) => [name, path] as const),
    ...Object.entries(libraries).map(([name, { root }]) => [name, root] as const),
  ]);
}

export function readText(...pathSegments: string[]): string {
  return readFileSync(join(...pathSegments), 'utf8');
}

export function listMatches(text: string, pattern: RegExp): string[] {
  return [...new Set([...text.matchAll(pattern)].flatMap((match) => match[1] ?? []))].sort();
}
