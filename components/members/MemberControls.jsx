import { useConfirm } from '../../context/DialogContext';
import { changeRole } from '../../data/members';
import { useMembership } from '../../data/membership';
import { removalObjection, roleChangeObjection } from '../../functions/domain/members';
import { ROLE_NAMES, ROLES } from '../../functions/domain/permissions';
import { Button } from '../ui/Button';
import { SelectField } from '../ui/SelectField';
import { toast } from '../ui/toast';
import { useLeaveCommunity, useRemoveMember } from './useRemoveMember';

const ROLE_DETAILS = {
    volunteer: 'Answers events, works on tasks, chats and shares photos',
    organizer: 'Also runs events, tasks and groups, and invites people',
    admin: 'Also decides settings, permissions and the org structure',
};

export function MemberControls({ person }) {
    const { me } = useMembership();
    const confirm = useConfirm();
    const remove = useRemoveMember();
    const leave = useLeaveCommunity();
    const isMe = person.id === me.id;
    const roles = ROLES.filter((role) => !roleChangeObjection(me, person, role));

    async function assign(role) {
        if (role === person.role) return;
        const warning = {
            title: 'Give up your role?',
            consequence: 'Only someone else can give it back to you.',
            action: 'Step down',
        };
        if (isMe && !(await confirm(warning))) return;
        await changeRole(person.id, role);
        toast.done(`Role changed to ${ROLE_NAMES[role]}`);
    }

    return (
        <>
            {roles.length > 0 && (
                <SelectField
                    label="Role"
                    options={roles.map((role) => ({
                        value: role,
                        label: ROLE_NAMES[role],
                        detail: ROLE_DETAILS[role],
                    }))}
                    value={person.role}
                    onChange={assign}
                />
            )}
            {!removalObjection(me, person) && (
                <Button
                    title={isMe ? 'Leave community' : 'Remove from community'}
                    icon={isMe ? 'exit-outline' : 'person-remove-outline'}
                    look="outline"
                    tone="bad"
                    needsNetwork
                    onPress={isMe ? leave : () => remove(person)}
                />
            )}
        </>
    );
}
