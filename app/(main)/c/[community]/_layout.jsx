import { useLocalSearchParams } from 'expo-router';
import { CommunityGate } from '../../../../components/shell/CommunityGate';
import { CommunityShell } from '../../../../components/shell/CommunityShell';

export default function CommunityLayout() {
    const { community } = useLocalSearchParams();
    return (
        <CommunityGate communityId={community}>
            <CommunityShell />
        </CommunityGate>
    );
}
