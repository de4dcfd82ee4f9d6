export const follow = (name) => (page) => page.getByRole('link', { name }).first().click();

export const press = (name) => (page) => page.getByRole('button', { name }).first().click();

export const choose = (name) => (page) => page.getByRole('radio', { name }).first().click();

export const inTurn =
    (...steps) =>
    async (page) => {
        for (const step of steps) await step(page);
    };
