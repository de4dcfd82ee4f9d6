import { groupBy } from 'es-toolkit';
import { isCalledOff, isRelocated, isRetimed } from '../domain/eventRevision.js';
import { invitedTo } from '../domain/events.js';
import { isInterested, seatsOf } from '../domain/seats.js';
import { plural } from '../domain/words.js';
import { announce } from '../notifications/announce.js';
import { describeTime, describeTimeAndPlace, noticeAbout } from './wording.js';

function describeChange(revision) {
    const { before, after } = revision;
    const place = (event) => event.location || 'no set place';
    return [
        isRetimed(revision) ? `Now ${describeTime(after)}.\nWas ${describeTime(before)}.` : `${describeTime(after)}.`,
        isRelocated(revision) && `Now at ${place(after)}. Was at ${place(before)}.`,
    ];
}

/** What a revised date can mean to someone, most pressing first. */
const MEANINGS = {
    cancelled: {
        lead: 'Cancelled',
        kind: 'eventChanges',
        others: 'cancelled',
        lines: ({ before, after }) => [describeTime(before), after.cancelReason],
    },
    changed: { lead: 'Changed', kind: 'eventChanges', others: 'changed', lines: describeChange },
    placed: { lead: 'You have a place', kind: 'eventChanges', others: 'with a place for you', lines: describeChange },
    invited: {
        lead: 'You’re invited',
        kind: 'invitations',
        others: 'to answer',
        lines: ({ after }) => [describeTimeAndPlace(after)],
    },
};

/** A function that says what one revised date means to a person: `{ meaning, hasStake }`, or null. */
function readerOf(revision) {
    const { before, after } = revision;
    const [wasInvited, isInvited] = [before ? invitedTo(before) : () => false, invitedTo(after)];
    const seats = new Map(before && seatsOf(before).map((seat) => [seat.number, seat]));
    const movedUp = new Set(revision.movedUp);
    const hasMoved = before && (isRetimed(revision) || isRelocated(revision));
    return (person) => {
        const seat = seats.get(person.number);
        const hasStake = isInterested(seat);
        if (before && isCalledOff(revision)) return hasStake ? { meaning: 'cancelled', hasStake } : null;
        if (!isInvited(person)) return null;
        if (!wasInvited(person)) return { meaning: 'invited', hasStake };
        if (movedUp.has(person.number)) return { meaning: 'placed', hasStake };
        return hasMoved && seat?.state !== 'no' ? { meaning: 'changed', hasStake } : null;
    };
}

/** One person's news in brief: the date that matters most to them, and how many others there are of each meaning. */
function digestFor(person, readers) {
    const news = readers.map((read, index) => ({ ...read(person), index })).filter(({ meaning }) => meaning);
    const byMeaning = Object.keys(MEANINGS).map((meaning) => news.filter((item) => item.meaning === meaning));
    const pressing = byMeaning.find((items) => items.length > 0);
    if (!pressing) return null;
    const { meaning, index } = pressing.find(({ hasStake }) => hasStake) ?? pressing[0];
    return { meaning, index, others: byMeaning.map((items) => items.length - Number(items === pressing)) };
}

/** Gives each person one notice about new, changed and cancelled dates, however many there are. */
export function announceRevisions(writer, { community, member, now }, revisions, directory) {
    const current = revisions
        .filter(
            ({ before, after }) => before?.status !== 'cancelled' && Math.max(after.endsAt, before?.endsAt ?? 0) > now,
        )
        .sort((a, b) => a.after.startsAt - b.after.startsAt);
    const readers = current.map(readerOf);
    const digests = directory.active.map((person) => ({ userId: person.id, digest: digestFor(person, readers) }));
    const alike = groupBy(
        digests.filter(({ digest }) => digest),
        ({ digest }) => JSON.stringify(digest),
    );

    for (const [key, recipients] of Object.entries(alike)) {
        const { meaning, index, others } = recipients[0].digest;
        const { lead, kind, lines } = MEANINGS[meaning];
        const { after } = current[index];
        const rest = Object.values(MEANINGS).map(
            (wording, at) => others[at] > 0 && `${plural(others[at], 'more date')} ${wording.others}.`,
        );
        announce(
            writer,
            recipients.map(({ userId }) => userId),
            {
                ...noticeAbout(community.id, after, after.revision, key),
                kind,
                actorId: member.id,
                title: `${lead}: ${after.title}`,
                body: [...lines(current[index]), ...rest].filter(Boolean).join('\n'),
            },
        );
    }
}
