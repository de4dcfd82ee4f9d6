import { joinLink } from '../../data/invites';
import { formatCode } from '../../functions/domain/invites';
import { countPeople, plural } from '../../functions/domain/words';
import { toast } from '../ui/toast';

export const invitationText = (community, { code, email }) =>
    `Join ${community.name} on Goodturn: ${joinLink(code)}\nSign in${email ? ` as ${email}` : ''} and use the code ${formatCode(code)}.`;

/** Says how `inviteAndMail` went. */
export function tellOutcome({ invited, unmailed, alreadyMembers }) {
    const sentences = [
        invited > 0 && `Invited ${countPeople(invited)}.`,
        alreadyMembers.length > 0 && `${plural(alreadyMembers.length, 'is a member', 'are members')} already.`,
        unmailed > 0 && `${plural(unmailed, 'e-mail')} did not go out.`,
    ];
    (unmailed > 0 ? toast.problem : toast.done)(sentences.filter(Boolean).join(' '));
}
