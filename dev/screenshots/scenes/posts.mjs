import { choose, follow, inTurn, press } from '../steps.mjs';

const write = (page) =>
    page
        .getByLabel('Your post')
        .fill('The new waders are here. **Try yours on** before Saturday:\n\n- Depot, Unit 4\n- Any evening after six');

const openPoll = inTurn(choose('Saturday Crew'), (page) =>
    page
        .getByRole('article')
        .first()
        .getByRole('link', { name: /comment/i })
        .click(),
);

export const scenes = [
    { name: 'posts-wall', as: 'maya', at: '' },
    { name: 'posts-group', as: 'jonas', at: 'groups', act: follow('Drivers') },
    { name: 'posts-page', at: '', act: openPoll },
    { name: 'posts-voters', at: '', act: inTurn(openPoll, follow('See who')) },
    { name: 'posts-composer', at: 'posts/new', act: write },
    {
        name: 'posts-poll',
        at: 'posts/new',
        act: inTurn(press('Preview'), press('Add poll'), (page) =>
            page.getByRole('switch', { name: 'Closing time' }).click(),
        ),
    },
];
