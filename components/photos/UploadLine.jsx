import { ActivityIndicator, View } from 'react-native';
import { useConfirm } from '../../context/DialogContext';
import { usePalette } from '../../context/ThemeContext';
import { cancelUpload, retryUploads } from '../../data/media/uploads';
import { useUploadCounts } from '../../data/photos';
import { plural } from '../../functions/domain/words';
import { TextButton } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

function FailedLine({ count, entryIds }) {
    const confirm = useConfirm();

    async function discard() {
        const question = {
            title: `Discard ${plural(count, 'photo')}?`,
            consequence: 'A post or message that is waiting for a photo will not be sent. You can still copy its text.',
            action: 'Discard',
        };
        if (await confirm(question)) await Promise.all(entryIds.map(cancelUpload));
    }

    return (
        <View role="alert" className="flex-row items-center gap-2.5 bg-bad/10 px-4">
            <Icon name="alert-circle-outline" tone="bad" />
            <Text variant="small" tone="bad" className="flex-1">
                {plural(count, 'photo')} didn’t upload
            </Text>
            <TextButton title="Discard" tone="bad" onPress={discard} />
            <TextButton title="Retry" tone="bad" onPress={() => retryUploads()} />
        </View>
    );
}

/** How the uploads stand, on every screen. */
export function UploadLine() {
    const { underWay, failed, failedIds } = useUploadCounts();
    const { accent } = usePalette();
    if (underWay === 0) return failed > 0 && <FailedLine count={failed} entryIds={failedIds} />;
    return (
        <View role="status" className="min-h-11 flex-row items-center gap-2.5 bg-accent/10 px-4">
            <ActivityIndicator color={accent} aria-hidden />
            <Text variant="small" tone="accent" className="flex-1">
                Uploading, {plural(underWay, 'photo')} to go
            </Text>
        </View>
    );
}
