const { palette } = require('./utils/palette');

const channels = (hex) => [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16)).join(' ');
const variables = (colors) =>
    Object.fromEntries(Object.entries(colors).map(([name, hex]) => [`--${name}`, channels(hex)]));
const tokens = Object.keys(palette.light).map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]);

module.exports = {
    content: [`${__dirname}/{app,components}/**/*.{js,jsx}`],
    presets: [require('nativewind/preset')],
    darkMode: 'class',
    theme: {
        colors: { transparent: 'transparent', ...Object.fromEntries(tokens) },
        fontFamily: {
            grotesk: ['SpaceGrotesk_400Regular', 'system-ui', 'sans-serif'],
            'grotesk-medium': ['SpaceGrotesk_500Medium', 'system-ui', 'sans-serif'],
            'grotesk-bold': ['SpaceGrotesk_700Bold', 'system-ui', 'sans-serif'],
        },
        extend: { borderRadius: { card: '28px' }, maxWidth: { column: '760px', wide: '1120px' } },
    },
    plugins: [({ addBase }) => addBase({ ':root': variables(palette.light), '.dark:root': variables(palette.dark) })],
};
