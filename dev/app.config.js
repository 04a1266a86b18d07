const { version } = require('../package.json');

// The development client is built from the root project; this one only serves JavaScript to it.
module.exports = {
  name: 'Komshu',
  slug: 'komshu',
  scheme: 'komshu',
  version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  web: { favicon: '../assets/images/icon.png' },
  // The client reads these settings from this project, and must be built with the same key.
  extra: { hasAndroidMapsKey: Boolean(process.env.ANDROID_MAPS_API_KEY) },
};
