// NativeWind compiles no native styles unless the Expo project root has its own Tailwind config.
module.exports = require('../tailwind.config');
