import { inTurn, press } from '../steps.mjs';

const awaitNotice = (page) => page.getByText('Hand over first').waitFor();
const scrollToEnd = (page) => page.getByRole('link', { name: 'Delete my account' }).scrollIntoViewIfNeeded();

export const scenes = [
    { name: 'profile', as: 'jonas', at: 'profile' },
    { name: 'profile-account', as: 'jonas', at: 'profile', act: scrollToEnd },
    { name: 'profile-delete', as: 'jonas', at: '/delete-account' },
    { name: 'profile-hand-over', at: '/delete-account', act: inTurn(press('Delete my account'), awaitNotice) },
];
