import fc from 'fast-check';
import { seatsOf } from '../../functions/domain/seats';
import { Device } from './Device';

const { backend } = globalThis;

const CLIENTS = 20;
const PLACES = 4;
const ACTIONS = Number(process.env.FAULT_ACTIONS ?? 250);
const SEED = Number(process.env.FAULT_SEED ?? 1);
const ACTIONS_PER_DELIVERY = 50;

const POLL = {
    question: 'When?',
    options: ['Mon', 'Tue', 'Wed'],
    multiChoice: false,
    anonymous: false,
    closesAt: null,
};
const postOf = (body, poll = null) => ({
    body,
    photos: [],
    poll,
    audience: { everyone: true, groupIds: [], userIds: [] },
});

const dice = fc.sample(fc.noBias(fc.nat()), { seed: SEED, numRuns: 20 * ACTIONS });
const roll = (sides) => dice.pop() % sides;
const pick = (list) => list[roll(list.length)];

async function arrange() {
    const world = await backend.createWorld();
    for (const permission of ['postCommunityWall', 'createPolls']) await world.permit(permission, 'volunteer');
    const devices = [];
    for (let count = 0; count < CLIENTS; count += 1)
        devices.push(new Device(await world.addMember(`Member ${count}`), world.id));
    const ids = devices.map(({ person }) => person.id);
    for (const device of devices) await device.start();

    const event = await backend.planEvent(world, { capacity: PLACES });
    const taskId = await backend.addTask(world, { assigneeIds: ids, subTasks: ids.map((id) => ({ id, title: id })) });
    await devices[0].app.publishPost('poll', postOf('', POLL));
    await drain(devices);
    return { world, devices, event, planned: await event.read(), taskId, triggers: backend.holdTriggers(world) };
}

/** An answer leaves its outbox only once its trigger has run. */
async function drain(devices, triggers) {
    for (const device of devices) await device.setConnected(true);
    const isSending = (device) => device.unsent.some(({ status }) => status === 'waiting');
    while (devices.some(isSending)) {
        await new Promise((resolve) => setTimeout(resolve, 100));
        if (triggers) await deliver(triggers, 0);
    }
}

/** Delivers triggers in any order, a third of them more than once, until only `leaving` are left. */
async function deliver({ collect, undelivered }, leaving) {
    await collect();
    while (undelivered.length > leaving) {
        const index = roll(undelivered.length);
        await undelivered[index]();
        if (roll(3) > 0) undelivered.splice(index, 1);
    }
}

/** What a member can do: how to choose its value, and how the app does it. */
const deedsIn = ({ planned, taskId }) => ({
    message: [String, (app, body) => app.sendMessage('all', { body, photos: [] })],
    post: [String, (app, body) => app.publishPost(`post${body}`, postOf(body))],
    comment: [String, (app, body) => app.addComment({ parentType: 'post', parentId: 'poll' }, body)],
    answer: [() => pick(['going', 'going', 'maybe', 'no']), (app, answer) => app.answerEvent(planned, answer)],
    vote: [() => roll(3), (app, optionId) => app.castVote({ id: 'poll', poll: POLL }, [optionId])],
    tick: [() => roll(2) === 0, (app, done) => app.tickSubTask({ id: taskId }, { id: app.myId(), title: '' }, done)],
});

const FAULTS = [
    (device) => device.setConnected(false),
    (device) => device.setConnected(true),
    (device) => device.setConnected(true),
    (device) => device.kill().then(() => device.start()),
];

test(
    `${CLIENTS} clients lose and double nothing in ${ACTIONS} actions under faults (seed ${SEED})`,
    async () => {
        const scene = await arrange();
        const { world, devices, event, taskId, triggers } = scene;
        const accepted = [];

        for (let turn = 1; turn <= ACTIONS; turn += 1) {
            const device = pick(devices);
            const [deed, [choose, perform]] = pick(Object.entries(deedsIn(scene)));
            const value = choose(turn);
            await perform(device.app, value);
            accepted.push({ userId: device.person.id, deed, value });
            await new Promise((resolve) => setTimeout(resolve, roll(25)));
            if (roll(3) === 0) await pick(FAULTS)(device);
            if (turn % ACTIONS_PER_DELIVERY === 0) await deliver(triggers, 15);
        }
        await drain(devices, triggers);
        await deliver(triggers, 0);
        expect(devices.flatMap((device) => device.unsent)).toEqual([]);

        const valuesOf = (deed, userId) =>
            accepted.filter((one) => one.deed === deed && (!userId || one.userId === userId)).map(({ value }) => value);
        const inOrder = async (path) =>
            (await world.readAll(path)).filter(({ body }) => body).sort((a, b) => a.createdAt - b.createdAt);
        const written = {
            message: await inOrder('threads/all/messages'),
            post: await inOrder('posts'),
            comment: await inOrder('posts/poll/comments'),
        };
        const seats = seatsOf(await event.read());
        const { subTasks } = await world.read(`tasks/${taskId}`);

        for (const { person } of devices) {
            for (const [deed, records] of Object.entries(written)) {
                expect(records.filter(({ authorId }) => authorId === person.id).map(({ body }) => body)).toEqual(
                    valuesOf(deed, person.id),
                );
            }
            const { number } = await world.read(`members/${person.id}`);
            expect(seats.find((seat) => seat.number === number)?.state.replace('waiting', 'going')).toBe(
                valuesOf('answer', person.id).at(-1),
            );
            expect(subTasks.find(({ id }) => id === person.id).done).toBe(valuesOf('tick', person.id).at(-1) ?? false);
            const told = (await world.inboxOf(person)).filter(({ title }) => title.endsWith('posted'));
            expect(told).toHaveLength(valuesOf('post').length - valuesOf('post', person.id).length);
        }

        const lastOf = (deed) => devices.map(({ person }) => valuesOf(deed, person.id).at(-1));
        const count = (list, wanted) => list.filter((value) => value === wanted).length;
        expect(
            count(
                seats.map(({ state }) => state),
                'going',
            ),
        ).toBe(Math.min(PLACES, count(lastOf('answer'), 'going')));
        expect((await world.read('posts/poll/results/tally')).counts).toEqual(
            [0, 1, 2].map((optionId) => count(lastOf('vote'), optionId)),
        );
        expect((await world.read('posts/poll')).commentCount).toBe(valuesOf('comment').length);
        expect((await world.read('threads/all')).lastAt).toBe(written.message.at(-1).createdAt);
        await Promise.all(devices.map((device) => device.kill()));
    },
    30 * 60_000,
);
