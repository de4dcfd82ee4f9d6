/** What the task editor would send: Vera's task with three sub-tasks, whose ids are their titles in lower case. */
export const taskInput = (world, changes) => ({
    title: 'Load the trailer',
    description: '',
    assigneeIds: [world.vera.id],
    groupId: null,
    everyone: false,
    dueAt: null,
    reminderMinutesBefore: null,
    subTasks: ['Gloves', 'Pickers', 'Bags'].map((title) => ({ id: title.toLowerCase(), title })),
    ...changes,
});

/** Omar creates a task. Resolves to its id. */
export const addTask = async (world, changes, now) =>
    (await world.as(world.omar, 'createTask', taskInput(world, changes), now)).taskId;
