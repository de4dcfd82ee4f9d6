import { useNow } from '../../context/useNow';
import { nextNudgeAt } from '../../functions/domain/nudges';
import { countPeople } from '../../functions/domain/words';
import { formatInstant } from '../../utils/dates';
import { Button } from '../ui/Button';
import { toast } from '../ui/toast';

/** Reminds people at most once an hour, and in between says when it can again. `onSend` resolves to `{ count }`. */
export function NudgeButton({ title, lastAt, onSend, ...button }) {
    const againAt = nextNudgeAt(lastAt);
    const now = useNow(againAt);

    async function send() {
        const { count } = await onSend();
        toast.done(`Reminded ${countPeople(count)}`);
    }

    if (now < againAt) {
        return <Button {...button} icon="checkmark" title={`Again at ${formatInstant(againAt, 'time')}`} disabled />;
    }
    return <Button {...button} icon="notifications-outline" title={title} needsNetwork onPress={send} />;
}
