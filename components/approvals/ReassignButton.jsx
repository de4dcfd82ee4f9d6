import { useState } from 'react';
import { reassignApproval } from '../../data/approvals';
import { useMembership } from '../../data/membership';
import { reassignmentObjection, successorObjection } from '../../functions/domain/approvals';
import { PersonSheet } from '../members/PeopleSheet';
import { TextButton } from '../ui/Button';
import { toast } from '../ui/toast';

const NOBODY_LEFT = 'Everyone else already has a step. Invite another person to take this one.';

/** Shows only to an admin who may give this step to someone else. */
export function ReassignButton({ request, position }) {
    const { me, directory } = useMembership();
    const [picking, setPicking] = useState(false);
    if (reassignmentObjection(request, me, position)) return null;
    const successors = directory.active.filter((person) => !successorObjection(request, position, person.id));

    async function reassign(person) {
        await reassignApproval(request.id, position, person.id);
        toast.done(`Step ${position} now goes to ${person.name}`);
    }

    return (
        <>
            <TextButton
                title="Reassign"
                label={`Reassign step ${position}`}
                className="-my-0.5"
                onPress={() => (successors.length > 0 ? setPicking(true) : toast.problem(NOBODY_LEFT))}
            />
            {picking && (
                <PersonSheet
                    title={`Who decides step ${position}?`}
                    people={successors}
                    onPick={reassign}
                    onClose={() => setPicking(false)}
                />
            )}
        </>
    );
}
