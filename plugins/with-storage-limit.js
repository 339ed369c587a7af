const { withGradleProperties } = require("expo/config-plugins");

/** AsyncStorage holds 6 MB on Android by default; a full history and cache of long texts need about 60 MB. */
const STORAGE_LIMIT = {
  type: "property",
  key: "AsyncStorage_db_size_in_MB",
  value: "512",
};

module.exports = function withStorageLimit(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter(({ key }) => key !== STORAGE_LIMIT.key),
      STORAGE_LIMIT,
    ];
    return gradleConfig;
  });
};
