export { ThreadScreen } from './ThreadScreen';
export { ThreadsScreen } from './ThreadsScreen';
