import { press } from '../steps.mjs';

export const scenes = [
    { name: 'settings', at: 'settings' },
    { name: 'settings-editor', at: 'settings', act: press('Edit community') },
    { name: 'settings-permissions', at: 'settings?tab=permissions' },
    { name: 'settings-chain', at: 'settings?tab=chains', act: press('Large purchase') },
];
