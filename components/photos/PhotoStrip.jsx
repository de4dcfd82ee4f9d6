import { ScrollView, View } from 'react-native';
import { hasMediaStore, useKeptFiles } from '../../data/photos';
import { Icon } from '../ui/Icon';
import { Picture } from '../ui/Picture';
import { Touchable } from '../ui/Touchable';
import { NoPhotos } from './NoPhotos';
import { MISSING_PHOTO } from './PhotoTile';

/** The photos of something that is being written, each with its Remove. */
export function PhotoStrip({ photos, onChange }) {
    useKeptFiles(photos);
    if (photos.length === 0) return hasMediaStore() ? null : <NoPhotos />;
    return (
        <ScrollView horizontal keyboardShouldPersistTaps="handled" className="grow-0" contentContainerClassName="gap-2">
            {photos.map((photo, index) => (
                <View key={photo.storageKey} className="h-[88px] w-[88px] overflow-hidden rounded-2xl bg-well">
                    <Picture storageKey={photo.storageKey} fallback={MISSING_PHOTO} />
                    <Touchable
                        label={`Remove photo ${index + 1}`}
                        onPress={() => onChange(photos.filter((other) => other !== photo))}
                        className="absolute right-0 top-0 h-[44px] w-[44px] items-end rounded-2xl p-1.5"
                    >
                        <View className="h-[26px] w-[26px] items-center justify-center rounded-full bg-black/70">
                            <Icon name="close" tone="white" size={16} />
                        </View>
                    </Touchable>
                </View>
            ))}
        </ScrollView>
    );
}
