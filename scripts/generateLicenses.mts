// Writes the licences of the app's direct and transitive npm dependencies for the Licences screen.
// With --check it writes nothing and fails if the file is stale.
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const APP_DIRECTORY = path.resolve('mobile');
const OUTPUT_PATH = path.join(APP_DIRECTORY, 'src/features/settings/licenses/generated/licenses.json');
const LICENSE_FILE_NAME = /^(licen[cs]e|copying|notice)/i;

/** Build and test tools that React Native and Expo list as dependencies. They are not in the app. */
const BUILD_TOOLS = [
  /^@babel\/(?!runtime$)/,
  /^(babel|jest|metro)-(?!runtime$)/,
  /^@(bacons|jest|testing-library|types)\//,
  /^@expo\/(cli|config|config-.+|env|fingerprint|image-utils|local-build-cache-provider|metro|metro-config|plist|prebuild-config)$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(commander|expo-dev-.+|expo-modules-autolinking|glob|hermes-compiler|react-devtools-core|yargs)$/,
];

interface Manifest {
  license?: string;
  author?: string | { name: string };
  dependencies?: Record<string, string>;
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** Follows Node's lookup. `require.resolve` fails for a package that does not export its manifest. */
function findPackageDirectory(name: string, fromDirectory: string): string {
  const directory = path.join(fromDirectory, 'node_modules', name);
  if (existsSync(directory)) return directory;
  const parentDirectory = path.dirname(fromDirectory);
  if (parentDirectory === fromDirectory) throw new Error(`Package ${name} is not installed; run npm ci.`);
  return findPackageDirectory(name, parentDirectory);
}

function collectDependencies(directory: string, directoryByName: Map<string, string>): void {
  for (const name of Object.keys(readManifest(directory).dependencies ?? {})) {
    if (directoryByName.has(name) || BUILD_TOOLS.some((pattern) => pattern.test(name))) continue;
    const packageDirectory = findPackageDirectory(name, directory);
    directoryByName.set(name, packageDirectory);
    collectDependencies(packageDirectory, directoryByName);
  }
}

/** Joins hard-wrapped lines. A package without a licence file gets the licence and author of its manifest. */
function readParagraphs(directory: string): string[] {
  const texts = readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENSE_FILE_NAME.test(entry.name))
    .map(({ name }) => name)
    .sort()
    .map((name) => readFileSync(path.join(directory, name), 'utf8'));
  const { license = '', author = '' } = readManifest(directory);
  return (texts.length > 0 ? texts : [license, typeof author === 'string' ? author : author.name])
    .flatMap((text) => text.split(/\n\s*\n/))
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter((paragraph) => paragraph !== '');
}

/** Stores each distinct paragraph once, since most packages share their licence's wording. */
function buildLicenseFile(): string {
  const directoryByName = new Map<string, string>();
  collectDependencies(APP_DIRECTORY, directoryByName);
  const paragraphs: string[] = [];
  const packages = [...directoryByName]
    .sort(([first], [second]) => (first < second ? -1 : 1))
    .map(([name, directory]) => ({
      name,
      license: readManifest(directory).license ?? '',
      paragraphIndexes: readParagraphs(directory).map((paragraph) => {
        if (!paragraphs.includes(paragraph)) paragraphs.push(paragraph);
        return paragraphs.indexOf(paragraph);
      }),
    }));
  return `${JSON.stringify({ packages, paragraphs })}\n`;
}

const licenseFile = buildLicenseFile();
if (!process.argv.includes('--check')) {
  mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
  writeFileSync(OUTPUT_PATH, licenseFile);
} else if (readFileSync(OUTPUT_PATH, 'utf8') !== licenseFile) {
  console.error(`${OUTPUT_PATH} is stale; run npm run generate:licenses.`);
  process.exitCode = 1;
}
