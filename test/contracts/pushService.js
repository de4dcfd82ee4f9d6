import assert from 'node:assert/strict';

const nextMessage = (service) =>
    new Promise((resolve) => {
        const stop = service.onMessage((message) => {
            stop();
            resolve(message);
        });
    });

function titlesFrom(service) {
    const titles = [];
    return { titles, stop: service.onMessage(({ title }) => titles.push(title)) };
}

/**
 * What the app relies on in a PushService, as tests for any runner's `test(name, body)`. `signIn()` signs a new person
 * in, and gives `{ service, userId, deviceTokens, notify }`: `deviceTokens()` reads their token records, and
 * `notify({ title, body, path })` has the server write them a notification and gives its `{ id, communityId }`.
 */
export function testPushService(test, signIn) {
    async function deliver({ service, notify }, title) {
        const notice = { title, body: 'Bring boots.', path: 'events' };
        const [message, written] = await Promise.all([nextMessage(service), notify(notice)]);
        assert.deepEqual({ ...message }, { ...notice, id: written.id, communityId: written.communityId });
    }

    test('a PushService keeps one token for a device while it is registered', async () => {
        const { service, userId, deviceTokens } = await signIn();
        await service.unregister();
        await service.register(userId);
        await service.register(userId);
        const [record, ...others] = await deviceTokens();
        assert.equal(record.userId, userId);
        assert.ok(record.token);
        assert.equal(others.length, 0);
        await service.unregister();
        assert.equal((await deviceTokens()).length, 0);
    });

    test('a PushService delivers each message once, until its handler is taken off', async () => {
        const device = await signIn();
        await device.service.register(device.userId);
        const { titles, stop } = titlesFrom(device.service);
        await deliver(device, 'First');
        await deliver(device, 'Second');
        stop();
        await deliver(device, 'Third');
        assert.deepEqual(titles, ['First', 'Second']);
        await device.service.unregister();
    });

    test('a PushService delivers nothing that was written while the device was not registered', async () => {
        const device = await signIn();
        const { titles } = titlesFrom(device.service);
        await device.service.register(device.userId);
        await device.service.unregister();
        await device.notify({ title: 'Missed', body: '', path: '' });
        await device.service.register(device.userId);
        await deliver(device, 'Heard');
        assert.deepEqual(titles, ['Heard']);
        await device.service.unregister();
    });
}
