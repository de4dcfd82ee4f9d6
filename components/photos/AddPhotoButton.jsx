import { ActivityIndicator } from 'react-native';
import { usePalette } from '../../context/ThemeContext';
import { hasMediaStore } from '../../data/photos';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { usePhotoPicker } from './usePhotoPicker';

/** Calls `onAdd(photos)` with up to `room` photos. Without a MediaStore it is absent, and `PhotoStrip` says why. */
export function AddPhotoButton({ room, onAdd, onPreparing, inWords = false }) {
    const { pick, preparing, sheet } = usePhotoPicker({ room, onAdd, onPreparing });
    const { accent } = usePalette();
    if (!hasMediaStore()) return null;
    if (preparing > 0)
        return <ActivityIndicator aria-label="Preparing photos" color={accent} className="h-[44px] w-[44px]" />;
    const button = { icon: 'image-outline', look: 'outline', disabled: room < 1, onPress: pick };
    return (
        <>
            {inWords ? <Button title="Add photo" {...button} /> : <IconButton label="Add photo" {...button} />}
            {sheet}
        </>
    );
}
