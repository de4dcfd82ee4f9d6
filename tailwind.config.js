const { fontScale } = require('nativewind/theme');
const defaultTheme = require('tailwindcss/defaultTheme');
const { palette } = require('./utils/palette');

const channels = (hex) => [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16)).join(' ');
const variables = (colors) =>
    Object.fromEntries(Object.entries(colors).map(([name, hex]) => [`--${name}`, channels(hex)]));
const tokens = Object.keys(palette.light).map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]);

// In pixels, so that a larger text size enlarges only the text, in browsers as on phones.
const spacing = Object.entries(defaultTheme.spacing).map(([step, size]) => [
    step,
    size.endsWith('rem') ? `${step * 4}px` : size,
]);

// A row wraps sooner as its text grows. On a phone a rem is fixed, so the scale is asked for.
const isForPhone = ['ios', 'android'].includes(process.env.NATIVEWIND_OS);
const flexBasis = [18, 27, ...Object.keys(defaultTheme.spacing).filter(Number)].map((step) => [
    step,
    isForPhone ? fontScale(step * 4) : `${step / 4}rem`,
]);

module.exports = {
    content: [`${__dirname}/{app,components}/**/*.{js,jsx}`],
    presets: [require('nativewind/preset')],
    darkMode: 'class',
    theme: {
        colors: { transparent: 'transparent', ...Object.fromEntries(tokens) },
        spacing: Object.fromEntries(spacing),
        fontFamily: {
            grotesk: ['SpaceGrotesk_400Regular', 'system-ui', 'sans-serif'],
            'grotesk-medium': ['SpaceGrotesk_500Medium', 'system-ui', 'sans-serif'],
            'grotesk-bold': ['SpaceGrotesk_700Bold', 'system-ui', 'sans-serif'],
        },
        extend: {
            flexBasis: Object.fromEntries(flexBasis),
            borderRadius: { xl: '12px', '2xl': '16px', card: '28px' },
            maxWidth: { column: '760px', wide: '1120px' },
        },
    },
    plugins: [({ addBase }) => addBase({ ':root': variables(palette.light), '.dark:root': variables(palette.dark) })],
};
