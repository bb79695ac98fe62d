const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** The app's text is English, so a right-to-left locale must not mirror its layout and charts. */
module.exports = function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    return modConfig;
  });
};
