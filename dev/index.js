import { start } from '../start';
import { localServices } from './standIns/localServices';

// Set this in a browser's console to see the app as a deployment without a PushService and a MediaStore has it.
const isBare = globalThis.localStorage?.getItem('goodturn-dev/services') === 'none';

start({ ...localServices(), ...(isBare && { pushService: null, mediaStore: null }) });
