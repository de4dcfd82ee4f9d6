import { create } from 'zustand';
import { Refusal } from '../../functions/domain/refusal';
import { personalStorage } from '../../utils/deviceStorage';
import { newId, nextSequence } from '../ids';
import { isOnline, useNetwork } from '../network';
import { currentCommunityId } from '../session';
import { deliver, MARKER_LIFETIME } from './deliver';
import { forgetCopies, keepLanded } from './feeds';

const RETRY_DELAY = 15_000;

/**
 * What this person has done that the server has not taken yet, oldest first. An entry's `status` is 'waiting', 'held'
 * (for its uploads), 'refused' (with a `reason`) or 'stale' (too old to send unasked).
 */
export const useOutbox = create(() => ({ userId: null, entries: [] }));

const inFlight = new Set();
let lastTurn = Promise.resolve();

const storageOf = (userId) => personalStorage(userId, 'outbox');

/** Storage and the list in memory change together, one change at a time. */
function inTurn(userId, change) {
    const turn = lastTurn.then(async () => {
        if (userId !== useOutbox.getState().userId) return;
        const entries = await change(storageOf(userId), useOutbox.getState().entries);
        if (userId !== useOutbox.getState().userId) return;
        useOutbox.setState({ entries: entries.sort((a, b) => a.sequence - b.sequence) });
        sendWaiting();
    });
    lastTurn = turn.catch(() => {});
    return turn;
}

async function put(storage, entries, entry) {
    try {
        await storage.set(entry.id, entry).catch(async () => {
            await forgetCopies();
            await storage.set(entry.id, entry);
        });
    } catch {
        throw new Refusal('This device’s storage is full. Free some space and try again.');
    }
    return [...entries.filter(({ id }) => id !== entry.id), entry];
}

/** Changes an entry: releases a held one with its finished `write`, or sends a stale one after all. */
export const amendEntry = (entryId, changes) =>
    inTurn(useOutbox.getState().userId, (storage, entries) => {
        const entry = entries.find(({ id }) => id === entryId);
        return entry ? put(storage, entries, { ...entry, ...changes }) : entries;
    });

export const discardEntry = (entryId) =>
    inTurn(useOutbox.getState().userId, async (storage, entries) => {
        await storage.remove(entryId);
        return entries.filter(({ id }) => id !== entryId);
    });

async function send(userId, entry) {
    inFlight.add(entry.id);
    const { outcome, reason } = await deliver(userId, entry);
    if (outcome === 'landed' && userId === useOutbox.getState().userId) keepLanded(entry);
    if (outcome === 'unknown') await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY));
    else if (outcome === 'refused' && entry.label) await amendEntry(entry.id, { status: 'refused', reason });
    else await discardEntry(entry.id);
    inFlight.delete(entry.id);
    sendWaiting();
}

function sendWaiting() {
    if (!isOnline()) return;
    const { userId, entries } = useOutbox.getState();
    for (const entry of entries) if (entry.status === 'waiting' && !inFlight.has(entry.id)) send(userId, entry);
}

/**
 * Saves an intent on the device, shows it at once in every live source, and sends it when it can. Resolves to the
 * entry's id once it is saved.
 *
 * - `write`: `{ mode: 'set' | 'merge' | 'update' | 'delete', path, data }`; or `call`: `{ action, input }`.
 * - `label` names it to its author ("Your answer to Sorting night"). Without one it is bookkeeping, and is dropped
 *   quietly if refused.
 * - `text` is what they typed, offered for copying if it is refused, and `ifRefused` the likely reason.
 */
export async function enqueue(intent) {
    const entry = {
        id: newId(),
        sequence: nextSequence(),
        queuedAt: Date.now(),
        communityId: currentCommunityId(),
        status: 'waiting',
        ifRefused: 'You are no longer allowed to do this.',
        ...intent,
    };
    await inTurn(useOutbox.getState().userId, (storage, entries) => put(storage, entries, entry));
    return entry.id;
}

/** Takes up what is stored, other tabs' entries included, and sends it in order. */
export function resumeOutbox(userId) {
    if (userId !== useOutbox.getState().userId) {
        inFlight.clear();
        useOutbox.setState({ userId, entries: [] });
    }
    if (!userId) return Promise.resolve();
    // Past its marker's lifetime, nothing can tell whether an entry has landed before.
    const isStale = (entry) =>
        entry.status === 'waiting' && entry.label && entry.queuedAt < Date.now() - MARKER_LIFETIME;
    return inTurn(userId, async (storage) =>
        (await storage.entries()).map(([, entry]) => (isStale(entry) ? { ...entry, status: 'stale' } : entry)),
    );
}

export const rereadOutbox = () => resumeOutbox(useOutbox.getState().userId);

useNetwork.subscribe(({ online }) => online && rereadOutbox());

export const needsAttention = (entry) => entry.status === 'refused' || entry.status === 'stale';

export const useUnsentCount = () =>
    useOutbox(({ entries }) => entries.filter((entry) => entry.label && !needsAttention(entry)).length);

/** How many changes signing out would lose, other tabs' included. */
export async function countUnsentOnDevice() {
    await rereadOutbox();
    return useOutbox.getState().entries.filter((entry) => entry.label).length;
}

/** Calls `handler(entry)` at the moment that the server refuses an entry. */
export const onRefusal = (handler) =>
    useOutbox.subscribe(({ entries }, before) => {
        const wasWaiting = ({ id }) => before.entries.some((entry) => entry.id === id && entry.status === 'waiting');
        entries.filter((entry) => entry.status === 'refused' && wasWaiting(entry)).forEach(handler);
    });
