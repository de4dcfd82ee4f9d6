import { useNow } from '../../../context/useNow';
import { chaseReplies } from '../../../data/events';
import { useMembership } from '../../../data/membership';
import { answerObjection, nextChaseAt, recipientsOn } from '../../../functions/domain/events';
import { countPeople, formatCount } from '../../../functions/domain/words';
import { formatInstant } from '../../../utils/dates';
import { Button } from '../../ui/Button';
import { toast } from '../../ui/toast';

/** Reminds those who have not replied, at most once an hour. */
export function ChaseButton({ event, lists }) {
    const { me } = useMembership();
    const now = useNow(nextChaseAt(event));
    const { length } = recipientsOn(lists, ['noReply'], me.id);
    if (length === 0 || answerObjection(event, now)) return null;

    const mustWait = now < nextChaseAt(event);
    const chase = () => chaseReplies(event.id).then(({ told }) => toast.done(`Reminded ${countPeople(told)}`));
    const title = mustWait
        ? `Remind again at ${formatInstant(nextChaseAt(event), 'time')}`
        : `Remind ${formatCount(length)}`;
    return <Button title={title} look="outline" disabled={mustWait} needsNetwork onPress={chase} />;
}
