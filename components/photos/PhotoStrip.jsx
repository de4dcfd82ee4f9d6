export const PhotoStrip = () => null;
