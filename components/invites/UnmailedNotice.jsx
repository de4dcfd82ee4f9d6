import { inviteAndMail } from '../../data/invites';
import { plural } from '../../functions/domain/words';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { tellOutcome } from './wording';

export function UnmailedNotice({ invites }) {
    const unmailed = invites.filter((invite) => !invite.mailedAt);
    if (unmailed.length === 0) return null;
    return (
        <Notice
            tone="warn"
            icon="mail-unread-outline"
            text={`The e-mail did not go out for ${plural(unmailed.length, 'invite')}.`}
        >
            <Button
                title="Send these again"
                look="outline"
                needsNetwork
                className="my-2"
                onPress={() => inviteAndMail(unmailed).then(tellOutcome)}
            />
        </Notice>
    );
}
