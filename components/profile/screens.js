export { DeleteAccountScreen } from './DeleteAccountScreen';
export { ProfileScreen } from './ProfileScreen';
