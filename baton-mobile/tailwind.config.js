const path = require('node:path');
const { FONT_FAMILIES, SCRIM_COLOR, THEME_COLORS } = require('./constants/theme');

const roleColors = Object.keys(THEME_COLORS.light).map((role) => [role, `var(--${role})`]);

// Even unused, these declare about 50 variables on every element, which slows the web build.
const DISABLED_PLUGINS = [
  'backdropFilter',
  'borderSpacing',
  'boxShadow',
  'contain',
  'filter',
  'fontVariantNumeric',
  'gradientColorStops',
  'ringWidth',
  'scrollSnapType',
  'touchAction',
  'transform',
];

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute paths, because Tailwind resolves relative ones against the working directory.
  content: [path.join(__dirname, '{app,components}/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  corePlugins: Object.fromEntries(DISABLED_PLUGINS.map((name) => [name, false])),
  theme: {
    colors: { ...Object.fromEntries(roleColors), scrim: SCRIM_COLOR, transparent: 'transparent' },
    // Each bundled weight is a separate family, so `font-bold` sets fontFamily, not fontWeight.
    fontFamily: FONT_FAMILIES,
    fontWeight: {},
    fontSize: {
      title: ['24px', '30px'],
      heading: ['18px', '24px'],
      label: ['16px', '22px'],
      body: ['15px', '20px'],
      preview: ['14px', '20px'],
      chip: ['13px', '18px'],
      caption: ['12px', '16px'],
      tab: ['11px', '14px'],
    },
    extend: {
      // Tailwind's web reset colors placeholders with `gray.400`, whose default fails WCAG AA.
      colors: { gray: { 400: 'var(--secondary)' } },
      // The empty value removes NativeWind's `hairline` width, with which the color class
      // `border-hairline` would also draw all four sides on iOS and Android.
      borderWidth: { hair: '0.5px', hairline: [] },
    },
  },
};
