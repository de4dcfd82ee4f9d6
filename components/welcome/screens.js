export { CommunityPickerScreen } from './CommunityPickerScreen';
export { FinishSignInScreen } from './FinishSignInScreen';
export { JoinScreen } from './JoinScreen';
export { NameScreen } from './NameScreen';
export { NewCommunityScreen } from './NewCommunityScreen';
export { SignInScreen } from './SignInScreen';
