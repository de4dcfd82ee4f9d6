import { Linking } from 'react-native';
import { Button } from '../ui/Button';
import { afterOverlay } from '../ui/Overlay';
import { Sheet } from '../ui/Sheet';
import { EmptyState } from '../ui/states';

export const SOURCES = {
    camera: { icon: 'camera-outline', title: 'Take a photo' },
    library: { icon: 'images-outline', title: 'Choose from library' },
};

const EXPLANATIONS = {
    camera: {
        title: 'Goodturn can’t use your camera',
        text: 'To take a photo, allow the camera in Settings. It is used only when you ask for it.',
        other: 'library',
    },
    library: {
        title: 'Goodturn can’t see your photos',
        text: 'To add a photo, allow access in Settings. Only the photos that you choose are shared.',
        other: 'camera',
    },
};

/** Explains that access to a `source` is denied, and offers Settings and the other source. */
export function AccessSheet({ source, onChoose, onClose }) {
    const { other, ...explanation } = EXPLANATIONS[source];

    async function openSettings() {
        await Linking.openSettings();
        onClose();
    }

    function chooseOther() {
        onClose();
        afterOverlay(() => onChoose(other));
    }

    return (
        <Sheet title="Access needed" onClose={onClose}>
            <EmptyState icon={SOURCES[source].icon} tone="warn" {...explanation}>
                <Button title="Open Settings" onPress={openSettings} />
                <Button title={SOURCES[other].title} look="outline" onPress={chooseOther} />
            </EmptyState>
        </Sheet>
    );
}
