export const ImportCard = () => null;
