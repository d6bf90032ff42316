const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const DATABASE_SIZE_MB = 512;

/** Raises Android's 6 MB limit on the AsyncStorage database, which holds the journal. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB)
    );
    return gradleConfig;
  });
};
