import DateTimePicker from '@react-native-community/datetimepicker';
import { act, screen, waitFor } from '@testing-library/react-native';
import { addNetworkStateListener } from 'expo-network';
import { shareAsync } from 'expo-sharing';
import { NativeModules, Platform } from 'react-native';
import { backend, openApp, press, sees, type } from '../support/native/app';

const setConnected = (isConnected) => act(() => addNetworkStateListener.mock.calls[0][0]({ isConnected }));

/** Chooses a moment in the system's picker: a dialog on Android, part of a sheet on iOS. */
async function pickIn(label, moment) {
    for (const dialog of [NativeModules.RNCDatePicker, NativeModules.RNCTimePicker]) {
        dialog.open.mockResolvedValue({ action: 'dateSetAction', timestamp: moment.getTime(), utcOffset: 0 });
    }
    await press(label);
    if (Platform.OS === 'android') return;
    await sees('Done');
    act(() => screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, moment));
    await press('Done');
}

test('an event is planned with the phone’s pickers, in the community’s zone', async () => {
    const world = await backend.createWorld({ timeZone: 'Asia/Tokyo' });
    await openApp(world.omar, world.href('events/new'));
    await type('Title', 'Beach day');
    await pickIn(/^Starts date/, new Date('2099-06-12T00:00Z'));
    await pickIn(/^Starts time/, new Date('2000-01-01T09:30Z'));
    await press('Invite everyone (5)');
    await sees('Are you coming?');
    expect(await world.readAll('events')).toMatchObject([
        { startsAt: Date.UTC(2099, 5, 12, 0, 30), endsAt: Date.UTC(2099, 5, 12, 2, 30) },
    ]);
});

test('an answer given offline waits, and takes its place on reconnecting', async () => {
    const world = await backend.createWorld();
    const event = await backend.planEvent(world, { capacity: 3 });
    await openApp(world.vera, event.href);
    await sees('Are you coming?');
    setConnected(false);
    await press('Going', 'radio');
    await sees('Waiting to send');
    setConnected(true);
    await sees('You’re going');
    await waitFor(async () => expect(await event.seats()).toEqual(['Vera going']));
});

test('a calendar file is shared without the globals that Hermes lacks', async () => {
    const world = await backend.createWorld();
    await openApp(world.vera, (await backend.planEvent(world)).href);
    await sees('Are you coming?');
    Object.defineProperty(globalThis, 'crypto', { value: undefined, writable: true });
    await press('Add to calendar');
    await waitFor(() =>
        expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/Sorting-night\.ics$/), {
            mimeType: 'text/calendar',
        }),
    );
});
