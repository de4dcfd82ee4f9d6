import { isCalledOff, isRelocated, isRetimed } from '../../../functions/domain/eventRevision';
import { invitedTo, isAhead } from '../../../functions/domain/events';
import { isInterested, seatsOf } from '../../../functions/domain/seats';
import { countPeople, plural } from '../../../functions/domain/words';

/** What an organizer should hear before saving these revisions; empty if they upset nobody. */
export function describeConsequences(revisions, directory, now) {
    const ahead = revisions.filter(({ before }) => before && isAhead(before, now));
    const signedUp = ({ before }) =>
        seatsOf(before)
            .filter(isInterested)
            .map(({ number }) => directory.numbered(number))
            .filter(Boolean);

    function leftOut(revision) {
        const isInvited = invitedTo(revision.after);
        return signedUp(revision).filter((person) => !isInvited(person));
    }

    const uninvited = new Set(ahead.flatMap(leftOut));
    const moved = ahead.filter((revision) => isRetimed(revision) || isRelocated(revision));
    const affected = new Set(moved.flatMap(signedUp).filter((person) => !uninvited.has(person)));
    const calledOff = ahead.filter(isCalledOff);
    return [
        uninvited.size > 0 &&
            `${countPeople(uninvited.size)} who signed up will no longer be invited, and will lose their place.`,
        affected.size > 0 &&
            `${countPeople(affected.size)} signed up for the old time or place. Answers stay as they are, and we tell everyone who hasn’t declined.`,
        calledOff.length > 0 && `${plural(calledOff.length, 'date')} will be cancelled.`,
    ]
        .filter(Boolean)
        .join('\n\n');
}
