import { personalStorage } from '../utils/deviceStorage';
import { currentCommunityId, myId } from './session';

/** Unsent typing, kept on the device under a name within the open community. */
export function draftNamed(name) {
    const storage = personalStorage(myId(), `drafts/${currentCommunityId()}`);
    return {
        load: () => storage.get(name),
        save: (value) => storage.set(name, value),
        discard: () => storage.remove(name),
    };
}
