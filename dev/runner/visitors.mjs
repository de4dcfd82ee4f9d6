import { getAuth } from 'firebase-admin/auth';
import { portsFrom } from '../addresses.mjs';

export const originOf = (service) => `http://127.0.0.1:${portsFrom(process.env.GOODTURN_PORT)[service]}`;

export const DEVICES = {
    phone: { viewport: { width: 390, height: 844 }, hasTouch: true },
    desk: { viewport: { width: 1440, height: 900 }, hasTouch: false },
};

export function signInLinkFor(email, next) {
    const url = `${originOf('app')}/finish-sign-in?next=${encodeURIComponent(next)}`;
    return getAuth().generateSignInWithEmailLink(email, { url, handleCodeInApp: true });
}

/** Signs a Playwright page in through a real link, which leads on to the screen at `next`. */
export async function signIn(page, { email }, next) {
    await page.goto(await signInLinkFor(email, next));
    await page.getByLabel('E-mail address').fill(email);
    await page.getByRole('button', { name: 'Finish signing in' }).click();
    await page.waitForURL(({ pathname }) => pathname !== '/finish-sign-in');
}
