import { useLocalSearchParams } from 'expo-router';
import { deferred } from '../../../../../components/ui/deferred';

const AlbumScreen = deferred(() => import('../../../../../components/albums/screens'), 'AlbumScreen');

export default function AlbumRoute() {
    const { album } = useLocalSearchParams();
    return <AlbumScreen key={album} albumId={album} />;
}
