import { useNow } from '../../context/useNow';
import { inviteAndMail } from '../../data/invites';
import { isExpired } from '../../functions/domain/invites';
import { plural } from '../../functions/domain/words';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { tellOutcome } from './wording';

function ResendNotice({ invites, action, ...notice }) {
    if (invites.length === 0) return null;
    return (
        <Notice tone="warn" {...notice}>
            <Button
                title={action}
                look="outline"
                needsNetwork
                className="my-2 max-w-full"
                onPress={() => inviteAndMail(invites).then(tellOutcome)}
            />
        </Notice>
    );
}

/** Offers to send again, all together, those of the `invites` that were never mailed or have expired. */
export function ResendNotices({ invites }) {
    const now = useNow();
    const expired = invites.filter((invite) => isExpired(invite, now));
    const unmailed = invites.filter((invite) => !invite.mailedAt && !isExpired(invite, now));
    return (
        <>
            <ResendNotice
                invites={unmailed}
                icon="mail-unread-outline"
                text={`The e-mail did not go out for ${plural(unmailed.length, 'invite')}.`}
                action="Send these again"
            />
            <ResendNotice
                invites={expired}
                icon="time-outline"
                text={`${plural(expired.length, 'invite has', 'invites have')} expired.`}
                action="Invite them again"
            />
        </>
    );
}
