import { union } from 'es-toolkit/array';
import { useState } from 'react';
import { editEvent, useSeries } from '../../../data/events';
import { useMembership } from '../../../data/membership';
import { isNobody, NOBODY, peopleIn } from '../../../functions/domain/audience';
import { planToRevise } from '../../../functions/domain/eventRevision';
import { fromDateOn, invitedTo } from '../../../functions/domain/events';
import { formatCount } from '../../../functions/domain/words';
import { AudienceSheet } from '../../members/AudienceSheet';
import { Button } from '../../ui/Button';
import { Segments } from '../../ui/Segments';
import { toast } from '../../ui/toast';
import { SCOPES } from './scopes';

export function InviteMoreSheet({ event, onClose }) {
    const { directory, groups } = useMembership();
    const series = useSeries(event);
    const [more, setMore] = useState(NOBODY);
    const [scope, setScope] = useState('date');
    const isInvited = invitedTo(event);
    const isNew = (person) => !isInvited(person);

    async function invite() {
        const plan = planToRevise(fromDateOn(event, series.data), scope);
        const audience = {
            ...more,
            groupIds: union(plan.audience.groupIds, more.groupIds),
            userIds: union(plan.audience.userIds, more.userIds),
        };
        await editEvent(event.id, scope, { ...plan, audience });
        toast.done('Invitations sent');
        onClose();
    }

    const footer = (
        <>
            {event.seriesId && (
                <Segments label="Dates to invite them to" options={SCOPES} value={scope} onChange={setScope} />
            )}
            <Button
                title={
                    isNobody(more)
                        ? 'Choose who to invite'
                        : `Invite ${formatCount(peopleIn(more, directory).filter(isNew).length)} more`
                }
                disabled={isNobody(more) || !series.confirmed}
                needsNetwork
                onPress={invite}
            />
        </>
    );
    const offer = {
        groups: groups.all.filter(({ id }) => !event.invitedGroupIds.includes(id)),
        people: directory.active.filter(isNew),
    };
    return (
        <AudienceSheet
            title="Invite more"
            value={more}
            onChange={setMore}
            offer={offer}
            footer={footer}
            onClose={onClose}
        />
    );
}
