export { ReachScreen } from './ReachScreen';
