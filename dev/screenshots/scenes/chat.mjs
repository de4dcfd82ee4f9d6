import { follow, inTurn, press } from '../steps.mjs';

const crewChat = follow(/Saturday Crew.*left side/);

export const scenes = [
    { name: 'chat-list', as: 'maya', at: 'chat', act: (page) => page.getByText('drop it round').waitFor() },
    { name: 'chat-thread', at: 'chat', act: crewChat },
    { name: 'chat-direct', as: 'jonas', at: 'chat', act: follow(/^Maya Okafor/) },
    { name: 'chat-empty', at: 'chat', act: inTurn(press('New message'), press('Amir Khalil')) },
    {
        name: 'chat-report',
        at: 'chat',
        act: inTurn(crewChat, press('Message options: In the trailer'), press(/^Report$/)),
    },
    { name: 'chat-reports', at: 'reports' },
];
