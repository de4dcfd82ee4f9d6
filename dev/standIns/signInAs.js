import { finishSignIn, mailSignInLink } from '../../data/account';
import { readMailbox } from '../mailbox.mjs';
import { originOf } from './origins';

/** Asks for a link, takes it from the emulator's mailbox and uses it. */
export async function signInAs(email) {
    await mailSignInLink(email, '/');
    const mails = await readMailbox(originOf('auth'));
    await finishSignIn(email, mails.find((mail) => mail.email === email).oobCode);
}
