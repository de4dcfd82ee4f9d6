export { VotersScreen } from '../polls/VotersScreen';
export { EditPostScreen } from './EditPostScreen';
export { NewPostScreen } from './NewPostScreen';
export { PostScreen } from './PostScreen';
