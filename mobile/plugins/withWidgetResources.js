const { writeFileSync } = require('node:fs');
const { join } = require('node:path');

const { withXcodeProject } = require('expo/config-plugins');

const TARGET_NAME = 'ExpoWidgetsTarget';
const CATALOG_NAME = 'Localizable.xcstrings';
const MANIFEST_NAME = 'PrivacyInfo.xcprivacy';

/** The extension uses the English description as its localization key. */
function buildStringCatalog(descriptionByLanguage) {
  const localizations = Object.entries(descriptionByLanguage).map(([language, value]) => [
    language,
    { stringUnit: { state: 'translated', value } },
  ]);
  const strings = { [descriptionByLanguage.en]: { localizations: Object.fromEntries(localizations) } };
  return { sourceLanguage: 'en', strings, version: '1.0' };
}

function findFileReference(project, name) {
  const references = project.pbxFileReferenceSection();
  const uuid = Object.keys(references).find((key) => references[key].path?.includes(name));
  if (!uuid) throw new Error(`The Xcode project has no file reference with name=${name}.`);
  return uuid;
}

/**
 * Gives the widget extension its translated gallery description and the app's privacy manifest.
 * `pod install` adds that manifest to application targets only, so the watch app must not have its own.
 */
module.exports = function withWidgetResources(config, descriptionByLanguage) {
  return withXcodeProject(config, (xcodeConfig) => {
    const { modResults: project, modRequest } = xcodeConfig;
    const catalogPath = join(modRequest.platformProjectRoot, TARGET_NAME, CATALOG_NAME);
    writeFileSync(catalogPath, JSON.stringify(buildStringCatalog(descriptionByLanguage), null, 2));
    const groupKey = project.findPBXGroupKey({ name: TARGET_NAME });
    project.addFile(CATALOG_NAME, groupKey, { lastKnownFileType: 'text.json.xcstrings' });

    const targetKey = project.findTargetKey(TARGET_NAME);
    if (!targetKey)
      throw new Error(`No target has name=${TARGET_NAME}; list this plugin before expo-widgets.`);
    const { buildPhase } = project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetKey);
    for (const basename of [CATALOG_NAME, MANIFEST_NAME]) {
      const uuid = project.generateUuid();
      const fileRef = findFileReference(project, basename);
      project.addToPbxBuildFileSection({ uuid, fileRef, basename, group: 'Resources' });
      buildPhase.files.push({ value: uuid, comment: `${basename} in Resources` });
    }
    return xcodeConfig;
  });
};
