const { PALETTES, RADII } = require('./src/constants/tokens');

// ThemeProvider sets these variables, so one class serves light and dark.
const colors = Object.fromEntries(
  Object.keys(PALETTES.light).map(name => [name, `var(--${name})`]),
);

module.exports = {
  content: ['./src/**/*.{js,jsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: {
      borderRadius: Object.fromEntries(
        Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`]),
      ),
    },
  },
};
