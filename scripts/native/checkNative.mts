// Checks everything about the native projects that can be checked without Xcode or the Android SDK.
import { rmSync } from 'node:fs';

import { checkAndroidProject } from './checkAndroidProject.mts';
import { checkIosLayouts } from './checkIosLayouts.mts';
import { checkIosProject } from './checkIosProject.mts';
import { checkMessageDeclarations, checkSyntax } from './checkSources.mts';
import { copyProject, runExpo } from './projectCopy.mts';

const { temporaryDirectory, projectDirectory } = copyProject();
const steps: Record<string, () => unknown> = {
  'Swift and Kotlin syntax': checkSyntax,
  'Watch messages match the fixture': checkMessageDeclarations,
  Prebuild: () => runExpo(projectDirectory, ['prebuild', '--no-install', '--clean', '--platform', 'all']),
  'iOS project': () => checkIosProject(projectDirectory),
  'Android project': () => checkAndroidProject(projectDirectory),
  'iOS layouts in the widget runtime': () => checkIosLayouts(temporaryDirectory),
};

try {
  for (const [name, runStep] of Object.entries(steps)) {
    await runStep();
    console.log(`ok  ${name}`);
  }
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
