import Constants, { ExecutionEnvironment } from 'expo-constants';

const CHANNEL = { id: 'community', name: 'Community' };

// notifee throws on import where its native module is missing, as in Expo Go, which then has badges only.
const library =
    Constants.executionEnvironment === ExecutionEnvironment.StoreClient ? null : require('@notifee/react-native');
const notifee = library?.default;

const isAllowed = (settings) => settings.authorizationStatus >= library.AuthorizationStatus.AUTHORIZED;

export const askToNotify = async () => Boolean(notifee) && isAllowed(await notifee.requestPermission());

export async function showNotification({ id, title, body, communityId, path }) {
    const channelId = await notifee.createChannel(CHANNEL);
    const android = { channelId, pressAction: { id: 'default' } };
    await notifee.displayNotification({
        id,
        title: asText(title),
        body: asText(body),
        data: { communityId, path },
        android,
    });
}

/** Android reads a notification's text as HTML. */
function asText(text) {
    return process.env.EXPO_OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

export const setAppBadge = (count) => notifee?.setBadgeCount(count);

/** Calls `open({ communityId, path })` for a pressed notification, also for the one that started the app. */
export function onNotificationPress(open) {
    if (!notifee) return undefined;
    const onEvent = async ({ type, detail }) => type === library.EventType.PRESS && open(detail.notification.data);
    // On iOS the press that starts the app arrives as a foreground event as well.
    if (process.env.EXPO_OS === 'android') {
        notifee.getInitialNotification().then((initial) => initial && open(initial.notification.data));
    }
    notifee.onBackgroundEvent(onEvent);
    return notifee.onForegroundEvent(onEvent);
}

/** Phones ask at sign-in, so there is nothing left to offer. */
export const offerToNotify = () => null;
