import { useState } from 'react';
import { View } from 'react-native';
import { useOnline } from '../../data/network';
import { needsAttention, useOutbox, useUnsentCount } from '../../data/sync/outbox';
import { plural } from '../../functions/domain/words';
import { UploadLine } from '../photos/UploadLine';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { BannerButton } from './BannerButton';
import { UnsentNotice } from './UnsentNotice';
import { UpdateLine } from './UpdateLine';

function OfflineLine() {
    const unsent = useUnsentCount();
    return (
        <View role="status" className="flex-row items-center gap-2.5 bg-warn/10 px-4 py-2.5">
            <Icon name="cloud-offline-outline" tone="warn" />
            <Text variant="smallStrong" tone="warn">
                Offline
            </Text>
            <Text variant="small" tone="warn" className="flex-1">
                {unsent > 0
                    ? `${plural(unsent, 'change')} will send when you’re back`
                    : 'Showing what is saved on this device'}
            </Text>
        </View>
    );
}

function UnsentLine({ entries }) {
    const [open, setOpen] = useState(false);
    return (
        <>
            <BannerButton
                tone="bad"
                icon="alert-circle-outline"
                text={`${plural(entries.length, 'change')} could not be sent`}
                action="Review"
                onPress={() => setOpen(true)}
            />
            {open && (
                <Sheet title="Not sent" onClose={() => setOpen(false)}>
                    {entries.map((entry) => (
                        <UnsentNotice key={entry.id} entry={entry} />
                    ))}
                </Sheet>
            )}
        </>
    );
}

/** Says when the device is offline, and keeps what the server refused in view until it is dismissed. */
export function SyncBanner() {
    const online = useOnline();
    const unsent = useOutbox((outbox) => outbox.entries).filter(needsAttention);
    return (
        <>
            {online ? <UploadLine /> : <OfflineLine />}
            {unsent.length > 0 && <UnsentLine entries={unsent} />}
            <UpdateLine />
        </>
    );
}
