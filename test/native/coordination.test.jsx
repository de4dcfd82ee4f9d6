import { waitFor } from '@testing-library/react-native';
import { backend, openApp, press, sees, type } from '../support/native/app';

const stored = (world, path, expected) =>
    waitFor(async () => expect(await world.readAll(path)).toMatchObject(expected));

test('a post is written and shows on the wall', async () => {
    const world = await backend.createWorld();
    await openApp(world.omar, world.href());
    await press('New post', 'link');
    await type('Your post', 'The van is **loaded**');
    await press('Post to 5 people');
    await sees('loaded');
    await stored(world, 'posts', [{ body: 'The van is **loaded**' }]);
});

test('a sub-task is ticked', async () => {
    const world = await backend.createWorld();
    await openApp(world.vera, world.href(`tasks/${await backend.addTask(world)}`));
    await press(/Gloves/, 'checkbox');
    await sees('1 of 3');
    await stored(world, 'tasks', [{ status: 'inProgress' }]);
});

test('a message is sent', async () => {
    const world = await backend.createWorld();
    await openApp(world.vera, world.href('chat/all'));
    await type('Message', 'On my way');
    await press('Send');
    await sees('On my way');
    await stored(world, 'threads/all/messages', [{ body: 'On my way' }]);
});
