// Everything that needs reanimated or gesture-handler loads through this one file, and so stays out of the first download.
export { Lightbox } from '../photos/Lightbox';
export { SlidingPanel } from './SlidingPanel';
