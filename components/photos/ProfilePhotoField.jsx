import { View } from 'react-native';
import { keepPhoto } from '../../data/media/intake';
import { useMembership } from '../../data/membership';
import { changeProfilePhoto, hasMediaStore, useUpload } from '../../data/photos';
import { useProfile } from '../../data/profile';
import { Avatar } from '../ui/Avatar';
import { TextButton } from '../ui/Button';
import { NoPhotos } from './NoPhotos';
import { UploadMark } from './UploadMark';
import { usePhotoPicker } from './usePhotoPicker';

// A roster loads dozens of these at once.
const PORTRAIT_SIDE = 512;

function PhotoControls({ profile }) {
    const { pick, preparing, sheet } = usePhotoPicker({
        room: 1,
        keep: (file) => keepPhoto(file, PORTRAIT_SIDE),
        onAdd: ([photo]) => changeProfilePhoto(profile, photo),
    });
    const title = profile.photoKey ? 'Change photo' : 'Add photo';
    return (
        <View className="flex-row flex-wrap justify-center gap-x-6">
            <TextButton title={preparing > 0 ? 'Preparing…' : title} disabled={preparing > 0} onPress={pick} />
            {profile.photoKey && (
                <TextButton title="Remove photo" tone="bad" onPress={() => changeProfilePhoto(profile, null)} />
            )}
            {sheet}
        </View>
    );
}

export function ProfilePhotoField() {
    const { me } = useMembership();
    const profile = useProfile().data;
    const upload = useUpload(profile?.photoKey);
    if (!profile) return null;
    return (
        <View className="items-center gap-1">
            <View className="overflow-hidden rounded-full">
                <Avatar person={{ ...me, name: profile.displayName, photoKey: profile.photoKey }} size={104} />
                {upload && <UploadMark upload={upload} />}
            </View>
            <View className="min-h-11 justify-center">
                {hasMediaStore() ? !upload && <PhotoControls profile={profile} /> : <NoPhotos />}
            </View>
        </View>
    );
}
