import * as auth from 'firebase/auth';
import { AppState } from 'react-native';
import { invalid, Refusal } from '../functions/domain/refusal';
import { personalStorage, sharedStorage } from '../utils/deviceStorage';
import { connection } from './connection';
import { dropAllKept } from './media/keptFiles';
import { resumeRemovals } from './media/removals';
import { watchNetwork } from './network';
import { stopPush } from './push';
import { myId, useSession } from './session';
import { switchFeedsTo } from './sync/feeds';
import { rereadOutbox, resumeOutbox } from './sync/outbox';

const DEAD_LINK = 'This link has expired or was already used.';

const SIGN_IN_PROBLEMS = {
    'auth/invalid-action-code': () => new Refusal(DEAD_LINK, { code: 'dead-link' }),
    'auth/expired-action-code': () => new Refusal(DEAD_LINK, { code: 'dead-link' }),
    'auth/argument-error': () => new Refusal('This link is not complete.', { code: 'dead-link' }),
    'auth/invalid-email': () => invalid('email', 'Enter the address that the link was sent to.'),
    'auth/user-disabled': () => new Refusal('This account has been switched off.'),
    'auth/operation-not-allowed': () => new Refusal('Sign-in by e-mail link is not switched on in Firebase.'),
    'auth/unauthorized-continue-uri': () => new Refusal('This site is not among Firebase’s authorized domains.'),
    'auth/quota-exceeded': () =>
        new Refusal('No more e-mails can be sent today. Try again tomorrow.', { code: 'quota' }),
    'auth/too-many-requests': () => new Refusal('Too many tries. Wait a few minutes.', { code: 'quota' }),
};

function explain(error) {
    throw (
        SIGN_IN_PROBLEMS[error.code]?.() ?? new Refusal('That didn’t go through. Check your connection and try again.')
    );
}

async function adopt(user) {
    const session = useSession.getState();
    if (session.known && session.user?.id === user?.id) return;
    await Promise.all([switchFeedsTo(user?.id), resumeOutbox(user?.id), sharedStorage.set('user', user)]);
    useSession.setState({ known: true, user, communityId: null });
}

export async function startSession() {
    await watchNetwork();
    // Firebase asks its server before it names the user; the saved screens need not wait for that.
    const lastUser = await sharedStorage.get('user');
    if (lastUser) await adopt(lastUser);
    auth.onAuthStateChanged(connection.auth, (user) => adopt(user && { id: user.uid, email: user.email }));
    // Another tab may have been closed with something unsent, which must go before whatever is done here.
    AppState.addEventListener('change', (state) => state === 'active' && rereadOutbox());
}

/** Has Firebase mail a sign-in link that leads on to the screen at `next`. */
export function mailSignInLink(email, next) {
    const { webUrl, appId } = connection;
    const apps = appId && { iOS: { bundleId: appId }, android: { packageName: appId } };
    const url = `${webUrl}/finish-sign-in?next=${encodeURIComponent(next)}`;
    return auth.sendSignInLinkToEmail(connection.auth, email, { url, handleCodeInApp: true, ...apps }).catch(explain);
}

export async function requestSignIn(email, next) {
    await mailSignInLink(email, next);
    await sharedStorage.set('signInEmail', email);
}

export const requestedEmail = () => sharedStorage.get('signInEmail');

export async function finishSignIn(email, oobCode) {
    const query = new URLSearchParams({ mode: 'signIn', oobCode, apiKey: connection.auth.config.apiKey });
    await auth.signInWithEmailLink(connection.auth, email, `${connection.webUrl}?${query}`).catch(explain);
    await sharedStorage.remove('signInEmail');
}

/** Leaves nothing of the person on the device. */
async function forget(userId) {
    await adopt(null);
    await Promise.all([personalStorage(userId).removeWhere(() => true), dropAllKept(userId)]);
}

export async function signOut() {
    const userId = myId();
    await Promise.all([stopPush(), resumeRemovals(userId)]);
    await auth.signOut(connection.auth);
    await forget(userId);
}

/** A token outlives its deleted account by up to an hour, unless Firebase is asked. Resolves to whether it was gone. */
export async function signOutIfDeleted() {
    const user = connection.auth.currentUser;
    await user?.reload().catch(() => {});
    const isGone = Boolean(user) && !connection.auth.currentUser;
    if (isGone) await forget(user.uid);
    return isGone;
}
