import { amendEntry, discardEntry } from '../../data/sync/outbox';
import { excerpt } from '../../functions/domain/words';
import { TextButton } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { copyText } from '../ui/toast';

/** An outbox entry that was refused, or is too old to send without asking. */
export function UnsentNotice({ entry }) {
    const isStale = entry.status === 'stale';
    const reason = isStale ? 'It has waited for more than a month.' : entry.reason;
    const sendNow = () => amendEntry(entry.id, { status: 'waiting', queuedAt: Date.now() });
    return (
        <Notice
            tone="bad"
            icon="alert-circle-outline"
            title={`${entry.label} was not sent`}
            text={entry.text ? `${reason}\n“${excerpt(entry.text)}”` : reason}
        >
            {isStale && <TextButton title="Send now" onPress={sendNow} />}
            {Boolean(entry.text) && <TextButton title="Copy text" onPress={() => copyText(entry.text, 'Text')} />}
            <TextButton title="Dismiss" onPress={() => discardEntry(entry.id)} />
        </Notice>
    );
}
