/** Fills carry white text, so they are the same in both schemes. */
const fills = {
    white: '#ffffff',
    black: '#000000',
    'fill-blue': '#2563eb',
    'fill-indigo': '#4338ca',
    'fill-purple': '#7e22ce',
    'fill-teal': '#047857',
    'fill-green': '#15803d',
    'fill-amber': '#b45309',
    'fill-red': '#c81e1e',
    'fill-slate': '#475569',
};

/** Every text colour keeps a contrast of 4.5 on page, card, well and its own tint. */
export const palette = {
    light: {
        ...fills,
        page: '#ffffff',
        card: '#f8fafc',
        well: '#eef2f7',
        line: '#e2e8f0',
        ink: '#0f172a',
        soft: '#535e70',
        accent: '#1d4ed8',
        good: '#166534',
        warn: '#9a4508',
        bad: '#b01a1a',
        plum: '#7e22ce',
    },
    dark: {
        ...fills,
        page: '#0a0a0a',
        card: '#111214',
        well: '#1a1f2b',
        line: '#1e293b',
        ink: '#ffffff',
        soft: '#94a3b8',
        accent: '#60a5fa',
        good: '#4ade80',
        warn: '#fbbf24',
        bad: '#f87171',
        plum: '#c084fc',
    },
};
