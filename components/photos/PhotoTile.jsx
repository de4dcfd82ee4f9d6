import { View } from 'react-native';
import { useUpload } from '../../data/photos';
import { Icon } from '../ui/Icon';
import { Picture } from '../ui/Picture';
import { Touchable } from '../ui/Touchable';
import { UploadMark } from './UploadMark';

export const MISSING_PHOTO = (
    <View className="flex-1 items-center justify-center">
        <Icon name="image-outline" tone="soft" size={28} />
    </View>
);

/** A photo that fills its place in a row, and shows how its upload stands. */
export function PhotoTile({ photo, label, onPress }) {
    const upload = useUpload(photo.storageKey);
    return (
        <View className={`flex-1 ${upload ? 'overflow-hidden rounded-xl' : ''}`}>
            <Touchable
                label={label}
                disabled={upload?.failed}
                onPress={onPress}
                className="flex-1 overflow-hidden rounded-xl bg-well"
            >
                <Picture storageKey={photo.storageKey} fallback={MISSING_PHOTO} />
            </Touchable>
            {upload && <UploadMark upload={upload} />}
        </View>
    );
}
