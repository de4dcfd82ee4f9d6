import { PROJECT_ID } from './addresses.mjs';

/** What the Auth emulator would have mailed, newest first: `{ email, oobCode, oobLink }`. */
export async function readMailbox(authOrigin) {
    const response = await fetch(`${authOrigin}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
    return (await response.json()).oobCodes.reverse();
}
