// The development client is built from the root project; this one only serves JavaScript to it.
module.exports = {
  name: 'Komshu',
  slug: 'komshu',
  scheme: 'komshu',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  web: { favicon: '../assets/images/icon.png' },
};
