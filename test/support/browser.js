import { test as base, expect } from '@playwright/test';
import { DEVICES, signIn } from '../../dev/runner/visitors.mjs';
import { Visitor } from './Visitor.js';
import { createWorld } from './world.js';

export { expect };

/**
 * Each test gets a `world`, and `onPhone` and `atDesk`, which open a browser of its own for a person (or for nobody)
 * at an address. A test fails on any console error, and on any axe violation where its visitors end up.
 */
export const test = base.extend({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    world: async ({}, provide) => provide(await createWorld()),

    async visit({ browser }, provide, testInfo) {
        const visitors = [];
        await provide((device) => async (person, href, options) => {
            const context = await browser.newContext({ ...DEVICES[device], reducedMotion: 'reduce', ...options });
            const visitor = await Visitor.open(context, visitors);
            await (person ? signIn(visitor.page, person, href) : visitor.page.goto(href));
            return visitor;
        });
        try {
            expect(visitors.flatMap((visitor) => visitor.errors)).toEqual([]);
            const open = visitors.filter((visitor) => !visitor.page.isClosed());
            if (testInfo.status === 'passed') await Promise.all(open.map((visitor) => visitor.checkAccess()));
        } finally {
            for (const visitor of visitors) await visitor.page.context().close();
        }
    },

    onPhone: ({ visit }, provide) => provide(visit('phone')),
    atDesk: ({ visit }, provide) => provide(visit('desk')),
});
