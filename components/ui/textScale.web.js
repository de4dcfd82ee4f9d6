const SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const textScale = () => SCALE;
