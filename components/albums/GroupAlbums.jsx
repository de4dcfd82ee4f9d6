export const GroupAlbums = () => null;
