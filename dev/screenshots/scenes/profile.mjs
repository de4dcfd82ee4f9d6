const scrollToEnd = (page) => page.getByRole('link', { name: 'Delete my account' }).scrollIntoViewIfNeeded();

export const scenes = [
    { name: 'profile', as: 'jonas', at: 'profile' },
    { name: 'profile-account', as: 'jonas', at: 'profile', act: scrollToEnd },
];
