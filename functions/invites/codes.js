import { randomInt } from 'node:crypto';
import { collectionOf, db, read, readAll } from '../core/store.js';
import { CODE_ALPHABET, CODE_LENGTH } from '../domain/invites.js';
import { invalid, Refusal } from '../domain/refusal.js';
import { asDate, HOUR } from '../domain/time.js';

const WRONG_CODES_AN_HOUR = 10;

export const newCode = () =>
    Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');

export const joinCodeRef = (communityId) => collectionOf(communityId, 'joinCodes').doc('current');

export const newJoinCode = (communityId) => ({ communityId, inviteCode: newCode() });

export const wrongCodesRef = (userId) => db.collection('wrongCodes').doc(userId);

async function findCode(code) {
    const [[invite], [joinCode]] = await Promise.all([
        readAll(db.collectionGroup('invites').where('code', '==', code).limit(1)),
        readAll(db.collectionGroup('joinCodes').where('inviteCode', '==', code).limit(1)),
    ]);
    const communityId = (invite ?? joinCode)?.communityId;
    return communityId ? { communityId, inviteId: invite?.id } : null;
}

/** What a code opens. Misses are counted in a transaction, so that guesses sent all at once count too. */
export async function lookUpCode(userId, code, now) {
    const found = await findCode(code);
    await db.runTransaction(async (transaction) => {
        const { triedAt = [] } = (await read(wrongCodesRef(userId), transaction)) ?? {};
        const recent = triedAt.filter((instant) => instant > now - HOUR);
        if (recent.length >= WRONG_CODES_AN_HOUR) {
            throw new Refusal('Too many wrong codes. Try again in an hour.', {
                code: 'resource-exhausted',
                field: 'code',
            });
        }
        if (found) return;
        transaction.set(wrongCodesRef(userId), { triedAt: [...recent, now], expiresAt: asDate(now + HOUR) });
    });
    if (!found) throw invalid('code', 'We don’t know this code. Check it and try again.');
    return found;
}
