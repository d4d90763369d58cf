const { withAppBuildGradle } = require('expo/config-plugins');

// The template signs releases with the public debug key, which would let anyone forge an update.
// A later block overrides that, so the template's own text needs no editing.
const SIGNING = `
// Releases are signed with your own key, or left unsigned. See docs/phone-builds.md.
android.buildTypes.release.signingConfig = !findProperty('pitchKeystore') ? null : android.signingConfigs.create('upload') {
    it.storeFile = file(findProperty('pitchKeystore'))
    it.storePassword = findProperty('pitchKeystorePassword')
    it.keyAlias = findProperty('pitchKeyAlias')
    it.keyPassword = findProperty('pitchKeyPassword')
}
`;

module.exports = (config) =>
  withAppBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(SIGNING)) mod.modResults.contents += SIGNING;
    return mod;
  });
