import { create } from 'zustand';
import { onNewVersion } from '../../utils/newVersion';
import { BannerButton } from './BannerButton';

const useUpdate = create(() => ({ update: null }));

onNewVersion((update) => useUpdate.setState({ update }));

export function UpdateLine() {
    const { update } = useUpdate();
    return (
        update && (
            <BannerButton
                tone="accent"
                icon="sparkles-outline"
                text="A new version is ready"
                action="Update"
                onPress={update}
            />
        )
    );
}
