import { signOut } from './account';
import { ask } from './ask';
import { removeFiles } from './photos';

/** The communities in which I am the only admin: `{ toHandOver, toClose }`. */
export const listSoleCharges = () => ask('listSoleCharges');

export async function deleteAccount() {
    const { storageKeys } = await ask('deleteAccount');
    await removeFiles(storageKeys);
    // Signing out waits for the removals.
    await signOut();
}
