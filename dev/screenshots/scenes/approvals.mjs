import { choose, follow, inTurn, press } from '../steps.mjs';

export const scenes = [
    { name: 'approvals', at: 'approvals' },
    { name: 'approvals-request', at: 'approvals', act: follow('120 willow saplings') },
    { name: 'approvals-rejected', at: 'approvals', act: follow('A drone') },
    { name: 'approvals-decision', at: 'approvals', act: inTurn(follow('work gloves'), press('Reject')) },
    { name: 'approvals-own', as: 'jonas', at: 'approvals', act: follow('work gloves') },
    { name: 'approvals-new', at: 'approvals/new', act: inTurn(press('Approval chain'), choose('Large purchase')) },
];
