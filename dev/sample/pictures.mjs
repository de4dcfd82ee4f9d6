import { originOf } from '../runner/visitors.mjs';
import { createServedMedia } from '../standIns/servedMedia.mjs';

const WIDTH = 1600;
const HEIGHT = 1200;

/** Morning, sunset, autumn, dawn and dusk. Hills run from far to near. */
const MOODS = [
    {
        sky: ['#5fb4f0', '#e3f4ff'],
        sun: '#fffbe0',
        hills: ['#a3c9dc', '#7db89a', '#5aa267'],
        trees: ['#1f6647', '#2f7d4f'],
        water: '#2f8fd0',
    },
    {
        sky: ['#6d5aa8', '#ffc48c'],
        sun: '#fff1c2',
        hills: ['#c98f9b', '#8a6a8f', '#4d5470'],
        trees: ['#262c45', '#333b58'],
        water: '#e08a78',
    },
    {
        sky: ['#8fc6de', '#fdf0d2'],
        sun: '#ffffff',
        hills: ['#c2c3b4', '#c9ab68', '#9a9645'],
        trees: ['#c2571f', '#e39a2d'],
        water: '#4b8fa8',
    },
    {
        sky: ['#a9c8ee', '#ffe0dc'],
        sun: '#fff8ec',
        hills: ['#c3c4dd', '#93b5b4', '#679b84'],
        trees: ['#2d5f55', '#f0a9bd'],
        water: '#7fa9d6',
    },
    {
        sky: ['#16305e', '#8fd0d0'],
        sun: '#f4fbff',
        hills: ['#5d93a8', '#356f80', '#1f5058'],
        trees: ['#0d2b33', '#153c42'],
        water: '#27628f',
    },
];

const BOATS = ['#ef4444', '#facc15', '#f97316'];

/** `between(low, high)`, giving the same numbers for the same seed. */
function diceOf(seed) {
    let throws = 0;
    return (low, high) =>
        Math.round(low + (high - low) * ((Math.abs(Math.sin(seed * 91.7 + ++throws * 12.9)) * 1e4) % 1));
}

const several = (count, draw) => Array.from({ length: count }, (_, index) => draw(index)).join('');

function ridge(between, base, height, fill) {
    const curves = several(4, (index) => {
        const y = base - between(0, height);
        return `S${index * 400 + 230} ${y} ${index * 400 + 400} ${y}`;
    });
    return `<path d="M0 ${base - between(0, height)}${curves}V${HEIGHT}H0Z" fill="${fill}"/>`;
}

const placed = (x, y, scale, shapes) => `<g transform="translate(${x} ${y}) scale(${scale})">${shapes}</g>`;

const CLOUD =
    '<path d="M0 0a34 34 0 0 1 22-60a58 58 0 0 1 108-18a42 42 0 0 1 62 26a27 27 0 0 1 0 52Z" fill="#fff" opacity=".55"/>';
const BIRD =
    '<path d="M-20 0q10-13 20 0q10-13 20 0" fill="none" stroke="#1e293b" stroke-width="4" stroke-linecap="round" opacity=".6"/>';
const TRUNK = '<rect x="-5" y="-50" width="10" height="52" rx="3" fill="#3b2c2a"/>';
const CROWNS = [
    'M0-170l30 58h-14l28 46h-16l26 42h-108l26-42h-16l28-46h-14Z',
    'M-30-38a32 32 0 0 1-10-60a41 41 0 0 1 80 0a32 32 0 0 1-10 60Z',
];

const canoe = (fill) =>
    `<ellipse cy="26" rx="125" ry="9" fill="#fff" opacity=".3"/><circle cy="-66" r="14" fill="#c68863"/>
    <rect x="-17" y="-50" width="34" height="56" rx="13" fill="#f8fafc"/><path d="M-125-16q125 26 250 0q-22 42-70 42h-110q-48 0-70-42Z" fill="${fill}"/>
    <path d="M-12-56l62 96" stroke="#3b2c2a" stroke-width="7" stroke-linecap="round"/>`;

function drawRiver(seed) {
    const between = diceOf(seed);
    const { sky, sun, hills, trees, water } = MOODS[seed % MOODS.length];
    const [horizon, source, sway, phase] = [between(520, 660), between(620, 980), between(140, 300), between(0, 6)];

    // `depth` runs from 0 at the horizon to 1 at the bottom edge; `side` is -1 on the left bank and 1 on the right.
    const at = (depth, side = 0) => [
        Math.round(
            source + Math.sin(phase + 8 * Math.sqrt(depth)) * sway * (0.25 + depth / 2) + side * (18 + 520 * depth),
        ),
        Math.round(horizon + (HEIGHT - horizon) * depth),
    ];
    const bank = (side) => several(61, (step) => `${at((side < 0 ? step / 60 : 1 - step / 60) ** 2, side)} `);
    const ripple = () =>
        placed(
            ...at(between(15, 98) / 100, between(-60, 45) / 100),
            1,
            `<rect width="${between(30, 90)}" height="5" rx="3" fill="#fff" opacity=".35"/>`,
        );
    function tree(index) {
        const [depth, side] = [0.03 + (index / 24) ** 2, index % 2 ? 1 : -1];
        const [x, y] = at(depth, side);
        return placed(
            x + side * between(70, 560 - 400 * depth),
            y,
            0.4 + 2 * depth,
            `${TRUNK}<path d="${CROWNS[between(0, 1)]}" fill="${trees[between(0, 1)]}"/>`,
        );
    }

    return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" viewBox="0 0 ${WIDTH} ${HEIGHT}">
        <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${sky[0]}"/><stop offset=".85" stop-color="${sky[1]}"/></linearGradient>
        <linearGradient id="water" x2="0" y2="1"><stop stop-color="${sky[1]}"/><stop offset=".8" stop-color="${water}"/></linearGradient>
        <rect width="${WIDTH}" height="${horizon}" fill="url(#sky)"/>
        ${placed(between(350, 1250), between(220, 380), 1, `<circle r="135" fill="${sun}" opacity=".2"/><circle r="76" fill="${sun}"/>`)}
        ${several(3, (index) => placed(index * 520 + between(0, 260), between(150, 340), between(8, 15) / 10, CLOUD))}
        ${several(between(0, 4), () => placed(between(400, 1200), between(180, 340), 1, BIRD))}
        ${ridge(between, horizon - 70, 190, hills[0])}${ridge(between, horizon - 15, 100, hills[1])}
        <rect y="${horizon}" width="${WIDTH}" height="${HEIGHT}" fill="${hills[2]}"/>
        <polygon points="${bank(-1)}${bank(1)}" fill="url(#water)"/>
        ${several(14, ripple)}
        ${seed % 3 ? placed(...at(between(40, 62) / 100), 1, canoe(BOATS[between(0, 2)])) : ''}
        ${several(24, tree)}
    </svg>`;
}

/** Draws a river scene, a different one for each whole number, and stores it: `{ storageKey, width, height }`. */
export async function storePicture(seed) {
    const mimeType = 'image/svg+xml';
    const uri = `data:${mimeType},${encodeURIComponent(drawRiver(seed))}`;
    const { storageKey } = await createServedMedia(originOf('media')).upload({ uri, mimeType });
    return { storageKey, width: WIDTH, height: HEIGHT };
}
