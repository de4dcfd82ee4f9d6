import { choose, follow, inTurn } from '../steps.mjs';

export const scenes = [
    { name: 'reach-post', at: '', act: follow('Seen by') },
    { name: 'reach-task', at: 'tasks', act: inTurn(follow('Load the trailer'), follow('Seen by'), choose(/^Seen/)) },
];
