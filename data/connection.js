/**
 * What the entry handed in: Firebase's `auth`, `db` and `functions`, the web app's address, the phone apps' id, and
 * optionally a PushService, a MediaStore and a panel for the sign-in screen. Set once, before the first render.
 */
export const connection = {
    auth: null,
    db: null,
    functions: null,
    webUrl: null,
    appId: null,
    pushService: null,
    mediaStore: null,
    SignInPanel: null,
};

export const connect = (services) => Object.assign(connection, services);
