const openers = new Set();

/**
 * Browsers show their prompt only after a press, and hold an unprompted one against the site. So this resolves once
 * the person has allowed notifications through `offerToNotify`, now or earlier.
 */
export async function askToNotify() {
    if (!('Notification' in window)) return false;
    const permission = await navigator.permissions.query({ name: 'notifications' });
    if (permission.state === 'prompt') await new Promise((resolve) => (permission.onchange = resolve));
    return permission.state === 'granted';
}

/** The function that shows the browser's prompt, or null once it has been answered. */
export const offerToNotify = () =>
    window.Notification?.permission === 'default' ? () => Notification.requestPermission() : null;

export async function showNotification({ id, title, body, communityId, path }) {
    const notification = new Notification(title, { body, tag: id, icon: '/icon-192.png' });
    notification.onclick = () => {
        window.focus();
        for (const open of openers) open({ communityId, path });
    };
}

export const setAppBadge = (count) => navigator.setAppBadge?.(count).catch(() => {});

export function onNotificationPress(open) {
    openers.add(open);
    return () => openers.delete(open);
}
