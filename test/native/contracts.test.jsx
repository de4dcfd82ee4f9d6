import { File } from 'expo-file-system';
import { connect, connection } from '../../data/connection';
import { createLocalMedia } from '../../dev/standIns/localMedia';
import { createLocalPush } from '../../dev/standIns/localPush';
import { localServices } from '../../dev/standIns/localServices';
import { originOf } from '../../dev/standIns/origins';
import { signInAs } from '../../dev/standIns/signInAs';
import { download, testMediaStore } from '../contracts/mediaStore';
import { testPushService } from '../contracts/pushService';
import { cachedFile } from '../support/native/files';

const { backend } = globalThis;

beforeAll(() => void connect(localServices()));

function load(url) {
    if (!url.startsWith('file:')) return download(url);
    const file = new File(url);
    return file.exists ? file.bytes() : null;
}

testMediaStore(test, { openStore: () => createLocalMedia(originOf('media')), uriOf: cachedFile, load });

testPushService(test, async () => {
    const person = await backend.createPerson('Wen Zhao');
    const account = backend.userRef(person.id);
    await signInAs(person.email);
    return {
        service: createLocalPush(connection.db),
        userId: person.id,
        deviceTokens: () => backend.readAll(account.collection('deviceTokens')),
        async notify(notice) {
            const notification = { ...notice, communityId: 'harbour', push: true, createdAt: Date.now() };
            return backend.read(await account.collection('notifications').add(notification));
        },
    };
});
