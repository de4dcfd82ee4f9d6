export const PhotoMosaic = () => null;
