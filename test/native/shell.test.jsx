import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';
import { redirectSystemPath } from '../../app/+native-intent';
import { backend, findControl, openApp, press, sees, type } from '../support/native/app';

const deviceTokensOf = (person) => backend.readAll(backend.userRef(person.id).collection('deviceTokens'));
const promoteWen = (world) => world.as(world.ada, 'changeRole', { userId: world.wen.id, role: 'organizer' });

test('a visitor signs in by a link that opens over the sign-in screen, and Back never leads there', async () => {
    const email = backend.uniqueEmail();
    await openApp(null, '/');
    await type('E-mail address', email);
    await press('Send me a link');
    await sees(`We sent a link to ${email}`);

    const path = await backend.signInLinkFor(email, '/');
    await act(() => router.navigate(redirectSystemPath({ path })));
    await press('Finish signing in');
    await type('Your name', 'Pat Quinn');
    await press('Continue');
    await sees('Create a community');
    expect(router.canGoBack()).toBe(false);
});

test('a mailed link that opens the closed app leads to the finishing screen', () => {
    const continueUrl = encodeURIComponent(
        `https://app.example.org/finish-sign-in?next=${encodeURIComponent('/join/ACDE3467')}`,
    );
    const action = `https://demo.firebaseapp.com/__/auth/action?mode=signIn&oobCode=abc&continueUrl=${continueUrl}`;
    const path = `https://demo.firebaseapp.com/__/auth/links?link=${encodeURIComponent(action)}`;
    expect(redirectSystemPath({ path })).toBe('/finish-sign-in?oobCode=abc&next=%2Fjoin%2FACDE3467');
    const scanned = `https://eur01.safelinks.protection.outlook.com/?url=${encodeURIComponent(path)}&reserved=0`;
    expect(redirectSystemPath({ path: scanned })).toBe(redirectSystemPath({ path }));
    expect(redirectSystemPath({ path: 'goodturn://c/abc/events' })).toBe('goodturn://c/abc/events');
    expect(redirectSystemPath({ path: '/?oobCode=abc&next=//elsewhere.example' })).toBe(
        '/finish-sign-in?oobCode=abc&next=%2F',
    );
});

if (Platform.OS === 'android') {
    test('from a link that opened the closed app, Back leads up to Home and only then out', async () => {
        const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
        const pressBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));
        const world = await backend.createWorld();
        await openApp(world.vera, world.href(`groups/${world.crew}`));
        await sees('Saturday Crew');
        await pressBack();
        await findControl(/^Saturday Crew/, 'link');
        await pressBack();
        await sees('No posts yet');
        expect(exitApp).not.toHaveBeenCalled();
        await pressBack();
        expect(exitApp).toHaveBeenCalledTimes(1);
    });
}

test('an organizer makes a group in the bottom sheet', async () => {
    const world = await backend.createWorld();
    await openApp(world.omar, world.href());
    await press('More', 'link');
    await press('Groups', 'link');
    await press('New group');
    await type('Name', 'Drivers');
    await press('Create group');
    await sees('Nobody here yet');
});

test('a push reaches notifee, and pressing it opens its item', async () => {
    const world = await backend.createWorld();
    await openApp(world.wen, world.href());
    await waitFor(async () => expect(await deviceTokensOf(world.wen)).toMatchObject([{ platform: Platform.OS }]));
    await promoteWen(world);
    await waitFor(() => expect(notifee.displayNotification).toHaveBeenCalledTimes(1));

    const [notification] = notifee.displayNotification.mock.lastCall;
    expect(notification.title).toBe('Your role is now Organizer');
    await act(() => notifee.onForegroundEvent.mock.lastCall[0]({ type: EventType.PRESS, detail: { notification } }));
    await sees('Member since');
});

test('a notification that starts the app opens its item, in its own community', async () => {
    const [world, garden] = [await backend.createWorld(), await backend.createWorld()];
    await backend.enrol(garden.id, [world.wen]);
    const notification = { data: { communityId: garden.id, path: `groups/${await garden.addGroup('Weeders')}` } };
    if (Platform.OS === 'android') notifee.getInitialNotification.mockResolvedValueOnce({ notification });
    await openApp(world.wen, world.href());
    if (Platform.OS === 'ios') {
        await sees('No posts yet');
        await act(() =>
            notifee.onForegroundEvent.mock.lastCall[0]({ type: EventType.PRESS, detail: { notification } }),
        );
    }
    await sees('Weeders');
});

test('with push denied there are badges only', async () => {
    notifee.displayNotification.mockClear();
    notifee.requestPermission.mockResolvedValue({ authorizationStatus: AuthorizationStatus.DENIED });
    const world = await backend.createWorld();
    await openApp(world.wen, world.href());
    await promoteWen(world);
    expect(await screen.findByRole('link', { name: 'Notifications, 1 new' })).toBeOnTheScreen();
    expect(notifee.displayNotification).not.toHaveBeenCalled();
    expect(await deviceTokensOf(world.wen)).toHaveLength(0);
});
