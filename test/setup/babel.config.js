// Every test file loads its modules again, so each import waits for its first use. NativeWind's
// preset is left out because only Metro compiles the classes.
module.exports = {
  presets: [['babel-preset-expo', { lazyImports: () => true }]],
};
