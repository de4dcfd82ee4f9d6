import { choose, follow, inTurn, press } from '../steps.mjs';

const openTrailer = follow('Load the trailer');

export const scenes = [
    { name: 'tasks', as: 'maya', at: 'tasks' },
    { name: 'tasks-mine', as: 'jonas', at: 'tasks' },
    { name: 'tasks-none', at: 'tasks', act: inTurn(choose('Mine'), choose('Done')) },
    { name: 'tasks-of-group', at: 'groups', act: inTurn(follow('Saturday Crew'), choose('Tasks')) },
    { name: 'task', as: 'maya', at: 'tasks', act: openTrailer },
    { name: 'task-new', at: 'tasks/new' },
    { name: 'task-editor', at: 'tasks', act: inTurn(openTrailer, press('Task options'), follow('Edit task')) },
];
