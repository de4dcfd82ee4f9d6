export { ApprovalsScreen } from './ApprovalsScreen';
export { NewRequestScreen } from './NewRequestScreen';
export { RequestScreen } from './RequestScreen';
