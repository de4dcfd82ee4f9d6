import { readMailbox } from '../../dev/mailbox.mjs';
import { originOf } from '../../dev/runner/visitors.mjs';

/** Where the newest link that was mailed to an address leads. */
export async function mailedLink(email) {
    const { oobLink } = (await readMailbox(originOf('auth'))).find((mail) => mail.email === email);
    return (await fetch(oobLink, { redirect: 'manual' })).headers.get('location');
}
