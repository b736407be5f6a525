const {fonts, palettes} = require('./src/theme/palette');

module.exports = {
  content: {relative: true, files: ['./src/**/*.{ts,tsx}']},
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // Only the palette's names exist. ThemeProvider gives them their light or dark values.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(palettes.light).map(name => [name, `var(--${name})`])),
    },
    fontFamily: fonts,
    borderRadius: {
      none: '0px',
      sm: '8px',
      md: '12px',
      lg: '16px',
      xl: '20px',
      '2xl': '28px',
      full: '9999px',
    },
  },
  // Each weight is a font of its own, so `font-bold` names a family.
  corePlugins: {fontWeight: false},
};
