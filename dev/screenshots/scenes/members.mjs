import { choose, follow, inTurn, press } from '../steps.mjs';

export const scenes = [
    { name: 'welcome-sign-in', as: null, at: '/' },
    { name: 'welcome-picker', at: '/communities' },
    { name: 'welcome-new', at: '/new-community' },
    { name: 'welcome-join', at: '/join' },
    { name: 'home', at: '' },
    { name: 'home-volunteer', as: 'jonas', at: '' },
    { name: 'more', at: 'more' },
    { name: 'inbox', as: 'jonas', at: 'notifications' },
    { name: 'roster', at: 'roster' },
    { name: 'roster-invited', at: 'roster?show=invited' },
    { name: 'roster-invite', at: 'roster/invite' },
    { name: 'roster-member', at: 'roster', act: follow('Amir Khalil') },
    { name: 'groups', at: 'groups' },
    { name: 'group', at: 'groups', act: follow('Saturday Crew') },
    { name: 'group-editor', at: 'groups', act: press('New group') },
    {
        name: 'group-people',
        at: 'groups',
        act: inTurn(follow('Saturday Crew'), choose('Members'), press('Add or remove people')),
    },
];
