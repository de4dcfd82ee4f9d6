import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { check } from '../../functions/domain/fields.js';
import { applyAction, isOverdue, STATUS_NAMES } from '../../functions/domain/taskProgress.js';
import { newTask, revisedTask, taskSchema } from '../../functions/domain/tasks.js';
import { HOUR } from '../../functions/domain/time.js';
import { taskInput } from '../support/tasks.js';

const NOW = Date.UTC(2027, 3, 14);

const inputWith = (changes) => taskInput({ vera: { id: 'vera' } }, changes);
const taskWith = (changes) => newTask({ id: 'task', createdBy: 'omar' }, inputWith(changes), NOW);
const tick = (subTaskId, done = true) => ({ subTaskId, done });
const ALL_TICKS = ['gloves', 'pickers', 'bags'].map((id) => tick(id));

const after = (...actions) =>
    actions
        .map((action, index) => ({ id: `a${index}`, authorId: 'vera', createdAt: NOW + index, sequence: 0, ...action }))
        .reduce(applyAction, taskWith());

test('ticks start a task, finish it and reopen it', () => {
    assert.equal(after().status, 'open');
    assert.equal(after(tick('bags')).status, 'inProgress');
    assert.equal(after(...ALL_TICKS).status, 'done');
    assert.equal(after(...ALL_TICKS, tick('bags', false)).status, 'inProgress');
    assert.equal(after(tick('bags'), tick('bags', false)).status, 'open');
});

test('the newer of a tick and a chosen status wins, and a tick of nothing counts for nothing', () => {
    assert.equal(after(tick('bags'), { status: 'done' }).status, 'done');
    assert.equal(after({ status: 'done' }, tick('bags')).status, 'inProgress');
    assert.equal(after(...ALL_TICKS, { status: 'open' }).status, 'open');
    assert.equal(after({ status: 'done' }, tick('removed')).status, 'done');
});

test('within one server instant, the device’s own order decides', () => {
    const untick = { ...tick('gloves', false), createdAt: NOW, sequence: 10 };
    assert.equal(after(untick, { ...tick('gloves'), createdAt: NOW, sequence: 9 }).subTasks[0].done, false);
});

test('any order and any repetition of the same actions gives the same task', () => {
    const stamped = { authorId: fc.constantFrom('vera', 'omar'), createdAt: fc.nat(12), sequence: fc.nat(12) };
    const action = fc.oneof(
        fc.record({ ...stamped, subTaskId: fc.constantFrom('gloves', 'pickers', 'bags', 'gone'), done: fc.boolean() }),
        fc.record({ ...stamped, status: fc.constantFrom(...Object.keys(STATUS_NAMES)) }),
    );
    const histories = fc.array(action, { maxLength: 20 }).chain((drawn) => {
        const actions = drawn.map((fields, index) => ({ ...fields, id: `a${index}` }));
        const twice = [...actions, ...actions];
        return fc.tuple(fc.constant(actions), fc.shuffledSubarray(twice, { minLength: twice.length }));
    });
    fc.assert(
        fc.property(histories, ([actions, deliveries]) => {
            assert.deepEqual(deliveries.reduce(applyAction, taskWith()), actions.reduce(applyAction, taskWith()));
        }),
    );
});

test('editing keeps ticks through renaming and reordering, and the status follows what is left', () => {
    const edited = (task, ...ids) =>
        revisedTask(task, inputWith({ subTasks: ids.map((id) => ({ id, title: `New ${id}` })) }), NOW);
    const { subTasks } = edited(after(tick('bags')), 'bags', 'gloves');
    assert.deepEqual(
        subTasks.map(({ title, done, doneBy, position }) => [title, done, doneBy, position]),
        [
            ['New bags', true, 'vera', 0],
            ['New gloves', false, null, 1],
        ],
    );
    assert.equal(edited(after(tick('bags')), 'bags').status, 'done');
    assert.equal(edited(after(...ALL_TICKS), 'bags', 'rope').status, 'inProgress');
    assert.equal(edited(after(...ALL_TICKS)).status, 'done');
});

test('only a new due date or reminder arms the reminder, and never for a time that has passed', () => {
    const timing = { dueAt: NOW + 2 * HOUR, reminderMinutesBefore: 60 };
    const sent = { ...taskWith(timing), remindAt: null };
    const remindAtAfter = (changes) => revisedTask(sent, inputWith({ ...timing, ...changes }), NOW).remindAt;
    assert.equal(taskWith(timing).remindAt, NOW + HOUR);
    assert.equal(remindAtAfter({ title: 'Typo fixed' }), null);
    assert.equal(remindAtAfter({ dueAt: NOW + 5 * HOUR }), NOW + 4 * HOUR);
    assert.equal(remindAtAfter({ reminderMinutesBefore: 0 }), NOW + 2 * HOUR);
    assert.equal(remindAtAfter({ dueAt: NOW - HOUR }), null);
});

test('a task is overdue after its due time, unless it is done', () => {
    const task = taskWith({ dueAt: NOW });
    assert.deepEqual([isOverdue(task, NOW), isOverdue(task, NOW + 1)], [false, true]);
    assert.equal(isOverdue({ ...task, status: 'done' }, NOW + 1), false);
    assert.equal(isOverdue(taskWith(), NOW), false);
});

test('bad input is refused at its field', () => {
    const many = (length) => Array.from({ length }, (_, index) => `id${index}`);
    const titled = (ids, title = 'Step') => ids.map((id) => ({ id, title }));
    for (const [field, value, message] of [
        ['title', '  ', 'Give the task a title.'],
        ['description', 'x'.repeat(5001), 'Use at most 5,000 characters.'],
        ['assigneeIds', many(201), 'Choose at most 200 people.'],
        ['dueAt', NaN, 'Choose a date and time.'],
        ['reminderMinutesBefore', 60, 'A reminder needs a due date.'],
        ['subTasks', titled(many(101)), 'A task can have at most 100 sub-tasks.'],
        ['subTasks', titled(['a', 'a']), 'A sub-task is listed twice.'],
        ['subTasks', titled(['a'], 'x'.repeat(201)), 'Use at most 200 characters.'],
    ]) {
        assert.deepEqual(check(taskSchema, inputWith({ [field]: value })).errors, { [field]: message });
    }
});
