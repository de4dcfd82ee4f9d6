import { ActivityIndicator } from 'react-native';
import { usePalette } from '../../context/ThemeContext';
import { hasMediaStore } from '../../data/photos';
import { IconButton } from '../ui/IconButton';
import { usePhotoPicker } from './usePhotoPicker';

/** Calls `onAdd(photos)` with up to `room` photos. Without a MediaStore it is absent, and `PhotoStrip` says why. */
export function AddPhotoButton({ room, onAdd }) {
    const { pick, preparing, sheet } = usePhotoPicker({ room, onAdd });
    const { accent } = usePalette();
    if (!hasMediaStore()) return null;
    if (preparing > 0)
        return <ActivityIndicator aria-label="Preparing photos" color={accent} className="h-[44px] w-[44px]" />;
    return (
        <>
            <IconButton icon="image-outline" label="Add photo" disabled={room < 1} onPress={pick} />
            {sheet}
        </>
    );
}
