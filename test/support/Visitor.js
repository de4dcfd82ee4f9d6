import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import axe from 'axe-core';
import { originOf } from '../../dev/runner/visitors.mjs';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const offlineContexts = new WeakSet();

/** One person's browser tab. Screens beneath the open one stay in the page, so its locators see only what shows. */
export class Visitor {
    errors = [];
    #refusalsExpected = 0;

    static async open(context, visitors) {
        const visitor = new Visitor(await context.newPage(), visitors);
        visitors.push(visitor);
        return visitor;
    }

    constructor(page, visitors) {
        this.page = page;
        this.visitors = visitors;
        page.on('pageerror', (error) => this.errors.push(error.stack));
        page.on('console', (message) => {
            if (message.type() === 'error' && !this.#isExpected(message)) {
                this.errors.push(`${message.text()} (${message.location().url})`);
            }
        });
    }

    /** Chromium itself logs each request that fails, including those that a test makes fail. */
    #isExpected(message) {
        if (!message.text().startsWith('Failed to load resource')) return false;
        // Back online, Firestore says goodbye on a channel that the cut has already closed.
        const isFromTheCut =
            message.text().includes('ERR_INTERNET_DISCONNECTED') || message.location().url.includes('TYPE=terminate');
        if (isFromTheCut) return offlineContexts.has(this.page.context());
        const isRefusal = /status of 4\d\d/.test(message.text()) && !message.location().url.startsWith(originOf('app'));
        return isRefusal && this.#refusalsExpected-- > 0;
    }

    /** The server is about to refuse one request. */
    expectRefusal() {
        this.#refusalsExpected += 1;
    }

    role = (role, name) => this.page.getByRole(role, { name, exact: true });
    button = (name) => this.role('button', name);
    link = (name) => this.role('link', name);
    heading = (name) => this.role('heading', name);
    field = (label) => this.page.getByLabel(label, { exact: true }).filter({ visible: true });
    text = (text) => this.page.getByText(text, { exact: true }).filter({ visible: true });
    dialog = () => this.page.getByRole('dialog');
    press = (name) => this.button(name).click();
    choose = (name) => this.role('radio', name).click();
    /** Presses a button of the open dialog or sheet. */
    confirm = (name) => this.dialog().getByRole('button', { name, exact: true }).click();
    sees = (text) => expect(this.text(text).first()).toBeVisible();
    seesNo = (text) => expect(this.text(text)).toHaveCount(0);
    clipboard = () => this.page.evaluate(() => navigator.clipboard.readText());

    /** From top to bottom, since a virtual list's order in the page is not its order on the screen. */
    textsInOrder = (pattern) =>
        this.text(pattern).evaluateAll((texts) =>
            texts
                .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
                .map((text) => text.textContent),
        );

    async download(press) {
        const [download] = await Promise.all([this.page.waitForEvent('download'), press()]);
        return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
    }

    /** Waits until the device has a saved copy that holds `text`. */
    hasSaved = (text) =>
        this.page.waitForFunction(
            (wanted) =>
                Object.entries(localStorage).some(([key, value]) => key.includes('/copies/') && value.includes(wanted)),
            text,
        );

    hasSentAll = () =>
        this.page.waitForFunction(() => !Object.keys(localStorage).some((key) => key.includes('/outbox/')));

    /** Cuts the network, once the service worker holds the app's own files. */
    async goOffline() {
        await this.page.waitForFunction(() => navigator.serviceWorker.controller);
        offlineContexts.add(this.page.context());
        await this.page.context().setOffline(true);
    }

    goOnline = () => this.page.context().setOffline(false);

    /** Puts the tab behind another, or with 'visible' in front again. A headless browser has no such thing. */
    setVisibility = (state) =>
        this.page.evaluate((value) => {
            Object.defineProperty(document, 'visibilityState', { value, configurable: true });
            document.dispatchEvent(new Event('visibilitychange'));
        }, state);

    async openTab(href = this.page.url()) {
        const tab = await Visitor.open(this.page.context(), this.visitors);
        await tab.page.goto(href);
        return tab;
    }

    /** Closes the app and opens it again; carry on with the visitor that this returns. */
    async restart(href = this.page.url()) {
        await this.page.close();
        return this.openTab(href);
    }

    /** Allows notifications, and returns a function that lists those which the system was asked to show since. */
    async allowNotifications() {
        await this.page.addInitScript(() => {
            window.shownNotifications = [];
            window.Notification = new Proxy(Notification, {
                construct(_, [title, { body }]) {
                    window.shownNotifications.push({ title, body });
                    return {};
                },
            });
        });
        await this.page.context().grantPermissions(['notifications']);
        await this.page.reload();
        return () => this.page.evaluate(() => window.shownNotifications);
    }

    async checkAccess() {
        await this.page.evaluate(axe.source);
        // Polled, since a toast or a sheet that is still moving has no settled contrast.
        const violations = async () => {
            const results = await this.page.evaluate(
                (runOnly) => window.axe.run({ runOnly, resultTypes: ['violations'] }),
                WCAG_22_AA,
            );
            return results.violations.flatMap(({ id, nodes }) =>
                nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
            );
        };
        await expect.poll(violations, { timeout: 8_000 }).toEqual([]);
    }
}
