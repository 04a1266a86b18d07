const { COLORS, RADII, getColorName } = require('./src/theme/tokens');

// ThemeProvider sets these variables to the values of the current color scheme.
const colors = Object.keys(COLORS.light)
  .map(getColorName)
  .map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`]);

const radii = Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`]);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [`${__dirname}/src/**/*.{ts,tsx}`],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...Object.fromEntries(colors) },
    extend: { borderRadius: Object.fromEntries(radii) },
  },
};
