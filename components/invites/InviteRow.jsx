import { useConfirm } from '../../context/DialogContext';
import { useNow } from '../../context/useNow';
import { inviteAndMail, revokeInvite } from '../../data/invites';
import { useMembership } from '../../data/membership';
import { formatCode, isExpired } from '../../functions/domain/invites';
import { dotted } from '../../functions/domain/words';
import { formatInstant } from '../../utils/dates';
import { groupNamesOf } from '../members/PersonRow';
import { IconTile } from '../ui/Icon';
import { MenuButton } from '../ui/Menu';
import { Row } from '../ui/Row';
import { copyText } from '../ui/toast';
import { invitationText, tellOutcome } from './wording';

function standingOf(invite, now) {
    if (isExpired(invite, now)) return { tone: 'bad', text: 'Expired' };
    const code = `Code ${formatCode(invite.code)}`;
    if (!invite.mailedAt) return { tone: 'warn', text: `E-mail not sent · ${code}` };
    return { tone: 'accent', text: `${code} · until ${formatInstant(invite.expiresAt, 'monthDay')}` };
}

export function InviteRow({ invite }) {
    const { community, groups, can } = useMembership();
    const confirm = useConfirm();
    const standing = standingOf(invite, useNow());

    async function revoke() {
        const consequence = `${invite.email} will no longer be able to join with this invite.`;
        if (await confirm({ title: 'Revoke this invite?', consequence, action: 'Revoke' }))
            await revokeInvite(invite.id);
    }

    const items = [
        can('invitePeople') && {
            icon: 'send-outline',
            title: 'Send again',
            onPress: () => inviteAndMail([invite]).then(tellOutcome),
        },
        {
            icon: 'copy-outline',
            title: 'Copy invitation',
            onPress: () => copyText(invitationText(community, invite), 'Invitation'),
        },
        { icon: 'close-circle-outline', title: 'Revoke', danger: true, onPress: revoke },
    ];
    const about = dotted(invite.name && invite.email, groupNamesOf(invite, groups));
    return (
        <Row
            leading={<IconTile name="mail-outline" tone={standing.tone} />}
            title={invite.name || invite.email}
            detail={[standing.text, about].filter(Boolean).join('\n')}
            aside={<MenuButton label={`Invite for ${invite.email}`} items={items} />}
        />
    );
}
