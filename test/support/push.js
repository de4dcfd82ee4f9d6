import { expect } from '@playwright/test';
import { readAll, userRef } from '../../functions/core/store.js';

export const deviceTokensOf = (person) => readAll(userRef(person.id).collection('deviceTokens'));

/** Lets a visitor's device register for push. Returns a function that lists what it has shown since. */
export async function listenForPush(visitor, person) {
    const shown = await visitor.allowNotifications();
    await expect.poll(() => deviceTokensOf(person)).toHaveLength(1);
    return shown;
}
