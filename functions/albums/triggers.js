import { onWritten } from '../core/trigger.js';
import { summarizeAlbum } from './summarizeAlbum.js';

export const onAlbumPhoto = onWritten('communities/{communityId}/albums/{albumId}/photos/{photoId}', summarizeAlbum);
