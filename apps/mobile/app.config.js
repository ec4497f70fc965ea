const { documentInfoPlist, documentIntentFilter } = require('./fileTypes.cjs');

/** Adds the file types that "Open in" offers to the settings in app.json. */
module.exports = ({ config }) => ({
  ...config,
  ios: { ...config.ios, infoPlist: { ...config.ios?.infoPlist, ...documentInfoPlist } },
  android: { ...config.android, intentFilters: [documentIntentFilter] },
});
