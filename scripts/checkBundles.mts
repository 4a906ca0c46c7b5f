// Exports the iOS and Android bundles and fails if either holds a module from dev/.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const outputDirectory = mkdtempSync(join(tmpdir(), 'kadran-bundles-'));
// The Hermes compiler has no build for Arm Linux.
const bytecodeOptions = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

execFileSync(
  'expo',
  [
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    '--output-dir',
    outputDirectory,
    ...bytecodeOptions,
  ],
  {
    cwd: 'mobile',
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
  },
);

for (const platform of ['ios', 'android']) {
  const bundleDirectory = join(outputDirectory, '_expo/static/js', platform);
  const sources = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) =>
        (JSON.parse(readFileSync(join(bundleDirectory, fileName), 'utf8')) as { sources: string[] }).sources,
    );
  const ownSources = sources.filter((source) => !source.includes('node_modules'));
  const devSources = ownSources.filter((source) => /(^|\/)dev\//.test(source));
  if (!ownSources.some((source) => source.endsWith('src/shell/App.tsx'))) {
    throw new Error(`The ${platform} source map does not list src/shell/App.tsx, so it cannot be checked.`);
  }
  if (devSources.length > 0)
    throw new Error(`The ${platform} bundle holds dev modules: ${devSources.join(', ')}`);
  console.log(`${platform}: ${ownSources.length} app modules, none from dev/`);
}
rmSync(outputDirectory, { recursive: true });
