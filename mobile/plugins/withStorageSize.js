const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';
const STORAGE_LIMIT_MB = 2000;

/** Raises AsyncStorage's 6 MB limit on Android; one hour of GPS points takes about 300 kB. */
module.exports = function withStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((entry) => entry.key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: String(STORAGE_LIMIT_MB) },
    ];
    return gradleConfig;
  });
};
