import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen, waitFor } from '@testing-library/react-native';
import { addNetworkStateListener } from 'expo-network';
import { Platform } from 'react-native';
import { backend, openApp, press, sees, type } from '../support/native/app';

const setConnected = (isConnected) => act(() => addNetworkStateListener.mock.calls[0][0]({ isConnected }));

/** Chooses a moment in the system's picker: a dialog on Android, part of a sheet on iOS. */
async function pickIn(label, moment) {
    const dialog = jest
        .spyOn(DateTimePickerAndroid, 'open')
        .mockImplementation(({ onValueChange }) => onValueChange({}, moment));
    await press(label);
    if (Platform.OS === 'android') return expect(dialog).toHaveBeenCalled();
    await sees('Done');
    act(() => screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, moment));
    return press('Done');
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
