import { initializeApp } from 'firebase/app';
import * as firestore from 'firebase/firestore';

// Each start of an app gets fresh copies of the app's own modules; these libraries hold no state of theirs.
const SHARED_LIBRARIES = [
    'firebase/firestore',
    'firebase/functions',
    'react',
    'react-native',
    'luxon',
    'valibot',
    'expo-file-system',
    'expo-image-manipulator',
    'expo-image-picker',
];
const libraries = SHARED_LIBRARIES.map((name) => [name, require(name)]);

const [HOST, PORT] = process.env.FIRESTORE_EMULATOR_HOST.split(':');

firestore.setLogLevel('silent');

/** AsyncStorage over a map. Once its app has been killed, no call returns. */
function storageOn(disk, life) {
    const methods = {
        getItem: (key) => disk.get(key) ?? null,
        setItem: (key, value) => disk.set(key, value),
        getAllKeys: () => [...disk.keys()],
        multiGet: (keys) => keys.map((key) => [key, disk.get(key)]),
        multiRemove: (keys) => keys.forEach((key) => disk.delete(key)),
    };
    const whileAlive =
        (method) =>
        async (...args) =>
            life.isOver ? new Promise(() => {}) : method(...args);
    return Object.fromEntries(Object.entries(methods).map(([name, method]) => [name, whileAlive(method)]));
}

/** A member's phone, running the app's real data layer. */
export class Device {
    #disk = new Map();
    #isConnected = true;
    #starts = 0;
    #life = null;

    constructor(person, communityId) {
        this.person = person;
        this.communityId = communityId;
    }

    async start() {
        const life = (this.#life = {});
        const firebase = initializeApp(
            { projectId: process.env.GCLOUD_PROJECT },
            `${this.person.id} ${this.#starts++}`,
        );
        life.db = firestore.getFirestore(firebase);
        firestore.connectFirestoreEmulator(life.db, HOST, Number(PORT), {
            mockUserToken: { sub: this.person.id, email_verified: true },
        });

        jest.isolateModules(() => {
            for (const [name, library] of libraries) jest.doMock(name, () => library);
            jest.doMock('@react-native-async-storage/async-storage', () => storageOn(this.#disk, life));
            jest.doMock('expo-network', () => ({
                getNetworkStateAsync: async () => ({ isConnected: this.#isConnected }),
                addNetworkStateListener: (listener) => (life.onNetwork = listener),
            }));
            const modules = [
                'connection',
                'session',
                'network',
                'sync/outbox',
                'rsvps',
                'posts',
                'comments',
                'polls',
                'messages',
                'taskActions',
            ];
            this.app = Object.assign({}, ...modules.map((name) => require(`../../data/${name}`)));
        });

        this.app.connect({ db: life.db });
        this.app.useSession.setState({ known: true, user: this.person, communityId: this.communityId });
        await this.app.watchNetwork();
        await this.app.resumeOutbox(this.person.id);
    }

    /** Ends the app at once, with whatever it had on the wire. */
    kill() {
        this.#life.isOver = true;
        this.app.useNetwork.setState({ online: false });
        return firestore.terminate(this.#life.db);
    }

    async setConnected(isConnected) {
        this.#isConnected = isConnected;
        this.#life.onNetwork({ isConnected });
    }

    get unsent() {
        return this.app.useOutbox.getState().entries;
    }
}
