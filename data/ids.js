import { collection, doc } from 'firebase/firestore';
import { connection } from './connection';

export const newId = () => doc(collection(connection.db, 'ids')).id;

let lastSequence = 0;

/** A number that rises with each call and across restarts. It orders writes that share a server time. */
export function nextSequence() {
    lastSequence = Math.max(lastSequence + 1, Date.now());
    return lastSequence;
}
