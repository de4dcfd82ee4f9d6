import { follow, inTurn, press } from '../steps.mjs';

export const scenes = [
    { name: 'structure', at: 'structure' },
    { name: 'structure-unit', at: 'structure', act: follow('River Work') },
    {
        name: 'structure-editor',
        at: 'structure',
        act: inTurn(follow('River Work'), press('Unit options'), press('Edit or move')),
    },
];
