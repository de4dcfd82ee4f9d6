import { readdirSync } from 'node:fs';
import notifee from '@notifee/react-native';
import { act, configure, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { loadDeferred } from '../../../components/ui/deferred';
import { finishSignIn, startSession } from '../../../data/account';
import { connect } from '../../../data/connection';
import { useSession } from '../../../data/session';
import { localServices } from '../../../dev/standIns/localServices';

export const { backend } = globalThis;

// What Metro's `require.context` gives the router.
const routes = Object.assign((file) => jest.requireActual(`../../../app/${file}`), {
    keys: () =>
        readdirSync('app', { recursive: true })
            .filter((file) => /\.jsx?$/.test(file))
            .map((file) => `./${file}`),
});
const laidOut = new WeakSet();
const errors = [];

configure({ asyncUtilTimeout: 60_000 });

beforeAll(async () => {
    // A cold compile blocks for longer than Firestore waits for its first answer, so it comes first.
    routes.keys().forEach(routes);
    await loadDeferred();
    notifee.getInitialNotification.mockResolvedValue(null);
    connect(localServices());
    await startSession();
    // Snapshots from a real server arrive when they will, so React's advice to wrap them in act() cannot be followed.
    jest.spyOn(console, 'error').mockImplementation(
        (...message) => !String(message[0]).includes('act(') && errors.push(message),
    );
});

afterEach(() => expect(errors.splice(0)).toEqual([]));

/** Renders the whole app against the emulators, signed in as `person` (or as nobody), at an address. */
export async function openApp(person, href) {
    if (person && person.id !== useSession.getState().user?.id) {
        const link = await backend.signInLinkFor(person.email, '/');
        await finishSignIn(person.email, new URL(link).searchParams.get('oobCode'));
        await waitFor(() => expect(useSession.getState().user?.id).toBe(person.id));
    }
    render(<ExpoRoot context={routes} location={href} />);
}

/** Nothing measures views here, and lists draw no rows until something has. */
function layOut() {
    const layout = { x: 0, y: 0, width: 390, height: 120 };
    for (const view of screen.UNSAFE_root.findAll((node) => typeof node.type === 'string' && node.props.onLayout)) {
        if (laidOut.has(view)) continue;
        laidOut.add(view);
        const nativeEvent = { layout: view.type === 'RCTScrollView' ? { ...layout, height: 2000 } : layout };
        act(() => void view.props.onLayout({ nativeEvent, persist() {} }));
    }
}

const find = (query) =>
    waitFor(
        () => {
            layOut();
            return query()[0];
        },
        { interval: 200, onTimeout: (error) => error },
    );

export const findControl = (name, role = 'button') => find(() => screen.getAllByRole(role, { name }));

export const press = async (name, role) => userEvent.press(await findControl(name, role));

export const type = async (label, text) => userEvent.paste(await find(() => screen.getAllByLabelText(label)), text);

/** Fails unless the text shows in time. */
export const sees = (text) => find(() => screen.getAllByText(text));
