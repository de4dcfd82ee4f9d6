import { choose, follow, inTurn, press } from '../steps.mjs';

const openCleanup = follow('Big river cleanup');

export const scenes = [
    { name: 'events', as: 'jonas', at: 'events' },
    { name: 'events-calendar', at: 'events', act: press('Show calendar') },
    { name: 'event-page', at: 'events', act: openCleanup },
    { name: 'event-waiting', as: 'jonas', at: 'events', act: follow('Kayak litter patrol') },
    {
        name: 'event-guests',
        at: 'events',
        act: inTurn(
            openCleanup,
            (page) => page.waitForURL('**/events/*'),
            (page) => page.goto(`${page.url()}/guests`),
        ),
    },
    { name: 'event-answer', as: 'jonas', at: 'events', act: inTurn(openCleanup, press('Guests, note')) },
    { name: 'event-new', at: 'events/new' },
    { name: 'event-repeat', as: 'maya', at: 'events/new', act: inTurn(press('Repeat'), choose('Weekly')) },
];
