export { AlbumScreen } from './AlbumScreen';
export { AlbumsScreen, AlbumsTab } from './AlbumsScreen';
