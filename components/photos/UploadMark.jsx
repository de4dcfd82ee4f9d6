import { ActivityIndicator, View } from 'react-native';
import { usePalette } from '../../context/ThemeContext';
import { retryUploads } from '../../data/media/uploads';
import { useOnline } from '../../data/network';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const VEIL = 'absolute inset-0 items-center justify-center';

/** Lies over a photo that is not uploaded yet, and after a failure is its Retry. */
export function UploadMark({ upload }) {
    const online = useOnline();
    const { white } = usePalette();
    if (upload.failed) {
        return (
            <Touchable
                label="Failed. Retry"
                onPress={() => retryUploads(upload.entryId)}
                className={`${VEIL} gap-1 bg-black/70`}
            >
                <Text variant="smallStrong" tone="white">
                    Failed
                </Text>
                <View className="flex-row items-center gap-1 rounded-full bg-fill-red px-2.5 py-1">
                    <Icon name="refresh" tone="white" size={14} />
                    <Text variant="tag" tone="white">
                        Retry
                    </Text>
                </View>
            </Touchable>
        );
    }
    return (
        <View
            role="progressbar"
            aria-label={online ? 'Uploading' : 'Waiting for a connection'}
            className={`${VEIL} pointer-events-none bg-black/20`}
        >
            <View className="h-10 w-10 items-center justify-center rounded-full bg-black/60">
                {online ? <ActivityIndicator color={white} aria-hidden /> : <Icon name="time-outline" tone="white" />}
            </View>
        </View>
    );
}
