import { deferred } from '../ui/deferred';

export const PhotoViewer = deferred(() => import('../ui/gestures'), 'Lightbox');
