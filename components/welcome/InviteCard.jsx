import { useNow } from '../../context/useNow';
import { inviteObjection } from '../../functions/domain/invites';
import { CommunityMark } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { RowCard } from '../ui/Card';
import { Row } from '../ui/Row';

/** The community that has invited me. With `onJoin` it has its own button. */
export function InviteCard({ invite, onJoin }) {
    const objection = inviteObjection(invite, invite.email, useNow());
    return (
        <RowCard>
            <Row
                leading={<CommunityMark name={invite.communityName} size={44} />}
                title={invite.communityName}
                detail={objection ?? 'You are invited to join'}
                divided={false}
                aside={
                    onJoin &&
                    !objection && (
                        <Button title="Join" label={`Join ${invite.communityName}`} needsNetwork onPress={onJoin} />
                    )
                }
            />
        </RowCard>
    );
}
