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

export function RoleField({ person }) {
    const { me } = useMembership();
    const confirm = useConfirm();
    const roles = ROLES.filter((role) => !roleChangeObjection(me, person, role));

    async function assign(role) {
        if (role === person.role) return;
        const warning = {
            title: 'Give up your role?',
            consequence: 'Only someone else can give it back to you.',
            action: 'Step down',
        };
        if (person.id === me.id && !(await confirm(warning))) return;
        await changeRole(person.id, role);
        toast.done(`Role changed to ${ROLE_NAMES[role]}`);
    }

    if (roles.length === 0) return null;
    const options = roles.map((role) => ({ value: role, label: ROLE_NAMES[role], detail: ROLE_DETAILS[role] }));
    return <SelectField label="Role" options={options} value={person.role} onChange={assign} />;
}

export function RemoveButton({ person }) {
    const { me } = useMembership();
    const remove = useRemoveMember();
    const leave = useLeaveCommunity();
    const isMe = person.id === me.id;
    if (removalObjection(me, person)) return null;
    return (
        <Button
            title={isMe ? 'Leave community' : 'Remove from community'}
            icon={isMe ? 'exit-outline' : 'person-remove-outline'}
            look="outline"
            tone="bad"
            needsNetwork
            onPress={isMe ? leave : () => remove(person)}
        />
    );
}
