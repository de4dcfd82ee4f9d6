import { choose, follow, inTurn } from '../steps.mjs';

export const scenes = [
    { name: 'reach-post', at: '', act: follow('Seen by') },
    { name: 'reach-event', at: 'events', act: inTurn(follow('Big river cleanup'), follow('Seen by'), choose(/^Seen/)) },
    { name: 'reach-task', at: 'tasks', act: inTurn(follow('Load the trailer'), follow('Seen by'), choose(/^Seen/)) },
];
