export const SeenTag = () => null;
