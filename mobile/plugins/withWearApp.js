const { withSettingsGradle } = require('expo/config-plugins');

const INCLUDE_SNIPPET = `
if (System.getenv('KADRAN_BUILD_WEAR') == 'true') {
  include ':wear'
  project(':wear').projectDir = new File(rootDir, '../wear')
}
`;

/** Adds mobile/wear to the Gradle build on request only, so that it cannot break the phone build. */
module.exports = function withWearApp(config) {
  return withSettingsGradle(config, (gradleConfig) => {
    const { modResults } = gradleConfig;
    if (!modResults.contents.includes(INCLUDE_SNIPPET)) modResults.contents += INCLUDE_SNIPPET;
    return gradleConfig;
  });
};
