const { microphoneReason, scopeLine, summary } = require('./src/content/framing.json');

// Adds to app.json the sentences that the app also shows, so that they are written once.
module.exports = ({ config }) => ({
  ...config,
  description: `${summary} ${scopeLine}`,
  plugins: [
    ['expo-audio', { microphonePermission: microphoneReason, enableBackgroundPlayback: false }],
    ...config.plugins,
  ],
});
